import moment from 'moment';
import { type ReactNode, useState } from 'react';

import { ConfirmDialog } from '../src/components/feedback/ConfirmDialog';
import type { DateTimePickerProps } from '../src/components/inputs/DateTimePicker';
import { TextField } from '../src/components/inputs/TextField';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** Stands in for the native picker, which cannot render in a browser. */
export function BrowserDateTimePicker({
  title,
  mode,
  value,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const format = FORMATS[mode];
  const [text, setText] = useState(moment(value).format(format));
  const selection = moment(text, format, true);
  const isValid = selection.isValid() && !(maximumDate && selection.isAfter(maximumDate));
  return (
    <ConfirmDialog
      isVisible
      isDestructive={false}
      title={title}
      confirmAction={
        isValid ? { label: 'Done', onPress: () => onConfirm(selection.toDate()) } : undefined
      }
      onDismiss={onDismiss}
    >
      <TextField
        label={format}
        value={text}
        error={isValid ? undefined : `Enter a valid ${mode}`}
        onChangeText={setText}
      />
    </ConfirmDialog>
  );
}
