import type { ReactNode } from 'react';

import { selectComboById } from '../../actions/combos/combosSlice';
import { addCombos, updateCombo } from '../../actions/combos/comboThunks';
import { selectToday } from '../../actions/device/deviceSlice';
import { selectIsPro } from '../../actions/settings/settingsSlice';
import { createDefaultFields } from '../../utils/domain/comboForm';
import { removeLockedPaperBrand } from '../../utils/domain/proRules';
import type { ScreenProps } from '../common/navigation';
import { useAppDispatch, useAppSelector } from '../common/storeHooks';
import { ComboForm } from './ComboForm';

export function ComboFormScreen({ navigation, route }: ScreenProps<'ComboForm'>): ReactNode {
  const { comboId, templateId } = route.params;
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const isPro = useAppSelector(selectIsPro);
  const combo = useAppSelector((state) => selectComboById(state, comboId));
  const template = useAppSelector((state) => selectComboById(state, templateId));
  const newFields = template
    ? removeLockedPaperBrand({ ...template, nickname: undefined, inkedOn: today }, isPro)
    : createDefaultFields(today);

  return (
    <ComboForm
      title={combo ? 'Edit combo' : 'New combo'}
      submitLabel="Save"
      initialFields={combo ?? newFields}
      onSubmit={(fields) => dispatch(combo ? updateCombo(combo.id, fields) : addCombos([fields]))}
      onSubmitted={() => navigation.popToTop()}
    />
  );
}
