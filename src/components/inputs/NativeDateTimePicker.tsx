import InlinePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { ConfirmDialog } from '../feedback/ConfirmDialog';
import { useColors } from '../theme/useColors';
import type { DateTimePickerProps } from './DateTimePicker';

function AndroidDateTimePicker({
  mode,
  value,
  maximumDate,
  is24Hour,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  // Opens once. The declarative component resets the user's selection whenever its parent renders.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      is24Hour,
      onDismiss,
      onValueChange: (_event, date) => onConfirm(date),
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosDateTimePicker({
  title,
  mode,
  value,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const colors = useColors();
  const [selection, setSelection] = useState(value);
  return (
    <ConfirmDialog
      isVisible
      isDestructive={false}
      title={title}
      confirmAction={{ label: 'Done', onPress: () => onConfirm(selection) }}
      onDismiss={onDismiss}
    >
      <InlinePicker
        display="spinner"
        accessibilityLabel={title}
        mode={mode}
        value={selection}
        maximumDate={maximumDate}
        textColor={colors.text}
        onValueChange={(_event, date) => setSelection(date)}
        style={styles.spinner}
      />
    </ConfirmDialog>
  );
}

export const NativeDateTimePicker =
  Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });
