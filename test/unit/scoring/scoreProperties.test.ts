import * as fc from 'fast-check';

import { PAPER_BRANDS } from '../../../src/utils/domain/paperBrands';
import { computeFlowScore } from '../../../src/utils/scoring/computeFlowScore';
import { getCareTips } from '../../../src/utils/scoring/getCareTips';

const OPTIONS = { seed: 20270615, numRuns: 500 };

/** Each list is in ascending order of its factor in the formulas. */
const ORDERED_VALUES = {
  nib: ['EF', 'F', 'M', 'B', 'Stub', 'BB'],
  wetness: ['dry', 'medium', 'wet'],
  paperGrade: ['thin', 'standard', 'heavy'],
  rhPct: Array.from({ length: 101 }, (_, index) => index),
  tempC: Array.from({ length: 1101 }, (_, index) => (index - 500) / 10),
};

const genericInputArbitrary = fc.record({
  nib: fc.constantFrom(...ORDERED_VALUES.nib),
  inkType: fc.constantFrom('dye', 'pigment', 'ironGall', 'shimmer'),
  wetness: fc.constantFrom(...ORDERED_VALUES.wetness),
  paperGrade: fc.constantFrom(...ORDERED_VALUES.paperGrade),
  tempC: fc.constantFrom(...ORDERED_VALUES.tempC),
  rhPct: fc.constantFrom(...ORDERED_VALUES.rhPct),
  dewPointC: fc.integer({ min: -60, max: 35 }),
});

const paperBrandIdArbitrary = fc.option(fc.constantFrom(...PAPER_BRANDS.map(({ id }) => id)), {
  nil: undefined,
  freq: 2,
});

const scoreArbitrary = fc
  .tuple(genericInputArbitrary, paperBrandIdArbitrary)
  .map(([input, paperBrandId]) => computeFlowScore({ ...input, paperBrandId }, input));

describe('score properties', () => {
  it('keeps the score and every axis an integer from 0 to 100', () => {
    const property = fc.property(scoreArbitrary, (score) =>
      Object.values(score).every((value) => Number.isInteger(value) && value >= 0 && value <= 100),
    );

    fc.assert(property, OPTIONS);
  });

  it('always yields 1 to 3 tips', () => {
    const property = fc.property(scoreArbitrary, (score) => {
      expect([1, 2, 3]).toContain(getCareTips(score).length);
    });

    fc.assert(property, OPTIONS);
  });

  it.each([
    ['rhPct', 'increases', 'dryRisk'],
    ['rhPct', 'decreases', 'feather'],
    ['rhPct', 'decreases', 'dryTime'],
    ['rhPct', 'decreases', 'bleed'],
    ['rhPct', 'increases', 'flow'],
    ['tempC', 'decreases', 'dryRisk'],
    ['tempC', 'increases', 'dryTime'],
    ['nib', 'increases', 'dryRisk'],
    ['nib', 'decreases', 'feather'],
    ['nib', 'decreases', 'bleed'],
    ['nib', 'increases', 'flow'],
    ['wetness', 'increases', 'dryRisk'],
    ['wetness', 'decreases', 'feather'],
    ['wetness', 'decreases', 'dryTime'],
    ['wetness', 'decreases', 'bleed'],
    ['wetness', 'increases', 'flow'],
    ['paperGrade', 'increases', 'feather'],
    ['paperGrade', 'decreases', 'dryTime'],
    ['paperGrade', 'increases', 'bleed'],
    ['paperGrade', 'decreases', 'flow'],
  ] as const)('a higher %s never %s %s', (field, excludedDirection, output) => {
    const values = ORDERED_VALUES[field];
    const indexArbitrary = fc.nat(values.length - 1);
    const indexPairArbitrary = fc.tuple(indexArbitrary, indexArbitrary);
    const property = fc.property(genericInputArbitrary, indexPairArbitrary, (input, indexes) => {
      const [before, after] = [Math.min(...indexes), Math.max(...indexes)].map((index) => {
        const changedInput = { ...input, [field]: values[index] };
        return computeFlowScore(changedInput, changedInput)[output];
      });
      return excludedDirection === 'increases' ? after <= before : after >= before;
    });

    fc.assert(property, OPTIONS);
  });
});
