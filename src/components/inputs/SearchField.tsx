import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../base/Icon';
import { IconButton } from '../base/IconButton';
import { Row } from '../base/Stack';
import { MIN_TOUCH_SIZE } from '../theme/layout';
import { AppTextInput } from './AppTextInput';
import { useFieldStyle } from './useFieldStyle';

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: Props): ReactNode {
  return (
    <Row gap="sm" style={[useFieldStyle(), styles.field]}>
      <Icon name="magnify" color="textMuted" />
      <AppTextInput
        autoFocus
        aria-label={label}
        placeholder={label}
        returnKeyType="search"
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close" label="Clear search" onPress={() => onChangeText('')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: 48, paddingVertical: 0, paddingRight: 2 },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE },
});
