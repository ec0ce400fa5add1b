import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { RADII } from '../theme/layout';
import { useColors } from '../theme/useColors';

interface Props {
  /** Fractions of the track's width, from 0 to 1. */
  start?: number;
  end: number;
  color?: ColorName;
}

const BAR_HEIGHT = 8;

/** Decorative: the figures beside it carry the values. Without `start`, it is a meter from 0. */
export function RangeBar({ start, end, color = 'primary' }: Props): ReactNode {
  const colors = useColors();
  const isEmptyMeter = start === undefined && end === 0;
  const offset = start ?? 0;
  return (
    <View style={[styles.track, { backgroundColor: colors.divider }]}>
      <View style={{ flexGrow: offset }} />
      {!isEmptyMeter && (
        <View style={[styles.bar, { flexGrow: end - offset, backgroundColor: colors[color] }]} />
      )}
      <View style={{ flexGrow: 1 - end }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: BAR_HEIGHT, borderRadius: RADII.pill },
  bar: { flexBasis: 0, minWidth: BAR_HEIGHT, borderRadius: RADII.pill },
});
