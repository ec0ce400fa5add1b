import type { Combo } from '../../../src/utils/domain/combo';
import { rankCombos } from '../../../src/utils/scoring/rankCombos';
import { buildCombo } from '../../helpers/buildCombo';

type RankFields = Partial<Combo> & { flow?: number };

const OLDER_TIMESTAMP = '2026-01-01T00:00:00.000Z';

function buildScoredCombo(id: string, { flow = 50, ...fields }: RankFields) {
  const score = { flow, dryRisk: 50, feather: 50, dryTime: 50, bleed: 50 };
  return { combo: buildCombo({ id, ...fields }), score };
}

describe('rankCombos', () => {
  it.each<[string, RankFields, RankFields]>([
    ['the higher score', { flow: 51, lastUsedOn: '2027-06-15' }, { createdAt: OLDER_TIMESTAMP }],
    [
      'the less recently used of equal scores',
      { lastUsedOn: '2027-06-10' },
      { lastUsedOn: '2027-06-11', createdAt: OLDER_TIMESTAMP },
    ],
    ['the never used of equal scores', {}, { lastUsedOn: '2020-01-01' }],
    [
      'the older of two combos last used on the same day',
      { lastUsedOn: '2027-06-10', createdAt: OLDER_TIMESTAMP },
      { lastUsedOn: '2027-06-10' },
    ],
    ['the older of two unused combos', { createdAt: OLDER_TIMESTAMP }, {}],
  ])('ranks %s first', (_, first, second) => {
    const scoredCombos = [buildScoredCombo('second', second), buildScoredCombo('first', first)];

    expect(rankCombos(scoredCombos).map(({ combo }) => combo.id)).toEqual(['first', 'second']);
  });

  it('does not reorder its argument', () => {
    const scoredCombos = [buildScoredCombo('low', {}), buildScoredCombo('high', { flow: 60 })];

    rankCombos(scoredCombos);

    expect(scoredCombos[0].combo.id).toBe('low');
  });
});
