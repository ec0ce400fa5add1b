import { type ReactNode, useState } from 'react';

import { selectAvailableSlotCount } from '../../actions/combos/comboSelectors';
import { importSelectedRows } from '../../actions/transfer/csvThunks';
import { selectImportSelection } from '../../actions/transfer/importSelectors';
import { Button } from '../../components/base/Button';
import { Banner } from '../../components/feedback/Banner';
import { formatCount } from '../../utils/format/formatCount';
import { formatSaveError } from '../common/formatSaveError';
import { useAppDispatch, useAppSelector } from '../common/storeHooks';
import { useExclusiveTask } from '../common/useExclusiveTask';

function getValidationMessage(excessCount: number, blockedCount: number): string | undefined {
  if (excessCount > 0) {
    return `Untick ${formatCount(excessCount, 'row')}, or get Pro to import them all.`;
  }
  if (blockedCount > 0) return `Fix or untick ${formatCount(blockedCount, 'row')} to continue.`;
  return undefined;
}

export function ImportFooter({
  onImported,
}: {
  onImported: (comboCount: number) => void;
}): ReactNode {
  const dispatch = useAppDispatch();
  const { selectedCount, blockedCount } = useAppSelector(selectImportSelection);
  const slotCount = useAppSelector(selectAvailableSlotCount);
  const [isImporting, runExclusively] = useExclusiveTask();
  const [saveError, setSaveError] = useState<string>();
  // The import itself fills slots, which must not show as an excess.
  const validationMessage = isImporting
    ? undefined
    : getValidationMessage(selectedCount - slotCount, blockedCount);
  const message = validationMessage ?? saveError;

  async function importRows(): Promise<void> {
    try {
      await dispatch(importSelectedRows());
      onImported(selectedCount);
    } catch (error) {
      setSaveError(formatSaveError(error));
    }
  }

  return (
    <>
      {message !== undefined && <Banner tone="caution" message={message} />}
      <Button
        label={`Import ${formatCount(selectedCount, 'combo')}`}
        isBusy={isImporting}
        isDisabled={selectedCount === 0 || validationMessage !== undefined}
        onPress={() => runExclusively(importRows)}
      />
    </>
  );
}
