import {
  formatLastUpdated,
  formatLongDate,
  formatRelativeDate,
  formatShortWeekday,
  formatTime,
} from '../../../src/utils/format/dates';

const TODAY = '2027-06-15';
const LOCALES = {
  GB: { temperatureUnit: 'C', isMonthFirst: false, has24HourClock: true },
  US: { temperatureUnit: 'F', isMonthFirst: true, has24HourClock: false },
} as const;

describe('formatTime', () => {
  it.each([
    ['00:05', 'GB', '00:05'],
    ['18:05', 'GB', '18:05'],
    ['00:05', 'US', '12:05 AM'],
    ['18:05', 'US', '6:05 PM'],
  ] as const)('formats %s in region %s as %s', (time, region, expected) => {
    expect(formatTime(Date.parse(`${TODAY}T${time}`), LOCALES[region])).toBe(expected);
  });
});

describe('formatLongDate', () => {
  it.each([
    ['GB', 'Tuesday 15 June'],
    ['US', 'Tuesday, June 15'],
  ] as const)('uses the date order of region %s', (region, expected) => {
    expect(formatLongDate(TODAY, LOCALES[region])).toBe(expected);
  });
});

describe('formatShortWeekday', () => {
  it('does not shift the day in a time zone west of UTC', () => {
    expect(formatShortWeekday(TODAY)).toBe('Tue');
  });
});

describe('formatRelativeDate', () => {
  it.each([
    ['2027-06-15', 'GB', 'today'],
    ['2027-06-14', 'GB', 'yesterday'],
    ['2027-06-16', 'GB', 'tomorrow'],
    ['2027-06-13', 'US', 'Jun 13'],
    ['2027-01-01', 'GB', '1 Jan'],
    ['2026-12-31', 'GB', '31 Dec 2026'],
    ['2026-12-31', 'US', 'Dec 31, 2026'],
  ] as const)('formats %s in region %s as "%s"', (date, region, expected) => {
    expect(formatRelativeDate(date, TODAY, LOCALES[region])).toBe(expected);
  });
});

describe('formatLastUpdated', () => {
  it.each([
    ['2027-06-15T07:00:00Z', 'Last updated 00:00'],
    ['2027-06-16T06:59:00Z', 'Last updated 23:59'],
    ['2027-06-15T06:59:00Z', 'Last updated yesterday 23:59'],
    ['2027-06-12T16:00:00Z', 'Last updated 12 Jun 09:00'],
  ])('formats %s as "%s"', (fetchedAt, expected) => {
    expect(formatLastUpdated(fetchedAt, TODAY, LOCALES.GB)).toBe(expected);
  });
});
