import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { getRangeFraction } from '../../utils/math';
import { AppText } from '../base/AppText';
import { Row } from '../base/Stack';

interface Props {
  /** One value per day. `undefined` leaves a gap in the line. */
  values: readonly (number | undefined)[];
  /** One label per value, or fewer labels that are spread from the first value to the last. */
  axisLabels: readonly string[];
  lineColor: string;
  isOnHero?: boolean;
  accessibilityLabel: string;
}

interface Point {
  index: number;
  value: number;
  x: number;
  y: number;
}

const LABEL_HEIGHT = 24;
const LABEL_WIDTH = 36;
const PLOT_HEIGHT = 42;
const CHART_HEIGHT = LABEL_HEIGHT + PLOT_HEIGHT + 12;
const LABEL_MAX_FONT_SCALE = 1.2;

function buildLinePath(points: readonly Point[]): string {
  return points
    .map((point, position) => {
      const isAfterGap = points[position - 1]?.index !== point.index - 1;
      return `${isAfterGap ? 'M' : 'L'}${point.x} ${point.y}`;
    })
    .join('');
}

export function TrendChart({
  values,
  axisLabels,
  lineColor,
  isOnHero = false,
  accessibilityLabel,
}: Props): ReactNode {
  const [width, setWidth] = useState(0);
  const knownValues = values.filter((value) => value !== undefined);
  const min = Math.min(...knownValues);
  const max = Math.max(...knownValues);
  const missingIndexes = values.flatMap((value, index) => (value === undefined ? index : []));

  function getX(index: number): number {
    return ((index + 0.5) / values.length) * width;
  }

  const points = values.flatMap((value, index) => {
    if (value === undefined) return [];
    const y = LABEL_HEIGHT + (1 - getRangeFraction(value, min, max)) * PLOT_HEIGHT;
    return { index, value, x: getX(index), y };
  });

  const isDense = values.length > axisLabels.length;
  const extremeIndexes = [values.lastIndexOf(min), values.lastIndexOf(max)];
  const labeledPoints = isDense
    ? points.filter(({ index }) => extremeIndexes.includes(index))
    : points;

  /** A dense line would cross a label above its minimum, so that label goes below. */
  function getLabelTop(point: Point): number {
    return isDense && point.value < max ? point.y + 2 : point.y - LABEL_HEIGHT;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={CHART_HEIGHT}>
        {missingIndexes.map((index) => (
          <Circle
            key={index}
            cx={getX(index)}
            cy={LABEL_HEIGHT + PLOT_HEIGHT}
            r={1.25}
            fill={lineColor}
            opacity={0.3}
          />
        ))}
        <Path
          d={buildLinePath(points)}
          fill="none"
          stroke={lineColor}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {points.map(({ index, x, y }) => (
          <Circle key={index} cx={x} cy={y} r={isDense ? 2.25 : 4} fill={lineColor} />
        ))}
      </Svg>
      {labeledPoints.map((point) => (
        <AppText
          key={point.index}
          variant="captionStrong"
          color={isOnHero ? 'onHero' : 'text'}
          isCentered
          maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
          style={[styles.valueLabel, { left: point.x - LABEL_WIDTH / 2, top: getLabelTop(point) }]}
        >
          {point.value}
        </AppText>
      ))}
      <Row style={isDense && styles.denseAxis}>
        {axisLabels.map((label) => (
          <AppText
            key={label}
            variant="small"
            color={isOnHero ? 'onHeroMuted' : 'textMuted'}
            isCentered
            maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
            style={!isDense && styles.axisColumn}
          >
            {label}
          </AppText>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  valueLabel: { position: 'absolute', width: LABEL_WIDTH },
  denseAxis: { justifyContent: 'space-between', marginTop: 10 },
  axisColumn: { flex: 1 },
});
