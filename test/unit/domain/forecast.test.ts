import { buildForecastDay } from '../../../src/utils/domain/forecast';
import { estimateIndoorConditions } from '../../../src/utils/scoring/estimateIndoorConditions';

const DAY = { date: '2027-01-15', tempMinC: 1, tempMaxC: 8, rhMeanPct: 85, dewPointMeanC: 2.7 };

describe('buildForecastDay', () => {
  it('uses the mean temperature, humidity and dew point', () => {
    const { conditions } = buildForecastDay(DAY, (outdoor) => outdoor);

    expect(conditions).toEqual({ tempC: 4.5, rhPct: 85, dewPointC: 2.7 });
  });

  it('applies the indoor estimate to the average and the temperature range', () => {
    const room = { roomTempC: 21, hasAirConditioning: false };

    expect(buildForecastDay(DAY, (outdoor) => estimateIndoorConditions(outdoor, room))).toEqual({
      date: '2027-01-15',
      conditions: { tempC: 21, rhPct: expect.closeTo(29.9, 1), dewPointC: 2.7 },
      tempMinC: 21,
      tempMaxC: 21,
    });
  });
});
