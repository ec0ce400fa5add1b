import moment from 'moment';

/** A calendar date without a time zone, as YYYY-MM-DD. String order is chronological order. */
export type LocalDate = string;

const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';
const LOCAL_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const DAY_MS = 86_400_000;

export function isLocalDate(value: unknown): value is LocalDate {
  return (
    typeof value === 'string' &&
    LOCAL_DATE_PATTERN.test(value) &&
    // Date rolls 02-30 over into March, which changes the day of the month.
    new Date(value).getUTCDate() === Number(value.slice(-2))
  );
}

/** Returns the date of `timeMs` in the device's time zone. */
export function getDeviceDate(timeMs: number): LocalDate {
  return moment(timeMs).format(LOCAL_DATE_FORMAT);
}

/** Returns the date of `timeMs` in a time zone that is `utcOffsetSeconds` ahead of UTC. */
export function getDateAtOffset(timeMs: number, utcOffsetSeconds: number): LocalDate {
  return moment.utc(timeMs).add(utcOffsetSeconds, 'seconds').format(LOCAL_DATE_FORMAT);
}

/** Returns the instant at which the device's clock shows `time` (HH:mm) on `date`. */
export function getDeviceTimeMs(date: LocalDate, time: string): number {
  return moment(`${date}T${time}`).valueOf();
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return moment.utc(Date.parse(date)).add(dayCount, 'days').format(LOCAL_DATE_FORMAT);
}

export function listDates(firstDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  // Date.parse reads a date-only string as UTC, so daylight saving cannot affect the difference.
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}
