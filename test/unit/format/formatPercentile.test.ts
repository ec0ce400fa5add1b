import { formatPercentile } from '../../../src/utils/format/formatPercentile';

describe('formatPercentile', () => {
  it.each([
    [0, 'Among the trickiest setups'],
    [75, 'Better than 75% of setups'],
    [100, 'Better than every generic setup'],
  ])('words percentile %i', (percentile, expected) => {
    expect(formatPercentile(percentile)).toBe(expected);
  });
});
