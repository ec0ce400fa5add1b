import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '../base/AppText';
import type { ButtonAction } from '../base/Button';
import type { Tone } from '../base/Chip';
import { Icon, type IconName } from '../base/Icon';
import { Row } from '../base/Stack';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/layout';
import { useColors } from '../theme/useColors';
import { useFontScale } from '../theme/useFontScale';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  message: string;
  icon?: IconName;
  tone?: Tone;
  action?: ButtonAction;
}

/** The action wraps to the next line when the message would be narrower than this. */
const MESSAGE_MIN_WIDTH = 130;

export function Banner({
  message,
  icon = 'alert-circle-outline',
  tone = 'accent',
  action,
}: Props): ReactNode {
  const colors = useColors();
  const fontScale = useFontScale();
  useAnnouncement(message);
  return (
    <Row style={[styles.banner, { backgroundColor: colors[`${tone}Container`] }]}>
      <Icon name={icon} size={20} color={tone} />
      <AppText
        role="alert"
        variant="caption"
        color={tone}
        style={[styles.message, { flexBasis: MESSAGE_MIN_WIDTH * Math.min(fontScale, 1.5) }]}
      >
        {message}
      </AppText>
      {action && (
        <TouchableRipple
          borderless
          role="button"
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <AppText variant="bodyStrong" color={tone}>
            {action.label}
          </AppText>
        </TouchableRipple>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADII.field,
    paddingHorizontal: SPACING.lg,
  },
  message: { flexGrow: 1, paddingVertical: SPACING.md, paddingLeft: SPACING.md },
  action: {
    marginRight: -SPACING.lg,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADII.field,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
});
