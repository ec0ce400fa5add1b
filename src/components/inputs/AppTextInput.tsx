import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, TEXT_VARIANTS } from '../theme/typography';
import { useColors } from '../theme/useColors';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed input without a border. Autocorrection is off, because it mangles product names. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactNode {
  const colors = useColors();
  return (
    <TextInput
      autoCorrect={false}
      autoComplete="off"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      {...inputProps}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  // A lineHeight would shift the text of a single-line input on iOS.
  input: {
    fontFamily: TEXT_VARIANTS.bodyLarge.fontFamily,
    fontSize: TEXT_VARIANTS.bodyLarge.fontSize,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
