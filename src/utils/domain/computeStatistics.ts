import { findMaxBy, roundHalfUp } from '../math';
import { getLeadingAxis } from '../scoring/getLeadingAxis';
import { type Combo, INK_TYPES, type InkType, isInked, NIB_SIZES, type NibSize } from './combo';
import { addDays, listDates, type LocalDate } from './localDate';
import type { FlowScore, RiskAxis } from './score';
import { decodeScoreRecord, type ScoreHistory } from './scoreHistory';
import type { UsageByComboId } from './usage';

export const STATISTICS_DAY_COUNT = 30;

export interface ComboAverage {
  combo: Combo;
  /** The number of days that have a record. Means cover only those days. */
  dayCount: number;
  /** Unrounded, so that rounding cannot decide which combo is best. */
  meanFlow: number;
  /** The score on each date of the period; `undefined` where there is no record. */
  dailyFlows: (number | undefined)[];
  worstAxis: RiskAxis;
  worstAxisMean: number;
}

export interface ValueCount<T> {
  value: T;
  count: number;
}

export interface Statistics {
  dates: readonly LocalDate[];
  /** Omits the combos without a record in the period. */
  averages: ComboAverage[];
  best?: ComboAverage;
  mostUsed?: ValueCount<Combo>;
  leastUsed?: ValueCount<Combo>;
  inkTypeCounts: ValueCount<InkType>[];
  nibCounts: ValueCount<NibSize>[];
}

/** Returns today and the 29 dates before it, oldest first. */
export function listStatisticsDates(today: LocalDate): LocalDate[] {
  return listDates(addDays(today, 1 - STATISTICS_DAY_COUNT), STATISTICS_DAY_COUNT);
}

function computeMean(scores: readonly FlowScore[], field: keyof FlowScore): number {
  return scores.reduce((sum, score) => sum + score[field], 0) / scores.length;
}

function computeComboAverage(
  combo: Combo,
  history: ScoreHistory,
  dates: readonly LocalDate[],
): ComboAverage | undefined {
  const dailyScores = dates.map((date) => {
    const record = history[date]?.[combo.id];
    return record && decodeScoreRecord(record);
  });
  const scores = dailyScores.filter((score) => score !== undefined);
  if (scores.length === 0) return undefined;

  const axisMeans = {
    dryRisk: computeMean(scores, 'dryRisk'),
    feather: computeMean(scores, 'feather'),
    dryTime: computeMean(scores, 'dryTime'),
    bleed: computeMean(scores, 'bleed'),
  };
  const worstAxis = getLeadingAxis(axisMeans);
  return {
    combo,
    dayCount: scores.length,
    meanFlow: computeMean(scores, 'flow'),
    dailyFlows: dailyScores.map((score) => score?.flow),
    worstAxis,
    worstAxisMean: roundHalfUp(axisMeans[worstAxis]),
  };
}

/** The least used combo is an inked one that was used on fewer days than the most used. */
function findUsageExtremes(
  combos: readonly Combo[],
  usage: UsageByComboId,
  dates: readonly LocalDate[],
): Pick<Statistics, 'mostUsed' | 'leastUsed'> {
  const dateSet = new Set(dates);
  const usageCounts = combos.map((combo) => ({
    value: combo,
    count: (usage[combo.id] ?? []).filter((entry) => dateSet.has(entry.date)).length,
  }));
  const mostUsed = findMaxBy(usageCounts, ({ count }) => count);
  if (!mostUsed || mostUsed.count === 0) return {};

  const candidates = usageCounts.filter(
    ({ value, count }) => isInked(value) && count < mostUsed.count,
  );
  return { mostUsed, leastUsed: findMaxBy(candidates, ({ count }) => -count) };
}

function countValues<T>(possibleValues: readonly T[], values: readonly T[]): ValueCount<T>[] {
  return possibleValues.map((value) => ({
    value,
    count: values.filter((candidate) => candidate === value).length,
  }));
}

/** Summarizes the period `dates`. Records of combos that are not in `combos` are ignored. */
export function computeStatistics(
  combos: readonly Combo[],
  history: ScoreHistory,
  usage: UsageByComboId,
  dates: readonly LocalDate[],
): Statistics {
  const averages = combos.flatMap((combo) => computeComboAverage(combo, history, dates) ?? []);
  const inkTypes = combos.map((combo) => combo.inkType);
  const nibs = combos.map((combo) => combo.nib);
  return {
    dates,
    averages,
    best: findMaxBy(averages, (average) => average.meanFlow),
    ...findUsageExtremes(combos, usage, dates),
    inkTypeCounts: countValues(INK_TYPES, inkTypes),
    nibCounts: countValues(NIB_SIZES, nibs),
  };
}
