import { listAttentionItems } from '../../../src/utils/domain/attention';
import type { Combo } from '../../../src/utils/domain/combo';
import { buildCombo } from '../../helpers/buildCombo';

const TODAY = '2027-06-30';

function listItems(fields: Partial<Combo>, dryRisk?: number) {
  const score = dryRisk ? { flow: 50, dryRisk, feather: 50, dryTime: 50, bleed: 50 } : undefined;
  return listAttentionItems([{ combo: buildCombo(fields), score }], TODAY);
}

describe('listAttentionItems', () => {
  describe.each([
    [undefined, 7, '2027-06-23', '2027-06-24'],
    [59, 7, '2027-06-23', '2027-06-24'],
    [60, 4, '2027-06-26', '2027-06-27'],
    [74, 4, '2027-06-26', '2027-06-27'],
    [75, 2, '2027-06-28', '2027-06-29'],
  ])('with dryRisk %s', (dryRisk, dayCount, limitDate, laterDate) => {
    it(`lists a pen unused for ${dayCount} days`, () => {
      const items = listItems({ inkedOn: '2027-06-20', lastUsedOn: limitDate }, dryRisk);

      expect(items).toMatchObject([{ reason: 'idle', dayCount }]);
    });

    it('omits a pen used one day later', () => {
      expect(listItems({ inkedOn: '2027-06-20', lastUsedOn: laterDate }, dryRisk)).toEqual([]);
    });
  });

  describe.each<[Partial<Combo>, number, string, string]>([
    [{ inkType: 'dye' }, 28, '2027-06-02', '2027-06-03'],
    [{ inkType: 'pigment' }, 21, '2027-06-09', '2027-06-10'],
    [{ inkType: 'ironGall' }, 14, '2027-06-16', '2027-06-17'],
    [{ inkType: 'shimmer' }, 14, '2027-06-16', '2027-06-17'],
    [{ inkType: 'dye', cleaningIntervalDays: 5 }, 5, '2027-06-25', '2027-06-26'],
    [{ inkType: 'shimmer', cleaningIntervalDays: 60 }, 60, '2027-05-01', '2027-05-02'],
  ])('with %j', (fields, dayCount, limitDate, laterDate) => {
    it(`lists a pen inked ${dayCount} days ago for cleaning`, () => {
      const items = listItems({ ...fields, inkedOn: limitDate, lastUsedOn: TODAY });

      expect(items).toMatchObject([{ reason: 'cleaningDue', dayCount }]);
    });

    it('omits a pen inked one day later', () => {
      expect(listItems({ ...fields, inkedOn: laterDate, lastUsedOn: TODAY })).toEqual([]);
    });
  });

  it('counts idle days from the inked date when the pen was never used', () => {
    expect(listItems({ inkedOn: '2027-06-22' })).toMatchObject([{ reason: 'idle', dayCount: 8 }]);
  });

  it('ignores a use that precedes the current fill', () => {
    expect(listItems({ inkedOn: '2027-06-29', lastUsedOn: '2027-05-01' })).toEqual([]);
  });

  it('lists an idle pen that is due for cleaning once, for cleaning', () => {
    expect(listItems({ inkedOn: '2027-06-01' })).toMatchObject([{ reason: 'cleaningDue' }]);
  });

  it('omits a pen whose inked date is in the future', () => {
    expect(listItems({ inkedOn: '2027-08-30' })).toEqual([]);
  });

  it('lists the most overdue pen first', () => {
    const inkedCombos = [
      { combo: buildCombo({ pen: 'Safari', inkedOn: '2027-06-01' }) },
      { combo: buildCombo({ pen: 'Eco', inkedOn: '2027-06-18' }) },
    ];

    const items = listAttentionItems(inkedCombos, TODAY);

    expect(items.map(({ combo }) => combo.pen)).toEqual(['Eco', 'Safari']);
  });
});
