import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { selectAvailableSlotCount } from '../../actions/combos/comboSelectors';
import { selectLocale } from '../../actions/device/deviceSlice';
import {
  allImportRowsToggled,
  importDateOrderChosen,
  selectImportPreview,
} from '../../actions/transfer/importPreviewSlice';
import { AppText } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { Column, Row } from '../../components/base/Stack';
import { Banner } from '../../components/feedback/Banner';
import { ChoiceChip } from '../../components/inputs/ChoiceChip';
import { SPACING } from '../../components/theme/layout';
import { FREE_COMBO_LIMIT } from '../../utils/domain/proRules';
import { formatDateWithYear } from '../../utils/format/dates';
import { formatCount } from '../../utils/format/formatCount';
import type { DateOrder } from '../../utils/transfer/importDraft';
import { useAppNavigation } from '../common/navigation';
import { useAppDispatch, useAppSelector } from '../common/storeHooks';

const DATE_ORDERS: DateOrder[] = ['dayFirst', 'monthFirst'];

export function ImportPreviewHeader(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { rows, skippedRows } = useAppSelector(selectImportPreview);
  const slotCount = useAppSelector(selectAvailableSlotCount);
  const locale = useAppSelector(selectLocale);
  if (rows.length === 0) return null;

  const isEveryRowSelected = rows.every((row) => row.isSelected);
  const ambiguousDate = rows
    .flatMap((row) => row.draft.problems)
    .find((problem) => problem.kind === 'ambiguousDate');
  return (
    <Column gap="sm" style={styles.header}>
      <Row>
        <AppText color="textMuted" style={styles.counts}>
          {`${formatCount(rows.length, 'combo')} found`}
          {skippedRows.length > 0 && ` · ${skippedRows.length} skipped`}
        </AppText>
        <Button
          variant="text"
          label={isEveryRowSelected ? 'Select none' : 'Select all'}
          onPress={() => dispatch(allImportRowsToggled(!isEveryRowSelected))}
          style={styles.selectAll}
        />
      </Row>
      {rows.length > slotCount && (
        <Banner
          icon="lock-outline"
          message={
            slotCount === 0
              ? `You’ve filled your ${FREE_COMBO_LIMIT} free combos.`
              : `You have room for ${formatCount(slotCount, 'free combo')}. Choose which.`
          }
          action={{
            label: 'Get Pro',
            onPress: () => navigation.navigate('Upgrade', { feature: 'unlimitedCombos' }),
          }}
        />
      )}
      {ambiguousDate && (
        <Card>
          <AppText variant="bodyStrong">{`Which date is ${ambiguousDate.text}?`}</AppText>
          <Row role="radiogroup" gap="sm" style={styles.dates}>
            {DATE_ORDERS.map((order) => (
              <ChoiceChip
                key={order}
                label={formatDateWithYear(ambiguousDate.readings[order], locale)}
                isSelected={false}
                onPress={() => dispatch(importDateOrderChosen(order))}
              />
            ))}
          </Row>
          <AppText variant="caption" color="textMuted">
            Your answer applies to every date like it in this file.
          </AppText>
        </Card>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
  counts: { flex: 1 },
  selectAll: { marginRight: -SPACING.lg },
  dates: { flexWrap: 'wrap' },
});
