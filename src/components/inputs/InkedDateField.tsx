import { type ReactNode, useState } from 'react';
import { Keyboard, TouchableOpacity } from 'react-native';

import type { LocalDate } from '../../utils/domain/localDate';
import { capitalizeText } from '../../utils/format/capitalizeText';
import { formatRelativeDate } from '../../utils/format/dates';
import type { DeviceLocale } from '../../utils/services';
import { FieldValue } from './FieldValue';
import { InkedDatePicker } from './InkedDatePicker';
import { useFieldStyle } from './useFieldStyle';

interface Props {
  inkedOn: LocalDate;
  today: LocalDate;
  locale: DeviceLocale;
  onChange: (inkedOn: LocalDate) => void;
}

export function InkedDateField({ locale, ...pickerProps }: Props): ReactNode {
  const fieldStyle = useFieldStyle();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const valueText = capitalizeText(
    formatRelativeDate(pickerProps.inkedOn, pickerProps.today, locale),
  );

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <>
      <TouchableOpacity
        accessibilityRole="button"
        aria-label={`Inked on, ${valueText}`}
        activeOpacity={0.8}
        onPress={openPicker}
        style={fieldStyle}
      >
        <FieldValue label="Inked on" valueText={valueText} icon="calendar-blank-outline" />
      </TouchableOpacity>
      {isPickerOpen && <InkedDatePicker {...pickerProps} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
