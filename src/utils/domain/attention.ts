import type { Combo, ComboDraft, InkType } from './combo';
import { countDaysBetween, type LocalDate } from './localDate';
import type { FlowScore } from './score';

/** Rules of thumb for the days between inking a pen and cleaning it. */
export const DEFAULT_CLEANING_INTERVAL_DAYS: Record<InkType, number> = {
  dye: 28,
  pigment: 21,
  ironGall: 14,
  shimmer: 14,
};

export const DEFAULT_IDLE_LIMIT_DAYS = 7;

export interface AttentionItem {
  combo: Combo;
  reason: 'cleaningDue' | 'idle';
  /** Days since the pen was inked (`cleaningDue`), or since it was last used or inked (`idle`). */
  dayCount: number;
  limitDays: number;
}

function getIdleLimitDays(dryRisk = 0): number {
  if (dryRisk >= 75) return 2;
  if (dryRisk >= 60) return 4;
  return DEFAULT_IDLE_LIMIT_DAYS;
}

export function getCleaningIntervalDays(combo: ComboDraft): number {
  return combo.cleaningIntervalDays ?? DEFAULT_CLEANING_INTERVAL_DAYS[combo.inkType];
}

/** Cleaning takes precedence over idleness, because it resolves both. */
function getAttentionItem(
  combo: Combo,
  today: LocalDate,
  dryRisk?: number,
): AttentionItem | undefined {
  const inkedDayCount = countDaysBetween(combo.inkedOn, today);
  const intervalDays = getCleaningIntervalDays(combo);
  if (inkedDayCount >= intervalDays) {
    return { combo, reason: 'cleaningDue', dayCount: inkedDayCount, limitDays: intervalDays };
  }

  const unusedDayCount = combo.lastUsedOn ? countDaysBetween(combo.lastUsedOn, today) : Infinity;
  const dayCount = Math.min(inkedDayCount, unusedDayCount);
  const limitDays = getIdleLimitDays(dryRisk);
  return dayCount >= limitDays ? { combo, reason: 'idle', dayCount, limitDays } : undefined;
}

function countOverdueDays(item: AttentionItem): number {
  return item.dayCount - item.limitDays;
}

/** Lists the inked combos that need attention, most overdue first. */
export function listAttentionItems(
  inkedCombos: readonly { combo: Combo; score?: FlowScore }[],
  today: LocalDate,
): AttentionItem[] {
  return inkedCombos
    .map(({ combo, score }) => getAttentionItem(combo, today, score?.dryRisk))
    .filter((item) => item !== undefined)
    .sort((first, second) => countOverdueDays(second) - countOverdueDays(first));
}
