import type { ReactNode } from 'react';
import { type Role, StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { ColorName } from '../theme/colors';
import { BUTTON_HEIGHT, SPACING } from '../theme/layout';
import { useFontScale } from '../theme/useFontScale';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';

export interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  /** Tints both the icon and the title. */
  color?: ColorName;
  leading?: ReactNode;
  value?: string;
  /** A control or figure. It wraps below the text when both do not fit on one line. */
  trailing?: ReactNode;
  indicator?: 'chevron' | 'lock';
  role?: Role;
  isChecked?: boolean;
  accessibilityLabel?: string;
  onPress?: () => void;
}

const INDICATOR_ICONS = { chevron: 'chevron-right', lock: 'lock-outline' } as const;

export function ListRow({
  title,
  description,
  icon,
  color,
  leading,
  value,
  trailing,
  indicator,
  role = 'button',
  isChecked,
  accessibilityLabel,
  onPress,
}: ListRowProps): ReactNode {
  const fontScale = useFontScale();
  const content = (
    <Row gap="md" style={styles.row}>
      {icon ? <Icon name={icon} color={color} /> : leading}
      <Row isFlexible style={styles.body}>
        <Column accessible={!onPress} style={[styles.text, { flexBasis: 88 * fontScale }]}>
          <AppText variant="bodyStrong" color={color}>
            {title}
          </AppText>
          {description ? (
            <AppText variant="caption" color="textMuted">
              {description}
            </AppText>
          ) : null}
        </Column>
        {value !== undefined && <AppText isNumeric>{value}</AppText>}
        {trailing}
      </Row>
      {indicator && <Icon name={INDICATOR_ICONS[indicator]} size={20} color="textMuted" />}
    </Row>
  );
  if (!onPress) return content;

  const labelParts = [title, description, value, indicator === 'lock' && 'Needs Pro'];
  return (
    <TouchableRipple
      role={role}
      aria-checked={isChecked}
      aria-label={accessibilityLabel ?? labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress()}
    >
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: BUTTON_HEIGHT, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  body: { flexWrap: 'wrap', columnGap: SPACING.md },
  // With flexShrink as well, Yoga would ignore flexBasis and the row would never wrap.
  text: { flexGrow: 1, maxWidth: '100%', paddingVertical: SPACING.sm },
});
