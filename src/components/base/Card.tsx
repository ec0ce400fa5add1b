import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '../theme/layout';
import { useColors } from '../theme/useColors';

interface Props extends ViewProps {
  /** False when the children are pressable up to the card's edge. */
  hasPadding?: boolean;
}

export function Card({ hasPadding = true, style, ...viewProps }: Props): ReactNode {
  const colors = useColors();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        hasPadding && styles.padded,
        { backgroundColor: colors.surface, borderColor: colors.divider },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: SPACING.lg, gap: SPACING.sm },
});
