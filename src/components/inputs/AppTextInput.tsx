import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { INPUT_TEXT_STYLE, MAX_FONT_SCALE } from '../theme/typography';
import { useColors } from '../theme/useColors';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed input without a border. Autocorrection is off, because it alters product names. */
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
      style={[INPUT_TEXT_STYLE, { color: colors.text }, style]}
    />
  );
}
