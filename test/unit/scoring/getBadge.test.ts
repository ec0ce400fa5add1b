import { getBadge } from '../../../src/utils/scoring/getBadge';

describe('getBadge', () => {
  it.each([
    [0, 'Risky'],
    [59, 'Risky'],
    [60, 'Okay'],
    [79, 'Okay'],
    [80, 'Flows well'],
    [100, 'Flows well'],
  ])('labels a score of %i "%s"', (flow, expected) => {
    expect(getBadge(flow)).toBe(expected);
  });
});
