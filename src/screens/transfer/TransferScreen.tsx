import { type ReactNode, useState } from 'react';

import { selectComboCount } from '../../actions/combos/combosSlice';
import { pickBackup, restoreBackup, shareBackup } from '../../actions/transfer/backupThunks';
import { pickCsvFile, shareComboCsv } from '../../actions/transfer/csvThunks';
import { HeroCard } from '../../components/artwork/HeroCard';
import { AppText } from '../../components/base/AppText';
import { ListCard } from '../../components/base/ListCard';
import { ListRow } from '../../components/base/ListRow';
import { Section } from '../../components/base/Section';
import { Column } from '../../components/base/Stack';
import { Banner } from '../../components/feedback/Banner';
import { LoadingState } from '../../components/feedback/LoadingState';
import { Screen } from '../../components/layout/Screen';
import { formatCount } from '../../utils/format/formatCount';
import type { Backup } from '../../utils/transfer/backup';
import { TransferError } from '../../utils/transfer/TransferError';
import { formatSaveError } from '../common/formatSaveError';
import type { ScreenProps } from '../common/navigation';
import { NavigationHeader } from '../common/NavigationHeader';
import { useAppDispatch, useAppSelector } from '../common/storeHooks';
import { useExclusiveTask } from '../common/useExclusiveTask';
import { RestoreDialog } from './RestoreDialog';
import { TransferDone } from './TransferDone';

export function TransferScreen({ navigation }: ScreenProps<'Transfer'>): ReactNode {
  const dispatch = useAppDispatch();
  const comboCount = useAppSelector(selectComboCount);
  const [isBusy, runExclusively] = useExclusiveTask();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [pickedBackup, setPickedBackup] = useState<Backup>();
  const [restoreMessage, setRestoreMessage] = useState<string>();

  function runTransfer(task: () => Promise<unknown>): void {
    setErrorMessage(undefined);
    runExclusively(task).catch((error: unknown) =>
      setErrorMessage(
        error instanceof TransferError
          ? error.message
          : `${formatSaveError(error)} Your data hasn’t changed.`,
      ),
    );
  }

  async function openImportPreview(): Promise<void> {
    if (await dispatch(pickCsvFile())) navigation.navigate('ImportPreview');
  }

  async function saveBackup(): Promise<void> {
    const { isComplete } = await dispatch(shareBackup());
    if (!isComplete) {
      setErrorMessage('Some notes or past scores were damaged, so the backup leaves them out.');
    }
  }

  async function confirmRestore(backup: Backup): Promise<void> {
    setPickedBackup(undefined);
    const { hasRestoredPreferences } = await dispatch(restoreBackup(backup));
    setRestoreMessage(
      hasRestoredPreferences
        ? 'Your history, notes and preferences are back too.'
        : 'Your history and notes are back too, but your preferences couldn’t be saved.',
    );
  }

  if (restoreMessage) {
    return (
      <TransferDone
        title={`${formatCount(comboCount, 'combo')} restored`}
        message={restoreMessage}
      />
    );
  }

  return (
    <Screen
      header={<NavigationHeader title="Import and back up" />}
      footer={
        errorMessage ? (
          <Banner tone="caution" message={errorMessage} />
        ) : (
          isBusy && <LoadingState message="One moment…" />
        )
      }
    >
      <HeroCard>
        <Column gap="sm">
          <AppText variant="headline" color="onHero">
            Your collection lives only on this phone.
          </AppText>
          <AppText color="onHeroMuted">
            Phone backups leave it out, so save a backup file now and then.
          </AppText>
        </Column>
      </HeroCard>
      <Section title="Import">
        <ListCard>
          <ListRow
            icon="file-table-outline"
            title="Import a CSV file"
            description="From Fountain Pen Companion or your own spreadsheet"
            indicator="chevron"
            onPress={() => runTransfer(openImportPreview)}
          />
          <ListRow
            icon="backup-restore"
            title="Restore from a backup"
            description="Replaces what’s on this phone"
            indicator="chevron"
            onPress={() => runTransfer(() => dispatch(pickBackup()).then(setPickedBackup))}
          />
        </ListCard>
      </Section>
      {comboCount > 0 && (
        <Section title="Export">
          <ListCard>
            <ListRow
              icon="content-save-outline"
              title="Save a backup"
              description="Combos, history, notes and preferences. Never your location"
              indicator="chevron"
              onPress={() => runTransfer(saveBackup)}
            />
            <ListRow
              icon="tray-arrow-up"
              title="Export as CSV"
              description="Your combos, for a spreadsheet"
              indicator="chevron"
              onPress={() => runTransfer(() => dispatch(shareComboCsv()))}
            />
          </ListCard>
        </Section>
      )}
      {pickedBackup && (
        <RestoreDialog
          backup={pickedBackup}
          onConfirm={() => runTransfer(() => confirmRestore(pickedBackup))}
          onDismiss={() => setPickedBackup(undefined)}
        />
      )}
    </Screen>
  );
}
