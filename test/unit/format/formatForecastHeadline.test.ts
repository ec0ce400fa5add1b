import { formatForecastHeadline } from '../../../src/utils/format/formatForecastHeadline';

/** Returns consecutive days from Tuesday 15 June 2027. */
function buildDays(flows: number[], humidities: number[]) {
  return flows.map((flow, index) => ({
    date: `2027-06-${15 + index}`,
    conditions: { tempC: 20, rhPct: humidities[index], dewPointC: 10 },
    tempMinC: 15,
    tempMaxC: 25,
    score: { flow, dryRisk: 50, feather: 50, dryTime: 50, bleed: 50 },
  }));
}

describe('formatForecastHeadline', () => {
  it.each([
    [[55, 52, 48], [30, 50, 90], 'Best today, dampest on Thursday'],
    [[48, 55, 52], [90, 30, 50], 'Best on Wednesday, dampest today'],
    [[55, 55, 48, 48], [30, 30, 90, 90], 'Best today, dampest on Thursday'],
    [[50, 52], [60, 60], 'Best on Wednesday'],
    [[50, 50], [50, 55], 'The same score every day'],
    [[50], [50], 'Too few days to compare'],
    [[], [], 'Too few days to compare'],
  ])('summarizes scores %j and humidities %j as "%s"', (flows, humidities, expected) => {
    expect(formatForecastHeadline(buildDays(flows, humidities), '2027-06-15')).toBe(expected);
  });
});
