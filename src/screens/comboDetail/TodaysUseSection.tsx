import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { selectLocale, selectToday } from '../../actions/device/deviceSlice';
import { selectUsage } from '../../actions/usage/usageSlice';
import { saveNote } from '../../actions/usage/usageThunks';
import { AppText } from '../../components/base/AppText';
import { ListCard } from '../../components/base/ListCard';
import { ListRow } from '../../components/base/ListRow';
import { Section } from '../../components/base/Section';
import { Column, Row } from '../../components/base/Stack';
import { ChoiceChip } from '../../components/inputs/ChoiceChip';
import { SPACING } from '../../components/theme/layout';
import type { Combo } from '../../utils/domain/combo';
import { WRITING_OUTCOMES } from '../../utils/domain/usage';
import { formatRelativeDate } from '../../utils/format/dates';
import { WRITING_OUTCOME_LABELS } from '../../utils/format/labels';
import { useAppSelector } from '../common/storeHooks';
import { useCareActions } from '../common/useCareActions';
import { useRunAction } from '../common/useRunAction';

export function TodaysUseSection({ combo }: { combo: Combo }): ReactNode {
  const runAction = useRunAction();
  const { toggleUse } = useCareActions();
  const today = useAppSelector(selectToday);
  const locale = useAppSelector(selectLocale);
  const usage = useAppSelector((state) => selectUsage(state, combo.id));
  const todaysOutcome = usage?.entries.find((entry) => entry.date === today)?.note?.outcome;
  const isUsedToday = combo.lastUsedOn === today;

  return (
    <Section title="Your writing">
      <ListCard>
        <ListRow
          role="checkbox"
          isChecked={isUsedToday}
          icon={isUsedToday ? 'check-circle' : 'circle-outline'}
          color={isUsedToday ? 'positive' : 'primary'}
          title="Wrote with it today"
          description={
            combo.lastUsedOn
              ? `Last used ${formatRelativeDate(combo.lastUsedOn, today, locale)}`
              : 'No use logged yet'
          }
          onPress={() => toggleUse(combo)}
        />
        <Column gap="sm" style={styles.note}>
          <AppText variant="bodyStrong">How did it write?</AppText>
          <Row role="radiogroup" gap="sm" style={styles.outcomes}>
            {WRITING_OUTCOMES.map((outcome) => (
              <ChoiceChip
                key={outcome}
                label={WRITING_OUTCOME_LABELS[outcome]}
                isSelected={outcome === todaysOutcome}
                onPress={() =>
                  runAction(saveNote(combo.id, outcome === todaysOutcome ? undefined : outcome))
                }
              />
            ))}
          </Row>
        </Column>
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  note: { padding: SPACING.lg, paddingTop: SPACING.md },
  outcomes: { flexWrap: 'wrap' },
});
