import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { selectAttentionItems } from '../actions/combos/comboSelectors';
import { selectConditions } from '../actions/weather/weatherSelectors';
import { AppText } from '../components/base/AppText';
import { Button } from '../components/base/Button';
import { Card } from '../components/base/Card';
import { ListRow } from '../components/base/ListRow';
import { Column } from '../components/base/Stack';
import { InkDrop } from '../components/combo/InkDrop';
import { EmptyState } from '../components/feedback/EmptyState';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { ScreenList } from '../components/layout/ScreenList';
import { SPACING } from '../components/theme/layout';
import type { AttentionItem } from '../utils/domain/attention';
import { getComboTitle } from '../utils/domain/combo';
import { formatAttentionReason } from '../utils/format/formatAttentionReason';
import { formatComboSubtitle } from '../utils/format/labels';
import type { ScreenProps } from './common/navigation';
import { NavigationHeader } from './common/NavigationHeader';
import { useAppSelector } from './common/storeHooks';
import { useCareActions } from './common/useCareActions';

export function AttentionScreen({ navigation }: ScreenProps<'Attention'>): ReactNode {
  const items = useAppSelector(selectAttentionItems);
  const conditions = useAppSelector(selectConditions);
  const { toggleUse, refillPen, putAwayPen } = useCareActions();

  function renderItem({ item }: { item: AttentionItem }): ReactElement {
    const { combo } = item;
    return (
      <Card hasPadding={false}>
        <ListRow
          leading={<InkDrop inkColor={combo.inkColor} />}
          title={getComboTitle(combo)}
          description={formatComboSubtitle(combo)}
          indicator="chevron"
          onPress={() => navigation.navigate('ComboDetail', { comboId: combo.id })}
        />
        <Column gap="md" style={styles.advice}>
          <AppText>{formatAttentionReason(item, conditions)}</AppText>
          {item.reason === 'idle' ? (
            <Button
              variant="secondary"
              icon="draw"
              label="Wrote with it today"
              onPress={() => toggleUse(combo)}
            />
          ) : (
            <Column gap="sm">
              <Button
                variant="secondary"
                icon="water-sync"
                label="Cleaned and refilled"
                onPress={() => refillPen(combo)}
              />
              <Button
                variant="secondary"
                icon="archive-outline"
                label="Cleaned and put away"
                onPress={() => putAwayPen(combo)}
              />
            </Column>
          )}
        </Column>
      </Card>
    );
  }

  return (
    <ScreenFrame header={<NavigationHeader title="Needs attention" />}>
      <ScreenList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.combo.id}
        ListEmptyComponent={
          <EmptyState
            icon="check"
            title="All looked after"
            message="None of your pens needs anything today."
          />
        }
        ListFooterComponent={
          <AppText variant="small" color="textMuted" isCentered style={styles.footnote}>
            These timings are rules of thumb. Edit a combo to change how often it needs cleaning.
          </AppText>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  advice: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  footnote: { marginTop: SPACING.lg },
});
