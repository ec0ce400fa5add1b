import { computeFlowScore } from '../../../src/utils/scoring/computeFlowScore';
import vectors from '../../fixtures/score-vectors.json';

const SETUP = { nib: 'F', inkType: 'dye', wetness: 'medium', paperGrade: 'standard' };
const CONDITIONS = { tempC: 20, rhPct: 50, dewPointC: 9.3 };

describe('computeFlowScore', () => {
  it.each(vectors)('matches exact-arithmetic vector $#', ({ setup, conditions, expected }) => {
    expect(computeFlowScore(setup, conditions)).toEqual(expected);
  });

  it('derives the resistance of a brand paper from its coating, weight and absorbency', () => {
    const score = computeFlowScore({ ...SETUP, paperBrandId: 'rhodia-90-webnotebook' }, CONDITIONS);

    expect(score).toEqual({ flow: 54, dryRisk: 53, feather: 42, dryTime: 56, bleed: 34 });
  });

  it('falls back to the grade for an unknown paperBrandId', () => {
    const score = computeFlowScore({ ...SETUP, paperBrandId: 'discontinued' }, CONDITIONS);

    expect(score).toEqual({ flow: 51, dryRisk: 53, feather: 48, dryTime: 50, bleed: 46 });
  });
});
