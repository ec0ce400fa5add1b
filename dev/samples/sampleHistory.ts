import type { Combo } from '../../src/utils/domain/combo';
import { addDays, listDates, type LocalDate } from '../../src/utils/domain/localDate';
import { buildDailyScores, type ScoreHistory } from '../../src/utils/domain/scoreHistory';
import type { UsageByComboId, UsageEntry, WritingOutcome } from '../../src/utils/domain/usage';
import type { Conditions } from '../../src/utils/domain/weather';
import { computeDewPoint } from '../../src/utils/scoring/estimateIndoorConditions';
import { scoreCombos } from '../../src/utils/scoring/rankCombos';

export interface SampleDay {
  date: LocalDate;
  conditions: Conditions;
}

/** Returns the `dayCount` days before `today`, with weather that alternates between dry and damp. */
export function buildPastDays(today: LocalDate, dayCount: number): SampleDay[] {
  return listDates(addDays(today, -dayCount), dayCount).map((date, index) => {
    const rhPct = Math.round(56 + 30 * Math.sin(index / 1.7));
    const tempC = Math.round(21 - 6 * Math.sin(index / 2));
    return {
      date,
      conditions: { tempC, rhPct, dewPointC: Math.round(computeDewPoint(tempC, rhPct)) },
    };
  });
}

export function buildSampleHistory(
  combos: readonly Combo[],
  days: readonly SampleDay[],
): ScoreHistory {
  return Object.fromEntries(
    days.map(({ date, conditions }) => [date, buildDailyScores(scoreCombos(combos, conditions))]),
  );
}

function getSampleOutcome({ rhPct }: Conditions): WritingOutcome {
  if (rhPct < 34) return 'hardStart';
  return rhPct > 78 ? 'feathered' : 'smooth';
}

function buildSampleEntry({ date, conditions }: SampleDay): UsageEntry {
  return { date, note: { outcome: getSampleOutcome(conditions), conditions } };
}

/** The first combo is used every day, the second every other day, and so on. */
export function buildSampleUsage(
  combos: readonly Combo[],
  days: readonly SampleDay[],
): UsageByComboId {
  return Object.fromEntries(
    combos.map((combo, comboIndex) => [
      combo.id,
      days.filter((_day, dayIndex) => dayIndex % (comboIndex + 1) === 0).map(buildSampleEntry),
    ]),
  );
}
