import type { LocalDate } from '../domain/localDate';
import { findMaxBy } from '../math';
import type { ScoredDay } from '../scoring/scoreForecastWeek';
import { formatWeekday } from './dates';

function formatDayPhrase(date: LocalDate, today: LocalDate): string {
  return date === today ? 'today' : `on ${formatWeekday(date)}`;
}

/** Returns, for example, "Best today, dampest on Saturday". */
export function formatForecastHeadline(days: readonly ScoredDay[], today: LocalDate): string {
  const bestDay = findMaxBy(days, (day) => day.score.flow);
  const dampestDay = findMaxBy(days, (day) => day.conditions.rhPct);
  if (!bestDay || !dampestDay || days.length === 1) return 'Too few days to compare';
  if (days.every((day) => day.score.flow === bestDay.score.flow)) return 'The same score every day';

  const bestPhrase = `Best ${formatDayPhrase(bestDay.date, today)}`;
  const isHumidityConstant = days.every(
    (day) => day.conditions.rhPct === dampestDay.conditions.rhPct,
  );
  return isHumidityConstant
    ? bestPhrase
    : `${bestPhrase}, dampest ${formatDayPhrase(dampestDay.date, today)}`;
}
