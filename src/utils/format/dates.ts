import moment from 'moment';

import { countDaysBetween, getDeviceDate, type LocalDate } from '../domain/localDate';
import type { DeviceLocale } from '../services';

export function formatTime(timeMs: number, locale: DeviceLocale): string {
  return moment(timeMs).format(locale.has24HourClock ? 'HH:mm' : 'h:mm A');
}

/** Returns, for example, "Tuesday 15 June". */
export function formatLongDate(date: LocalDate, locale: DeviceLocale): string {
  return moment(date).format(locale.isMonthFirst ? 'dddd, MMMM D' : 'dddd D MMMM');
}

/** Returns, for example, "15 Jun". */
export function formatShortDate(date: LocalDate, locale: DeviceLocale): string {
  return moment(date).format(locale.isMonthFirst ? 'MMM D' : 'D MMM');
}

/** Returns, for example, "15 Jun 2027". */
export function formatDateWithYear(date: LocalDate, locale: DeviceLocale): string {
  return moment(date).format(locale.isMonthFirst ? 'MMM D, YYYY' : 'D MMM YYYY');
}

export function formatWeekday(date: LocalDate): string {
  return moment(date).format('dddd');
}

export function formatShortWeekday(date: LocalDate): string {
  return moment(date).format('ddd');
}

/** Returns "today", "yesterday", "tomorrow" or the date, with its year if that is not this year. */
export function formatRelativeDate(
  date: LocalDate,
  today: LocalDate,
  locale: DeviceLocale,
): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === 0) return 'today';
  if (dayOffset === -1) return 'yesterday';
  if (dayOffset === 1) return 'tomorrow';
  return moment(date).isSame(today, 'year')
    ? formatShortDate(date, locale)
    : formatDateWithYear(date, locale);
}

/** Returns, for example, "Last updated 07:28" or "Last updated yesterday 18:05". */
export function formatLastUpdated(
  fetchedAt: string,
  today: LocalDate,
  locale: DeviceLocale,
): string {
  const timeMs = Date.parse(fetchedAt);
  const date = getDeviceDate(timeMs);
  const time = formatTime(timeMs, locale);
  return date === today
    ? `Last updated ${time}`
    : `Last updated ${formatRelativeDate(date, today, locale)} ${time}`;
}
