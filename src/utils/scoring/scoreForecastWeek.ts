import type { ComboSetup } from '../domain/combo';
import { FORECAST_DAY_COUNT, type ForecastDay } from '../domain/forecast';
import { listDates, type LocalDate } from '../domain/localDate';
import type { FlowScore, RiskAxis } from '../domain/score';
import { computeFlowScore } from './computeFlowScore';
import { HIGH_RISK_THRESHOLD } from './constants';
import { getLeadingAxis } from './getLeadingAxis';

export interface ScoredDay extends ForecastDay {
  score: FlowScore;
  /** The leading axis, when it is 60 or more. */
  highRiskAxis?: RiskAxis;
}

export interface ForecastEntry {
  date: LocalDate;
  /** Absent when the cached forecast has no data for `date`. */
  day?: ScoredDay;
}

function scoreDay(setup: ComboSetup, day: ForecastDay): ScoredDay {
  const score = computeFlowScore(setup, day.conditions);
  const axis = getLeadingAxis(score);
  return { ...day, score, highRiskAxis: score[axis] >= HIGH_RISK_THRESHOLD ? axis : undefined };
}

/** Returns one entry for each of the seven dates from `firstDate`. */
export function scoreForecastWeek(
  setup: ComboSetup,
  days: readonly ForecastDay[],
  firstDate: LocalDate,
): ForecastEntry[] {
  return listDates(firstDate, FORECAST_DAY_COUNT).map((date) => {
    const day = days.find((candidate) => candidate.date === date);
    return { date, day: day && scoreDay(setup, day) };
  });
}
