import type { ReactNode } from 'react';

import { selectComboCount } from '../../actions/combos/combosSlice';
import { selectLaunchState } from '../../actions/launch/launchSlice';
import { acknowledgeRecovery, shareCorruptCombos } from '../../actions/launch/recoveryThunks';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { formatCount } from '../../utils/format/formatCount';
import { useAppSelector } from '../common/storeHooks';
import { useRunAction } from '../common/useRunAction';

export function RecoveryDialog(): ReactNode {
  const runAction = useRunAction();
  const { hasCorruptCombos, hasCorruptSettings } = useAppSelector(selectLaunchState);
  const comboCount = useAppSelector(selectComboCount);
  if (!hasCorruptCombos && !hasCorruptSettings) return null;

  const sentences = [
    hasCorruptCombos &&
      `Inkvane recovered ${formatCount(comboCount, 'combo')} and kept a copy of the part it couldn’t read.`,
    hasCorruptSettings && 'Some settings are back to their defaults, so give them a quick look.',
  ];
  const shareAction = { label: 'Save the copy', onPress: () => runAction(shareCorruptCombos()) };
  return (
    <ConfirmDialog
      isVisible
      isDestructive={false}
      title="Some saved data was damaged"
      message={sentences.filter(Boolean).join(' ')}
      confirmAction={hasCorruptCombos ? shareAction : undefined}
      dismissLabel="Continue"
      onDismiss={() => runAction(acknowledgeRecovery())}
    />
  );
}
