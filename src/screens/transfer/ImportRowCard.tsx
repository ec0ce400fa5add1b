import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { selectLocale, selectToday } from '../../actions/device/deviceSlice';
import { selectIsPro } from '../../actions/settings/settingsSlice';
import { importRowToggled } from '../../actions/transfer/importPreviewSlice';
import { AppText } from '../../components/base/AppText';
import { Icon } from '../../components/base/Icon';
import { IconButton } from '../../components/base/IconButton';
import { ListCard } from '../../components/base/ListCard';
import { Column, Row } from '../../components/base/Stack';
import { InkDrop } from '../../components/combo/InkDrop';
import { SPACING } from '../../components/theme/layout';
import { getComboTitle } from '../../utils/domain/combo';
import { removeLockedPaperBrand } from '../../utils/domain/proRules';
import { formatDateWithYear } from '../../utils/format/dates';
import { formatGuessedFields } from '../../utils/format/formatImportProblem';
import { formatComboSubtitle, formatFullSetup, formatPaper } from '../../utils/format/labels';
import type { PreviewRow } from '../../utils/transfer/buildImportPreview';
import { resolveImportDraft } from '../../utils/transfer/resolveImportDraft';
import { useAppNavigation } from '../common/navigation';
import { useAppDispatch, useAppSelector } from '../common/storeHooks';
import { ImportProblemPrompt } from './ImportProblemPrompt';

export const ImportRowCard = memo(function ImportRowCard({
  draft,
  isSelected,
  hasSimilarCombo,
}: PreviewRow): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const locale = useAppSelector(selectLocale);
  const isPro = useAppSelector(selectIsPro);
  const { rowNumber, guessedFields, inkedOn, putAwayOn } = draft;
  const title = getComboTitle(draft);

  const details = [
    formatFullSetup(removeLockedPaperBrand(draft, isPro)),
    inkedOn && `Inked ${formatDateWithYear(inkedOn, locale)}`,
    putAwayOn && `Put away ${formatDateWithYear(putAwayOn, locale)}`,
  ].filter(Boolean);
  const remarks = [
    guessedFields.length > 0 && formatGuessedFields(guessedFields),
    !isPro && draft.paperBrandId && `${formatPaper(draft)} needs Pro, so this is the closest grade`,
    hasSimilarCombo && 'You may already have this combo',
  ].filter(Boolean);

  function openEditor(): void {
    navigation.navigate('ImportRow', { rowNumber });
  }

  return (
    <ListCard>
      <Row style={styles.summary}>
        <TouchableRipple
          role="checkbox"
          aria-checked={isSelected}
          onPress={() => dispatch(importRowToggled(rowNumber))}
          style={styles.checkbox}
        >
          <Row gap="md">
            <Icon name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'} size={24} />
            <Column isFlexible>
              <AppText variant="subtitle" numberOfLines={3}>
                {title}
              </AppText>
              <Row style={styles.ink}>
                <InkDrop inkColor={draft.inkColor} />
                <AppText numberOfLines={3} style={styles.inkName}>
                  {formatComboSubtitle(draft)}
                </AppText>
              </Row>
              <AppText variant="caption" color="textMuted">
                {details.join('\n')}
              </AppText>
              {remarks.length > 0 && (
                <AppText variant="caption" color="accent">
                  {remarks.join('\n')}
                </AppText>
              )}
            </Column>
          </Row>
        </TouchableRipple>
        <IconButton icon="pencil-outline" label={`Edit ${title}`} onPress={openEditor} />
      </Row>
      {resolveImportDraft(draft, today).problems.map((problem, index) => (
        <ImportProblemPrompt
          key={index}
          rowNumber={rowNumber}
          problem={problem}
          onEdit={openEditor}
        />
      ))}
    </ListCard>
  );
});

const styles = StyleSheet.create({
  summary: { paddingRight: SPACING.xs },
  checkbox: { flex: 1, paddingLeft: SPACING.lg, paddingVertical: SPACING.md },
  ink: { marginLeft: -SPACING.xs },
  inkName: { flex: 1 },
});
