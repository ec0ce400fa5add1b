import { formatAttentionReason } from '../format/formatAttentionReason';
import { findBestCombo, scoreCombos } from '../scoring/rankCombos';
import type { ScheduledAlert } from '../services';
import { listAttentionItems } from './attention';
import { type Combo, getComboTitle } from './combo';
import type { ForecastDay } from './forecast';
import {
  addDays,
  getDateAtOffset,
  getDeviceDate,
  getDeviceTimeMs,
  listDates,
  type LocalDate,
} from './localDate';
import type { Conditions } from './weather';

export interface AlertPlanInput {
  timeMs: number;
  alertTime: string;
  inkedCombos: readonly Combo[];
  forecastDays: readonly ForecastDay[];
  /** The offset of the forecast's location, to which the dates of `forecastDays` are local. */
  utcOffsetSeconds: number;
}

/** iOS keeps at most 64 pending notifications. */
const ALERT_DAY_COUNT = 30;
const ALERT_TITLE = 'Today’s flow';
const FALLBACK_BODY = "Open the app to check today's flow";

/** Returns today if `alertTime` is still ahead of `timeMs`, otherwise tomorrow. */
export function getNextAlertDate(timeMs: number, alertTime: string): LocalDate {
  const today = getDeviceDate(timeMs);
  return getDeviceTimeMs(today, alertTime) > timeMs ? today : addDays(today, 1);
}

function formatAlertBody(
  combos: readonly Combo[],
  conditions: Conditions,
  date: LocalDate,
): string {
  const scoredCombos = scoreCombos(combos, conditions);
  const best = findBestCombo(scoredCombos);
  if (!best) return FALLBACK_BODY;

  const bestLine = `Best combo: ${getComboTitle(best.combo)} with ${best.combo.ink}, score ${best.score.flow}.`;
  const [item] = listAttentionItems(scoredCombos, date);
  if (!item) return bestLine;
  return `${bestLine}\n${getComboTitle(item.combo)}: ${formatAttentionReason(item, conditions)}`;
}

/**
 * Plans one dated alert per morning, because a notification's text is fixed when it is scheduled.
 * Each alert scores the whole collection, so they are generated one at a time, between the
 * scheduler's native calls, instead of all within one frame.
 */
export function* planMorningAlerts(input: AlertPlanInput): Generator<ScheduledAlert> {
  const firstDate = getNextAlertDate(input.timeMs, input.alertTime);
  for (const date of listDates(firstDate, ALERT_DAY_COUNT)) {
    const fireAtMs = getDeviceTimeMs(date, input.alertTime);
    const locationDate = getDateAtOffset(fireAtMs, input.utcOffsetSeconds);
    const day = input.forecastDays.find((candidate) => candidate.date === locationDate);
    yield {
      id: `morning-alert-${date}`,
      fireAtMs,
      title: ALERT_TITLE,
      body: day ? formatAlertBody(input.inkedCombos, day.conditions, date) : FALLBACK_BODY,
    };
  }
}
