import type { ReactNode } from 'react';

import { selectLocale, selectToday } from '../../actions/device/deviceSlice';
import { selectUnit } from '../../actions/settings/settingsSlice';
import { selectUsage } from '../../actions/usage/usageSlice';
import { selectConditions } from '../../actions/weather/weatherSelectors';
import { ListCard } from '../../components/base/ListCard';
import { ListRow } from '../../components/base/ListRow';
import { Section } from '../../components/base/Section';
import { Banner } from '../../components/feedback/Banner';
import { findNotePattern } from '../../utils/domain/findNotePattern';
import type { Conditions } from '../../utils/domain/weather';
import { capitalizeText } from '../../utils/format/capitalizeText';
import { formatRelativeDate } from '../../utils/format/dates';
import { formatNotePattern } from '../../utils/format/formatNotePattern';
import { WRITING_OUTCOME_LABELS } from '../../utils/format/labels';
import { formatHumidity, formatTemperature } from '../../utils/format/measurements';
import { useAppSelector } from '../common/storeHooks';

const RECENT_NOTE_COUNT = 5;

export function NotesSection({ comboId }: { comboId: string }): ReactNode {
  const usage = useAppSelector((state) => selectUsage(state, comboId));
  const conditions = useAppSelector(selectConditions);
  const unit = useAppSelector(selectUnit);
  const today = useAppSelector(selectToday);
  const locale = useAppSelector(selectLocale);
  if (!usage) return null;

  const notes = usage.entries.flatMap(({ date, note }) => (note ? { date, ...note } : []));
  const recentNotes = notes.slice(-RECENT_NOTE_COUNT).reverse();
  const pattern = conditions && findNotePattern(usage.entries, conditions.rhPct);

  function formatConditions({ tempC, rhPct }: Conditions): string {
    return `${formatTemperature(tempC, unit)} · humidity ${formatHumidity(rhPct)}`;
  }

  return (
    <>
      {!usage.isComplete && <Banner message="Some of this combo’s notes couldn’t be read." />}
      {recentNotes.length > 0 && (
        <Section title="Recent notes">
          <ListCard>
            {pattern && (
              <ListRow
                icon="lightbulb-on-outline"
                color="accent"
                title={formatNotePattern(pattern, conditions.rhPct)}
              />
            )}
            {recentNotes.map((note) => (
              <ListRow
                key={note.date}
                title={WRITING_OUTCOME_LABELS[note.outcome]}
                description={
                  note.conditions ? formatConditions(note.conditions) : 'No weather that day'
                }
                value={capitalizeText(formatRelativeDate(note.date, today, locale))}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}
