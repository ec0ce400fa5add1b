import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { selectLocale, selectToday } from '../../actions/device/deviceSlice';
import { importRowCorrected } from '../../actions/transfer/importPreviewSlice';
import { AppText } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { Icon } from '../../components/base/Icon';
import { Column, Row } from '../../components/base/Stack';
import { ChoiceChip } from '../../components/inputs/ChoiceChip';
import { SPACING } from '../../components/theme/layout';
import { useIsCompact } from '../../components/theme/useIsCompact';
import { type ComboDraft, NIB_SIZES } from '../../utils/domain/combo';
import { formatImportProblem } from '../../utils/format/formatImportProblem';
import type { ImportProblem } from '../../utils/transfer/importDraft';
import { useAppDispatch, useAppSelector } from '../common/storeHooks';

interface Props {
  rowNumber: number;
  problem: ImportProblem;
  onEdit: () => void;
}

export function ImportProblemPrompt({ rowNumber, problem, onEdit }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const locale = useAppSelector(selectLocale);
  const isCompact = useIsCompact();
  const today = useAppSelector(selectToday);

  function correctRow(changes: Partial<ComboDraft>): void {
    dispatch(importRowCorrected({ rowNumber, changes }));
  }

  return (
    <Column gap="sm" style={styles.prompt}>
      <Row gap="sm">
        <Icon name="alert-circle-outline" size={18} color="caution" />
        <AppText variant="caption" color="caution" style={styles.message}>
          {formatImportProblem(problem, locale)}
        </AppText>
      </Row>
      {problem.kind === 'unknownNib' && (
        <Row role="radiogroup" gap="xs" style={styles.nibs}>
          {NIB_SIZES.map((nib) => (
            <Column key={nib} style={[styles.nib, isCompact && styles.compactNib]}>
              <ChoiceChip label={nib} isSelected={false} onPress={() => correctRow({ nib })} />
            </Column>
          ))}
        </Row>
      )}
      {problem.kind === 'futureDate' && (
        <Button
          variant="secondary"
          label="Use today’s date"
          onPress={() => correctRow({ [problem.field]: today })}
        />
      )}
      {problem.kind === 'nameTooLong' && (
        <Button variant="secondary" label="Shorten it" onPress={onEdit} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  message: { flex: 1 },
  nibs: { flexWrap: 'wrap' },
  nib: { flexGrow: 1 },
  compactNib: { minWidth: '30%' },
});
