import type { ReactNode } from 'react';

import { selectComboCount } from '../../actions/combos/combosSlice';
import { selectLocale } from '../../actions/device/deviceSlice';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { getDeviceDate } from '../../utils/domain/localDate';
import { formatDateWithYear } from '../../utils/format/dates';
import { formatCount } from '../../utils/format/formatCount';
import type { Backup } from '../../utils/transfer/backup';
import { useAppSelector } from '../common/storeHooks';

interface Props {
  backup: Backup;
  onConfirm: () => void;
  onDismiss: () => void;
}

export function RestoreDialog({ backup, onConfirm, onDismiss }: Props): ReactNode {
  const locale = useAppSelector(selectLocale);
  const comboCount = useAppSelector(selectComboCount);
  const backupDate = formatDateWithYear(getDeviceDate(Date.parse(backup.createdAt)), locale);
  const replacedData =
    comboCount === 0
      ? 'your preferences'
      : `the ${formatCount(comboCount, 'combo')} on this phone, all score history and notes, and your preferences`;
  return (
    <ConfirmDialog
      isVisible
      isDestructive={comboCount > 0}
      title="Restore this backup?"
      message={`It was made on ${backupDate} and holds ${formatCount(backup.combos.length, 'combo')}. It replaces ${replacedData}. Your location and Pro stay as they are.`}
      confirmAction={{ label: 'Restore', onPress: onConfirm }}
      onDismiss={onDismiss}
    />
  );
}
