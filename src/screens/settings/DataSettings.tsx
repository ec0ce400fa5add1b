import { type ReactNode, useState } from 'react';

import { deleteAllData } from '../../actions/launch/deleteAllData';
import { ListCard } from '../../components/base/ListCard';
import { ListRow } from '../../components/base/ListRow';
import { Section } from '../../components/base/Section';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { useShowToast } from '../../components/feedback/ToastProvider';
import { useAppNavigation } from '../common/navigation';
import { useRunAction } from '../common/useRunAction';

export function DataSettings(): ReactNode {
  const navigation = useAppNavigation();
  const runAction = useRunAction();
  const showToast = useShowToast();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  async function confirmDelete(): Promise<void> {
    setIsConfirmingDelete(false);
    const failureMessage = 'Couldn’t delete everything. Please try again.';
    if (await runAction(deleteAllData(), failureMessage)) showToast('All data deleted');
  }

  return (
    <Section title="Your data">
      <ListCard>
        <ListRow
          icon="tray-arrow-down"
          title="Import and back up"
          indicator="chevron"
          onPress={() => navigation.navigate('Transfer')}
        />
        <ListRow
          icon="information-outline"
          title="About the scores"
          indicator="chevron"
          onPress={() => navigation.navigate('About')}
        />
        <ListRow
          icon="trash-can-outline"
          color="error"
          title="Delete all data"
          onPress={() => setIsConfirmingDelete(true)}
        />
      </ListCard>
      <ConfirmDialog
        isVisible={isConfirmingDelete}
        title="Delete all data?"
        message="Every combo, score, note and setting will be deleted from this phone. This can’t be undone. A Pro purchase stays yours."
        confirmAction={{ label: 'Delete everything', onPress: confirmDelete }}
        onDismiss={() => setIsConfirmingDelete(false)}
      />
    </Section>
  );
}
