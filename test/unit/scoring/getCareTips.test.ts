import type { FlowScore } from '../../../src/utils/domain/score';
import { getCareTips } from '../../../src/utils/scoring/getCareTips';

function listTipTitles(risks: Partial<FlowScore>): string[] {
  const score = { flow: 50, dryRisk: 39, feather: 39, dryTime: 39, bleed: 39, ...risks };
  return getCareTips(score).map((tip) => tip.title);
}

describe('getCareTips', () => {
  it.each([
    ['dryRisk', 'Cap the pen between sentences'],
    ['feather', 'Choose less absorbent paper'],
    ['dryTime', 'Allow extra drying time before closing the notebook'],
    ['bleed', 'Use heavier or coated paper'],
  ])('gives the fixed tip when %s is 60', (axis, expected) => {
    expect(listTipTitles({ [axis]: 60 })).toEqual([expected]);
  });

  it.each([
    [{ dryRisk: 40 }, 'Cap the pen when you pause'],
    [{ dryRisk: 59 }, 'Cap the pen when you pause'],
    [{ dryRisk: 58, feather: 59 }, 'Test a corner of the paper first'],
    [{ dryTime: 50, bleed: 49 }, 'Let the last line dry before turning'],
    [{ dryTime: 40, bleed: 41 }, 'Check the back of the page'],
  ])('gives one milder tip for the highest axis of %j', (risks, expected) => {
    expect(listTipTitles(risks)).toEqual([expected]);
  });

  it('says that conditions are easy when every axis is below 40', () => {
    expect(listTipTitles({})).toEqual(['Conditions are easy for this combo']);
  });

  it('lists the three highest of four high axes in descending order', () => {
    expect(listTipTitles({ dryRisk: 70, feather: 60, dryTime: 65, bleed: 90 })).toEqual([
      'Use heavier or coated paper',
      'Cap the pen between sentences',
      'Allow extra drying time before closing the notebook',
    ]);
  });

  it('omits milder tips when another axis is high', () => {
    expect(listTipTitles({ dryRisk: 59, bleed: 60 })).toEqual(['Use heavier or coated paper']);
  });
});
