import {
  addDays,
  countDaysBetween,
  getDateAtOffset,
  getDeviceDate,
  isLocalDate,
} from '../../../src/utils/domain/localDate';

describe('isLocalDate', () => {
  it.each(['2027-01-01', '2027-12-31', '2028-02-29'])('accepts %j', (value) => {
    expect(isLocalDate(value)).toBe(true);
  });

  it.each(['2027-02-29', '2027-04-31', '2027-13-01', '2027-6-5', '2027-06-15T00:00', '', null, 1])(
    'rejects %j',
    (value) => {
      expect(isLocalDate(value)).toBe(false);
    },
  );
});

describe('getDeviceDate', () => {
  it.each([
    ['2027-06-16T06:59:59Z', '2027-06-15'],
    ['2027-06-16T07:00:00Z', '2027-06-16'],
    ['2027-01-01T07:59:59Z', '2026-12-31'],
  ])('converts %s to %s in Los Angeles', (time, expected) => {
    expect(getDeviceDate(Date.parse(time))).toBe(expected);
  });
});

describe('getDateAtOffset', () => {
  it.each([
    ['2027-06-15T18:14:59Z', 5.75, '2027-06-15'],
    ['2027-06-15T18:15:00Z', 5.75, '2027-06-16'],
    ['2027-06-15T00:00:00Z', 0, '2027-06-15'],
    ['2027-06-15T09:59:59Z', -10, '2027-06-14'],
  ])('converts %s at an offset of %d hours to %s', (time, offsetHours, expected) => {
    expect(getDateAtOffset(Date.parse(time), offsetHours * 3600)).toBe(expected);
  });
});

describe.each([
  ['the start of daylight saving', '2027-03-13', 2, '2027-03-15'],
  ['the end of daylight saving', '2027-11-06', 2, '2027-11-08'],
  ['a leap day', '2028-02-28', 2, '2028-03-01'],
  ['a year boundary, backwards', '2027-01-01', -1, '2026-12-31'],
])('across %s', (_, startDate, dayCount, endDate) => {
  it('addDays adds calendar days', () => {
    expect(addDays(startDate, dayCount)).toBe(endDate);
  });

  it('countDaysBetween counts calendar days', () => {
    expect(countDaysBetween(startDate, endDate)).toBe(dayCount);
  });
});
