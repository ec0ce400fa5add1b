import { selectAvailableSlotCount } from '../../actions/combos/comboSelectors';
import { useAppNavigation } from './navigation';
import { useAppSelector } from './storeHooks';

/** Returns a function that opens the form for a new combo, or Upgrade at the free limit. */
export function useOpenNewComboForm(): (templateId?: string) => void {
  const navigation = useAppNavigation();
  const hasAvailableSlot = useAppSelector((state) => selectAvailableSlotCount(state) > 0);
  return (templateId) => {
    if (hasAvailableSlot) navigation.navigate('ComboForm', { templateId });
    else navigation.navigate('Upgrade', { feature: 'unlimitedCombos' });
  };
}
