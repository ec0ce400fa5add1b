import { estimateIndoorConditions } from '../../../src/utils/scoring/estimateIndoorConditions';

type Readings = [tempC: number, rhPct: number, dewPointC: number];

describe('estimateIndoorConditions', () => {
  it.each<[string, Readings, number, boolean, Readings]>([
    ['heats cold air and keeps its dew point', [5, 85, 2.7], 21, false, [21, 29.9, 2.7]],
    ['estimates drier air in a warmer room', [5, 85, 2.7], 25, false, [25, 23.45, 2.7]],
    ['keeps a warmer outdoor temperature', [28, 30, 8.8], 21, false, [28, 30, 8.8]],
    ['ignores air conditioning in cold weather', [5, 85, 2.7], 21, true, [21, 29.9, 2.7]],
    ['cools warm air with air conditioning', [28, 30, 8.8], 21, true, [21, 45.6, 8.8]],
    ['caps cooled air at 60% with a matching dew point', [32, 75, 27], 21, true, [21, 60, 12.94]],
    ['applies no cap at exactly room temperature', [21, 100, 21], 21, true, [21, 100, 21]],
    ['applies no cap without air conditioning', [30, 100, 30], 21, false, [30, 100, 30]],
    ['limits humidity to 100%', [25, 100, 25.2], 21, false, [25, 100, 25.2]],
  ])('%s', (_, [tempC, rhPct, dewPointC], roomTempC, hasAirConditioning, expected) => {
    const outdoor = { tempC, rhPct, dewPointC };

    expect(estimateIndoorConditions(outdoor, { roomTempC, hasAirConditioning })).toEqual({
      tempC: expected[0],
      rhPct: expect.closeTo(expected[1], 1),
      dewPointC: expect.closeTo(expected[2], 2),
    });
  });
});
