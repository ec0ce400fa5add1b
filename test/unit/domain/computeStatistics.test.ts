import { computeStatistics } from '../../../src/utils/domain/computeStatistics';
import type { ScoreHistory, ScoreRecord } from '../../../src/utils/domain/scoreHistory';
import { buildCombo } from '../../helpers/buildCombo';

const DATES = ['2027-06-13', '2027-06-14', '2027-06-15'];
const SAFARI = buildCombo({ pen: 'Safari' });
const ECO = buildCombo({ pen: 'Eco', nib: 'Stub', inkType: 'shimmer' });
const PUT_AWAY_PREPPY = buildCombo({ pen: 'Preppy', putAwayOn: '2027-06-14' });
const COMBOS = [PUT_AWAY_PREPPY, SAFARI, ECO];

const SAFARI_HISTORY: ScoreHistory = {
  '2027-06-13': { Safari: [50, 20, 61, 30, 30] },
  '2027-06-15': { Safari: [55, 90, 60, 30, 30] },
};

function buildRecord(flow: number): ScoreRecord {
  return [flow, 50, 50, 50, 50];
}

describe('computeStatistics', () => {
  it('averages only the days that have a record', () => {
    expect(computeStatistics(COMBOS, SAFARI_HISTORY, {}, DATES).averages).toMatchObject([
      { combo: SAFARI, meanFlow: 52.5, dayCount: 2, dailyFlows: [50, undefined, 55] },
    ]);
  });

  it('selects the worst axis by its mean instead of its maximum', () => {
    const [average] = computeStatistics(COMBOS, SAFARI_HISTORY, {}, DATES).averages;

    expect(average).toMatchObject({ worstAxis: 'feather', worstAxisMean: 61 });
  });

  it('selects the best combo by its unrounded mean', () => {
    const history = { ...SAFARI_HISTORY, '2027-06-14': { Eco: buildRecord(53) } };

    expect(computeStatistics(COMBOS, history, {}, DATES).best?.combo.pen).toBe('Eco');
  });

  it('includes the records of a combo that is put away', () => {
    const history = { '2027-06-13': { Preppy: buildRecord(60) } };

    expect(computeStatistics(COMBOS, history, {}, DATES).best?.combo.pen).toBe('Preppy');
  });

  it.each([
    ['an unknown combo ID', { '2027-06-15': { Deleted: buildRecord(60) } }],
    ['a date outside the period', { '2027-06-12': { Safari: buildRecord(60) } }],
  ])('ignores a record with %s', (_, history) => {
    const statistics = computeStatistics(COMBOS, history, {}, DATES);

    expect(statistics).toMatchObject({ averages: [], best: undefined });
  });

  it.each([
    ['inkTypeCounts', { dye: 2, pigment: 0, ironGall: 0, shimmer: 1 }],
    ['nibCounts', { EF: 0, F: 2, M: 0, B: 0, BB: 0, Stub: 1 }],
  ] as const)('counts the whole collection in %s', (field, expected) => {
    const counts = computeStatistics(COMBOS, {}, {}, DATES)[field];

    expect(Object.fromEntries(counts.map(({ value, count }) => [value, count]))).toEqual(expected);
  });

  it('selects the most used combo by the uses within the period', () => {
    const usage = {
      Safari: [{ date: '2027-06-11' }, { date: '2027-06-12' }, { date: '2027-06-13' }],
      Eco: [{ date: '2027-06-13' }, { date: '2027-06-15' }],
    };

    expect(computeStatistics(COMBOS, {}, usage, DATES).mostUsed).toEqual({ value: ECO, count: 2 });
  });

  it('selects the least used among the inked combos', () => {
    const usage = { Safari: [{ date: '2027-06-15' }] };

    expect(computeStatistics(COMBOS, {}, usage, DATES).leastUsed).toEqual({ value: ECO, count: 0 });
  });

  it('has no most used combo without any use', () => {
    expect(computeStatistics(COMBOS, {}, {}, DATES).mostUsed).toBeUndefined();
  });

  it('does not report the only combo as least used', () => {
    const usage = { Safari: [{ date: '2027-06-15' }] };

    expect(computeStatistics([SAFARI], {}, usage, DATES).leastUsed).toBeUndefined();
  });
});
