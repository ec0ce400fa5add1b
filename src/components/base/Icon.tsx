import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import ICON_PATHS from '../../../assets/icons/paths.json';
import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/useColors';

/** The Material Design Icons that the app uses. The whole set as a font would add 1.5 MB. */
export type IconName = keyof typeof ICON_PATHS;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning for screen readers. */
export function Icon({ name, size = 22, color = 'primary' }: Props): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.icon}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={ICON_PATHS[name]} fill={colors[color]} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ icon: { pointerEvents: 'none' } });
