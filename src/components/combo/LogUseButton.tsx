import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Row } from '../base/Stack';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/layout';

interface Props {
  comboTitle: string;
  isUsedToday: boolean;
  onPress: () => void;
}

export function LogUseButton({ comboTitle, isUsedToday, onPress }: Props): ReactNode {
  const color = isUsedToday ? 'positive' : 'primary';
  return (
    <TouchableRipple
      role="checkbox"
      aria-checked={isUsedToday}
      aria-label={`Wrote with it today: ${comboTitle}`}
      onPress={onPress}
    >
      <Row gap="xs" style={styles.content}>
        <Icon name={isUsedToday ? 'check-circle' : 'circle-outline'} size={16} color={color} />
        <AppText variant="smallStrong" color={color} maxFontSizeMultiplier={1.5}>
          Wrote today
        </AppText>
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: MIN_TOUCH_SIZE, paddingLeft: SPACING.sm, paddingRight: SPACING.lg },
});
