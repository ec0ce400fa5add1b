import { StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { RADII, SPACING } from '../theme/layout';
import { useColors } from '../theme/useColors';

/** Returns the outlined box that text, select and date fields share. */
export function useFieldStyle(borderColor: ColorName = 'inputBorder'): ViewStyle[] {
  const colors = useColors();
  return [styles.field, { backgroundColor: colors.surface, borderColor: colors[borderColor] }];
}

const styles = StyleSheet.create({
  field: {
    minHeight: 56,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.field,
    paddingLeft: 14,
    paddingRight: SPACING.sm,
    paddingVertical: 6,
  },
});
