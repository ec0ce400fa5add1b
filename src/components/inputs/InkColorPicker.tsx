import { memo, type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, TouchableOpacity, View } from 'react-native';

import { INK_COLORS } from '../../utils/domain/inkColors';
import { MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN, SPACING } from '../theme/layout';
import { useInkColor } from '../theme/useInkColor';

interface SwatchProps {
  name: string;
  color: string;
  isSelected: boolean;
  onPress: () => void;
}

interface Props {
  value: string;
  onChange: (inkColor: string) => void;
}

const PRESETS: [name: string, color: string][] = Object.entries(INK_COLORS);

const SWATCH_PITCH = MIN_TOUCH_SIZE + SPACING.xs;
/** The number of swatches that the narrowest phone shows without scrolling. */
const VISIBLE_SWATCH_COUNT = 6;

function Swatch({ name, color, isSelected, onPress }: SwatchProps): ReactNode {
  const borderColor = useInkColor(color);
  return (
    <TouchableOpacity
      accessibilityRole="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.swatch, isSelected && { borderColor }]}
    >
      <View style={[styles.fill, { backgroundColor: color, borderColor }]} />
    </TouchableOpacity>
  );
}

export const InkColorPicker = memo(function InkColorPicker({ value, onChange }: Props): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  // A catalog ink's own colour stays available after the user has tried a preset.
  const [customColor, setCustomColor] = useState<string>();
  if (value !== customColor && !PRESETS.some(([, color]) => color === value)) setCustomColor(value);

  const swatches: typeof PRESETS = customColor
    ? [['This ink’s colour', customColor], ...PRESETS]
    : PRESETS;
  const selectedIndex = swatches.findIndex(([, color]) => color === value);

  useEffect(() => {
    const hiddenSwatchCount = Math.max(0, selectedIndex + 1 - VISIBLE_SWATCH_COUNT);
    scrollViewRef.current?.scrollTo({ x: hiddenSwatchCount * SWATCH_PITCH });
  }, [selectedIndex]);
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label="Ink colour"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.picker}
      contentContainerStyle={styles.content}
    >
      {swatches.map(([name, color]) => (
        <Swatch
          key={name}
          name={name}
          color={color}
          isSelected={color === value}
          onPress={() => onChange(color)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  picker: { marginHorizontal: -SCREEN_MARGIN },
  content: { paddingHorizontal: SCREEN_MARGIN - SPACING.xs, gap: SPACING.xs },
  swatch: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 3,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  fill: { flex: 1, borderRadius: RADII.pill, borderWidth: 1 },
});
