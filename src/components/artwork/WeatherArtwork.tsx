import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Path, Svg } from 'react-native-svg';

import type { WeatherType } from '../../utils/scoring/summarizeConditions';
import { useColors } from '../theme/useColors';

const SIZE = 220;

const CONTOUR_LINES = [0, 36, 72, 108, 144].map((offset) => (
  <Path
    key={offset}
    d={`M${16 + offset} 0C${28 + offset} ${80 - offset / 3} ${120 + offset / 2} ${70 - offset / 3} 220 ${170 - offset * 0.85}`}
  />
));

const SUN_RINGS = [26, 52, 80, 110, 142].map((radius) => (
  <Circle key={radius} cx={206} cy={14} r={radius} />
));

const WAVES = [0, 1, 2, 3, 4, 5].map((index) => (
  <Path
    key={index}
    d="M0 0q15 12 30 0t30 0t30 0t30 0t30 0t30 0t30 0t30 0t30 0t30 0"
    transform={`translate(${index * 36} -12) rotate(35)`}
  />
));

const SNOWFLAKE_ARMS = [15, 75, 135, 195, 255, 315].map((angle) => (
  <Path
    key={angle}
    d="M0 0V-92M0-36l-18-16M0-36l18-16M0-64l-13-12M0-64l13-12"
    transform={`translate(184 62) rotate(${angle})`}
  />
));

const SHAPES: Record<WeatherType, ReactNode> = {
  dry: CONTOUR_LINES,
  mild: SUN_RINGS,
  damp: WAVES,
  cold: SNOWFLAKE_ARMS,
};

/** Faint line art for the top right corner of a hero card. */
export function WeatherArtwork({ weatherType }: { weatherType: WeatherType }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.corner}>
      <Svg width={SIZE} height={SIZE}>
        <G
          fill="none"
          stroke={colors.onHero}
          strokeOpacity={0.11}
          strokeWidth={1.5}
          strokeLinecap="round"
        >
          {SHAPES[weatherType]}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
