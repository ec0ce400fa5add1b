import { HUMID_CONDITIONS } from '../../../dev/samples/sampleWeather';
import { findPaperBrand } from '../../../src/utils/domain/paperBrands';
import { comparePapers } from '../../../src/utils/scoring/comparePapers';
import { buildCombo } from '../../helpers/buildCombo';

const BRANDS = ['moleskine-classic', 'rhodia-80'].map(findPaperBrand);

describe('comparePapers', () => {
  it.each([undefined, 'rhodia-80'])('scores each grade for paperBrandId %s', (paperBrandId) => {
    expect(comparePapers(buildCombo({ paperBrandId }), [], HUMID_CONDITIONS)).toMatchObject([
      { paper: { paperGrade: 'thin', paperBrandId: undefined }, flow: 45 },
      { paper: { paperGrade: 'standard', paperBrandId: undefined }, flow: 47 },
      { paper: { paperGrade: 'heavy', paperBrandId: undefined }, flow: 49 },
    ]);
  });

  it('lists the brands after the grades, best first', () => {
    expect(comparePapers(buildCombo(), BRANDS, HUMID_CONDITIONS).slice(3)).toMatchObject([
      { paper: { paperGrade: 'heavy', paperBrandId: 'rhodia-80' }, flow: 50 },
      { paper: { paperGrade: 'thin', paperBrandId: 'moleskine-classic' }, flow: 45 },
    ]);
  });

  it.each([
    ['the grade', undefined, { paperGrade: 'heavy' }],
    ['the brand', 'rhodia-80', { paperGrade: 'heavy', paperBrandId: 'rhodia-80' }],
    ['the grade of an unknown brand', 'discontinued', { paperGrade: 'heavy' }],
  ])('marks only %s as current', (_, paperBrandId, expected) => {
    const combo = buildCombo({ paperGrade: 'heavy', paperBrandId });

    const scores = comparePapers(combo, BRANDS, HUMID_CONDITIONS);

    expect(scores.filter((score) => score.isCurrent).map(({ paper }) => paper)).toEqual([expected]);
  });
});
