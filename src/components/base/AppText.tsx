import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from '../theme/typography';
import { useColors } from '../theme/useColors';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives all digits one width, so that numbers align in columns. */
  isNumeric?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isNumeric,
  style,
  ...textProps
}: Props): ReactNode {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isNumeric && styles.numeric,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'] },
});
