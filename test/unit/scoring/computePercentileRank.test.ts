import { DRY_CONDITIONS } from '../../../dev/samples/sampleWeather';
import { computePercentileRank } from '../../../src/utils/scoring/computePercentileRank';

describe('computePercentileRank', () => {
  it.each([
    ['below the generic range', 40, 0],
    ['equal to the lowest generic score', 41, 0],
    ['above 92 of 216 setups', 50, 42],
    ['above 162 of 216 setups', 55, 75],
    ['equal to the highest generic score', 61, 99],
    ['above the generic range', 62, 100],
  ])('ranks a score %s', (_, flow, expected) => {
    expect(computePercentileRank(flow, DRY_CONDITIONS).percentile).toBe(expected);
  });

  it('reports the range of the generic setups in the same weather', () => {
    expect(computePercentileRank(70, DRY_CONDITIONS)).toMatchObject({ minFlow: 41, maxFlow: 61 });
  });
});
