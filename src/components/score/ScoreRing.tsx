import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AnimatedCircularProgress,
  CircularProgress,
  type CircularProgressProps,
} from 'react-native-circular-progress';

import { AppText } from '../base/AppText';
import { RADII } from '../theme/layout';
import { useShouldReduceMotion } from '../theme/ReduceMotionProvider';
import { useInkColor } from '../theme/useInkColor';

const RING_SIZES = {
  small: { diameter: 46, strokeWidth: 4, fontSize: 16 },
  medium: { diameter: 60, strokeWidth: 5, fontSize: 21 },
  large: { diameter: 104, strokeWidth: 9, fontSize: 36 },
};

interface Props {
  /** `undefined` draws an empty ring. */
  flow: number | undefined;
  inkColor: string;
  size: keyof typeof RING_SIZES;
  /** The parent's accessibility label states the score, so the ring is not focusable. */
  isLabeledByParent?: boolean;
  /** Called once, on mount. A list returns false while it mounts rows because of scrolling. */
  shouldAnimateOnMount?: () => boolean;
}

export function ScoreRing({
  flow,
  inkColor,
  size,
  isLabeledByParent = false,
  shouldAnimateOnMount = () => true,
}: Props): ReactNode {
  const { diameter, strokeWidth, fontSize } = RING_SIZES[size];
  const color = useInkColor(inkColor);
  const fill = flow ?? 0;
  const [prefill] = useState(() => (shouldAnimateOnMount() ? 0 : fill));
  const shouldReduceMotion = useShouldReduceMotion();
  const ringProps: CircularProgressProps = {
    size: diameter,
    width: strokeWidth,
    fill,
    rotation: 0,
    lineCap: 'round',
    tintColor: color,
    backgroundColor: `${color}26`,
    style: StyleSheet.absoluteFill,
  };

  return (
    <View
      accessible={!isLabeledByParent}
      role="img"
      aria-label={flow === undefined ? 'No score' : `Score ${flow} out of 100`}
      style={[styles.ring, { width: diameter, height: diameter, backgroundColor: `${color}12` }]}
    >
      {shouldReduceMotion ? (
        <CircularProgress {...ringProps} />
      ) : (
        <AnimatedCircularProgress {...ringProps} prefill={prefill} />
      )}
      <AppText
        variant="title"
        color={flow === undefined ? 'textMuted' : 'text'}
        maxFontSizeMultiplier={1.3}
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {flow ?? '–'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
});
