import type { ReactNode } from 'react';
import { StyleSheet, TouchableOpacity, View } from 'react-native';

import { AppText } from '../base/AppText';
import { Row } from '../base/Stack';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/layout';
import { useColors } from '../theme/useColors';

interface Props<T> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  isOnHero?: boolean;
  onChange: (value: T) => void;
}

/** `inset` is the part of the touch target above and below the visible track. */
const APPEARANCES = {
  card: {
    inset: 4,
    padding: SPACING.lg,
    variant: 'bodyStrong',
    outline: 'inputBorder',
    fill: 'primary',
    text: 'text',
    selectedText: 'onPrimary',
  },
  hero: {
    inset: 8,
    padding: SPACING.sm,
    variant: 'smallStrong',
    outline: 'heroOutline',
    fill: 'onHero',
    text: 'onHeroMuted',
    selectedText: 'hero',
  },
} as const;

export function SegmentedControl<T extends string>({
  label,
  options,
  value,
  isOnHero = false,
  onChange,
}: Props<T>): ReactNode {
  const colors = useColors();
  const { inset, padding, variant, outline, fill, text, selectedText } =
    APPEARANCES[isOnHero ? 'hero' : 'card'];
  const pillStyle = [styles.pill, { top: inset, bottom: inset }];

  return (
    <Row role="radiogroup" aria-label={label}>
      <View style={[pillStyle, styles.track, { borderColor: colors[outline] }]} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <TouchableOpacity
            key={option.value}
            accessibilityRole="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { paddingHorizontal: padding }]}
          >
            {isSelected && <View style={[pillStyle, { backgroundColor: colors[fill] }]} />}
            <AppText
              variant={variant}
              color={isSelected ? selectedText : text}
              maxFontSizeMultiplier={1.5}
            >
              {option.label}
            </AppText>
          </TouchableOpacity>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { position: 'absolute', left: 0, right: 0, borderRadius: RADII.pill },
  track: { borderWidth: 1 },
  segment: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
