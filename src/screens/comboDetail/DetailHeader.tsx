import { type ReactNode, useState } from 'react';

import { deleteCombo } from '../../actions/combos/comboThunks';
import { IconButton } from '../../components/base/IconButton';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { useShowToast } from '../../components/feedback/ToastProvider';
import { type Combo, getComboTitle } from '../../utils/domain/combo';
import { useAppNavigation } from '../common/navigation';
import { NavigationHeader } from '../common/NavigationHeader';
import { useOpenNewComboForm } from '../common/useOpenNewComboForm';
import { useRunAction } from '../common/useRunAction';

export function DetailHeader({ combo }: { combo: Combo }): ReactNode {
  const navigation = useAppNavigation();
  const runAction = useRunAction();
  const showToast = useShowToast();
  const openNewComboForm = useOpenNewComboForm();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  async function confirmDelete(): Promise<void> {
    setIsConfirmingDelete(false);
    const failureMessage = 'Couldn’t delete this combo. Please try again.';
    if (await runAction(deleteCombo(combo.id), failureMessage)) showToast('Combo deleted');
  }

  return (
    <NavigationHeader>
      <IconButton
        icon="content-copy"
        label="Duplicate"
        onPress={() => openNewComboForm(combo.id)}
      />
      <IconButton
        icon="pencil-outline"
        label="Edit"
        onPress={() => navigation.navigate('ComboForm', { comboId: combo.id })}
      />
      <IconButton
        icon="trash-can-outline"
        label="Delete combo"
        onPress={() => setIsConfirmingDelete(true)}
      />
      <ConfirmDialog
        isVisible={isConfirmingDelete}
        title="Delete this combo?"
        message={`${getComboTitle(combo)} will be deleted, with its score history and notes. This can’t be undone.`}
        confirmAction={{ label: 'Delete', onPress: confirmDelete }}
        onDismiss={() => setIsConfirmingDelete(false)}
      />
    </NavigationHeader>
  );
}
