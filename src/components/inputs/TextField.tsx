import { type ReactNode, type RefObject, useRef, useState } from 'react';
import { Pressable, StyleSheet, type TextInput, type TextInputProps } from 'react-native';

import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Column, Row } from '../base/Stack';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { useColors } from '../theme/useColors';
import { AppTextInput } from './AppTextInput';
import { useFieldStyle } from './useFieldStyle';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  inputRef?: RefObject<TextInput | null>;
}

export function TextField({
  label,
  error,
  inputRef,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const ownRef = useRef<TextInput>(null);
  const ref = inputRef ?? ownRef;
  const [isFocused, setIsFocused] = useState(false);
  const activeColor = error ? 'error' : 'primary';
  const isActive = isFocused || error !== undefined;
  const fieldStyle = useFieldStyle(isActive ? activeColor : 'inputBorder');
  useAnnouncement(error);

  return (
    <Column gap="xs">
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => ref.current?.focus()}
        style={[fieldStyle, isFocused && [styles.focused, { outlineColor: colors[activeColor] }]]}
      >
        <AppText aria-hidden variant="caption" color={isActive ? activeColor : 'textMuted'}>
          {label}
        </AppText>
        <AppTextInput
          {...inputProps}
          ref={ref}
          aria-label={label}
          style={styles.input}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
      </Pressable>
      {error !== undefined && (
        <Row gap="xs">
          <Icon name="alert-circle-outline" size={16} color="error" />
          <AppText role="alert" variant="caption" color="error" style={styles.error}>
            {error}
          </AppText>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  focused: { outlineStyle: 'solid', outlineWidth: 1 },
  input: { minHeight: 22 },
  error: { flex: 1 },
});
