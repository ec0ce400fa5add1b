import type { ReactNode } from 'react';

import { restorePurchases } from '../../actions/pro/proThunks';
import { selectIsPro } from '../../actions/settings/settingsSlice';
import { Chip } from '../../components/base/Chip';
import { ListCard } from '../../components/base/ListCard';
import { ListRow } from '../../components/base/ListRow';
import { Section } from '../../components/base/Section';
import { useShowToast } from '../../components/feedback/ToastProvider';
import { useAppNavigation } from '../common/navigation';
import { RESTORE_MESSAGES } from '../common/restoreMessages';
import { useAppDispatch, useAppSelector } from '../common/storeHooks';
import { useExclusiveTask } from '../common/useExclusiveTask';

export function ProSettings(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const isPro = useAppSelector(selectIsPro);
  const [isRestoring, runExclusively] = useExclusiveTask();

  async function submitRestore(): Promise<void> {
    showToast(RESTORE_MESSAGES[await dispatch(restorePurchases())]);
  }

  function openUpgrade(): void {
    navigation.navigate('Upgrade', {});
  }

  return (
    <Section title="Inkvane Pro">
      <ListCard>
        {isPro ? (
          <ListRow
            icon="star-outline"
            title="Pro"
            accessibilityLabel="Pro, Active"
            trailing={<Chip tone="accent" label="Active" />}
            onPress={openUpgrade}
          />
        ) : (
          <ListRow
            icon="star-outline"
            title="Get Pro"
            description="Unlimited combos, forecast and more"
            indicator="chevron"
            onPress={openUpgrade}
          />
        )}
        <ListRow
          icon="restore"
          title="Restore purchases"
          value={isRestoring ? 'Checking…' : undefined}
          onPress={() => runExclusively(submitRestore)}
        />
      </ListCard>
    </Section>
  );
}
