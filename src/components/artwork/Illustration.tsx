import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';

import { useColors } from '../theme/useColors';

/** A nib drawing a line under a sun and a cloud. */
export function Illustration({ height }: { height: number }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height={height} viewBox="0 0 350 230">
        <Circle cx={120} cy={92} r={62} fill={colors.illustrationSun} />
        <Path
          d="M52 150a24 24 0 0 1 4-47a34 34 0 0 1 64-6a27 27 0 0 1 14 53Z"
          fill={colors.illustrationCloud}
        />
        <Path
          d="M24 204C70 168 92 226 136 200S186 178 216 196"
          fill="none"
          stroke={colors.primary}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <G transform="translate(217 194) rotate(28) scale(1.45)">
          <Path
            d="M0 0C5-22 14-44 27-60C19-70 16-82 16-98H-16C-16-82-19-70-27-60C-14-44-5-22 0 0Z"
            fill={colors.primary}
          />
          <Rect x={-19} y={-116} width={38} height={14} rx={4} fill={colors.primary} />
          <Path d="M0 0V-54" stroke={colors.background} strokeWidth={2} />
          <Path d="M0-74C4-67 7-63 7-59A7 7 0 0 1-7-59C-7-63-4-67 0-74Z" fill={colors.background} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'stretch' } });
