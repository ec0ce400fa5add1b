import type { ReactNode } from 'react';

import { getDeviceDate, getDeviceTimeMs, type LocalDate } from '../../utils/domain/localDate';
import { DateTimePicker } from './DateTimePicker';

interface Props {
  inkedOn: LocalDate;
  today: LocalDate;
  onChange: (inkedOn: LocalDate) => void;
  onClose: () => void;
}

export function InkedDatePicker({ inkedOn, today, onChange, onClose }: Props): ReactNode {
  return (
    <DateTimePicker
      title="Inked on"
      mode="date"
      value={new Date(getDeviceTimeMs(inkedOn, '12:00'))}
      maximumDate={new Date(getDeviceTimeMs(today, '23:59'))}
      onConfirm={(date) => {
        onClose();
        onChange(getDeviceDate(date.getTime()));
      }}
      onDismiss={onClose}
    />
  );
}
