import type { ReactNode } from 'react';

import { selectToday } from '../../actions/device/deviceSlice';
import { selectIsPro } from '../../actions/settings/settingsSlice';
import { importRowCorrected, selectImportRow } from '../../actions/transfer/importPreviewSlice';
import type { ComboFields } from '../../utils/domain/comboForm';
import { removeLockedPaperBrand } from '../../utils/domain/proRules';
import { getInkedDate } from '../../utils/transfer/resolveImportDraft';
import { ComboForm } from '../comboForm/ComboForm';
import type { ScreenProps } from '../common/navigation';
import { useAppDispatch, useAppSelector } from '../common/storeHooks';

export function ImportRowScreen({ navigation, route }: ScreenProps<'ImportRow'>): ReactNode {
  const { rowNumber } = route.params;
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const isPro = useAppSelector(selectIsPro);
  const draft = useAppSelector((state) => selectImportRow(state, rowNumber)?.draft);
  if (!draft) return null;

  const initialFields = removeLockedPaperBrand(
    { ...draft, inkedOn: getInkedDate(draft, today) },
    isPro,
  );

  function correctRow({ inkedOn, ...fields }: ComboFields): void {
    // An untouched default must not count as the answer to an ambiguous date.
    const changes = inkedOn === initialFields.inkedOn ? fields : { ...fields, inkedOn };
    dispatch(importRowCorrected({ rowNumber, changes }));
  }

  return (
    <ComboForm
      title={`Row ${rowNumber}`}
      submitLabel="Done"
      initialFields={initialFields}
      onSubmit={correctRow}
      onSubmitted={navigation.goBack}
    />
  );
}
