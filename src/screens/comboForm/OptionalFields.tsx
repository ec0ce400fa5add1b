import type { FormikProps } from 'formik';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { selectLocale, selectToday } from '../../actions/device/deviceSlice';
import { Column } from '../../components/base/Stack';
import { InkedDateField } from '../../components/inputs/InkedDateField';
import { TextField } from '../../components/inputs/TextField';
import type { FieldScroller } from '../../components/layout/useScrollToFocusedField';
import { useIsCompact } from '../../components/theme/useIsCompact';
import { DEFAULT_CLEANING_INTERVAL_DAYS } from '../../utils/domain/attention';
import type { ComboFormValues } from '../../utils/domain/comboForm';
import { useAppSelector } from '../common/storeHooks';
import { getTextFieldProps } from './getTextFieldProps';

interface Props {
  form: FormikProps<ComboFormValues>;
  scroller: FieldScroller;
}

export function OptionalFields({ form, scroller }: Props): ReactNode {
  const today = useAppSelector(selectToday);
  const locale = useAppSelector(selectLocale);
  const isSideBySide = !useIsCompact();
  return (
    <>
      <Column onLayout={(event) => scroller.recordLayout('nickname', event)}>
        <TextField
          {...getTextFieldProps(form, 'nickname')}
          label="Nickname (optional)"
          placeholder="Journal pen"
          returnKeyType="done"
          onFocus={() => scroller.recordFocus('nickname')}
        />
      </Column>
      <Column
        gap="sm"
        style={isSideBySide && styles.sideBySide}
        onLayout={(event) => scroller.recordLayout('cleaningIntervalDays', event)}
      >
        <Column isFlexible={isSideBySide}>
          <InkedDateField
            inkedOn={form.values.inkedOn}
            today={today}
            locale={locale}
            onChange={(inkedOn) => form.setFieldValue('inkedOn', inkedOn)}
          />
        </Column>
        <Column isFlexible={isSideBySide}>
          <TextField
            {...getTextFieldProps(form, 'cleaningIntervalDays')}
            label="Clean every (days)"
            placeholder={`Usually ${DEFAULT_CLEANING_INTERVAL_DAYS[form.values.inkType]}`}
            inputMode="numeric"
            onFocus={() => scroller.recordFocus('cleaningIntervalDays')}
          />
        </Column>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ sideBySide: { flexDirection: 'row' } });
