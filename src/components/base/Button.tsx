import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { ColorName } from '../theme/colors';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, SPACING } from '../theme/layout';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'destructive';

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface Props extends ButtonAction {
  variant?: ButtonVariant;
  icon?: IconName;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS: Record<ButtonVariant, { content: ColorName; background?: ColorName }> = {
  primary: { content: 'onPrimary', background: 'primary' },
  secondary: { content: 'primary', background: 'primaryContainer' },
  text: { content: 'primary' },
  destructive: { content: 'error' },
};

/** Unlike react-native-paper's Button, its label wraps when the user enlarges text. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isBusy = false,
  isDisabled = false,
  style,
}: Props): ReactNode {
  const colors = useColors();
  const { content, background } = VARIANT_COLORS[variant];
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      rippleColor={`${colors[content]}29`}
      style={[
        styles.button,
        variant === 'primary' && styles.primary,
        background && { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Row gap="sm" style={styles.content}>
        {isBusy && <ActivityIndicator color={colors[content]} />}
        {!isBusy && icon && <Icon name={icon} size={20} color={content} />}
        <AppText
          variant={variant === 'secondary' ? 'bodyStrong' : 'button'}
          color={content}
          isCentered
          style={styles.label}
        >
          {label}
        </AppText>
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: BUTTON_HEIGHT / 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    justifyContent: 'center',
  },
  primary: { minHeight: BUTTON_HEIGHT, paddingHorizontal: SPACING.xxl },
  disabled: { opacity: 0.45 },
  content: { justifyContent: 'center' },
  label: { flexShrink: 1 },
});
