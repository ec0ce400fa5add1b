import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '../base/AppText';
import type { ButtonAction } from '../base/Button';
import { Icon } from '../base/Icon';
import { Row } from '../base/Stack';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/layout';
import { useColors } from '../theme/useColors';

interface Props extends ButtonAction {
  isSelected: boolean;
}

export function ChoiceChip({ label, isSelected, onPress }: Props): ReactNode {
  const colors = useColors();
  const colorStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.inputBorder };
  return (
    <TouchableRipple
      borderless
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, colorStyle]}
    >
      <Row gap="xs">
        {isSelected && <Icon name="check" size={16} color="onPrimary" />}
        <AppText variant="captionStrong" color={isSelected ? 'onPrimary' : 'text'}>
          {label}
        </AppText>
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.field,
  },
});
