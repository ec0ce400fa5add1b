import { type ReactNode, useState } from 'react';

import { updateCombo } from '../../actions/combos/comboThunks';
import { selectLocale, selectToday } from '../../actions/device/deviceSlice';
import { ListCard } from '../../components/base/ListCard';
import { ListRow } from '../../components/base/ListRow';
import { Section } from '../../components/base/Section';
import { InkedDatePicker } from '../../components/inputs/InkedDatePicker';
import { getCleaningIntervalDays } from '../../utils/domain/attention';
import type { Combo } from '../../utils/domain/combo';
import { countDaysBetween } from '../../utils/domain/localDate';
import { capitalizeText } from '../../utils/format/capitalizeText';
import { formatRelativeDate } from '../../utils/format/dates';
import { formatCount } from '../../utils/format/formatCount';
import { useAppNavigation } from '../common/navigation';
import { useAppSelector } from '../common/storeHooks';
import { useCareActions } from '../common/useCareActions';
import { useRunAction } from '../common/useRunAction';

export function FillSection({ combo }: { combo: Combo }): ReactNode {
  const navigation = useAppNavigation();
  const runAction = useRunAction();
  const today = useAppSelector(selectToday);
  const locale = useAppSelector(selectLocale);
  const { refillPen, putAwayPen } = useCareActions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  if (combo.putAwayOn) {
    return (
      <ListCard>
        <ListRow
          icon="archive-outline"
          title={`Put away ${formatRelativeDate(combo.putAwayOn, today, locale)}`}
          description="It keeps its history and notes, and isn’t scored until you ink it again."
        />
      </ListCard>
    );
  }

  const intervalDays = getCleaningIntervalDays(combo);
  const remainingDays = intervalDays - countDaysBetween(combo.inkedOn, today);
  return (
    <Section
      title="This fill"
      footnote={
        combo.cleaningIntervalDays
          ? undefined
          : 'The cleaning interval is a rule of thumb for this type of ink.'
      }
    >
      <ListCard>
        <ListRow
          icon="calendar-blank-outline"
          title="Inked on"
          value={capitalizeText(formatRelativeDate(combo.inkedOn, today, locale))}
          indicator="chevron"
          onPress={() => setIsPickerOpen(true)}
        />
        <ListRow
          icon="water-outline"
          title="Next clean"
          description={`Every ${formatCount(intervalDays, 'day')}`}
          value={remainingDays > 0 ? `In ${formatCount(remainingDays, 'day')}` : 'Due now'}
          indicator="chevron"
          onPress={() => navigation.navigate('ComboForm', { comboId: combo.id })}
        />
        <ListRow
          icon="water-sync"
          color="primary"
          title="Cleaned and refilled"
          description={combo.inkedOn === today ? 'Already inked today' : undefined}
          onPress={() => refillPen(combo)}
        />
        <ListRow
          icon="archive-outline"
          color="primary"
          title="Cleaned and put away"
          onPress={() => putAwayPen(combo)}
        />
      </ListCard>
      {isPickerOpen && (
        <InkedDatePicker
          inkedOn={combo.inkedOn}
          today={today}
          onChange={(inkedOn) => runAction(updateCombo(combo.id, { inkedOn }))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
