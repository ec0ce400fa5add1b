import { summarizeConditions } from '../../../src/utils/scoring/summarizeConditions';

describe('summarizeConditions', () => {
  it.each([
    [8, 40, 'Cold, dry air. Lines stay crisp, but open nibs dry out.'],
    [-20, 55, 'Cold air. Ink is slow to set, so give it a moment.'],
    [8, 70, 'Cold, damp air. Ink stays wet, so mind the smudges.'],
    [9, 40, 'Dry air. Ink sets quickly, and so does an open nib.'],
    [9, 41, 'Mild air. Your pens should write much as usual.'],
    [24, 69, 'Mild air. Your pens should write much as usual.'],
    [24, 70, 'Damp air. Ink spreads more and takes longer to dry.'],
    [28, 30, 'Warm, dry air. Nibs dry out fast, so keep the cap close.'],
    [25, 55, 'Warm air. Ink dries sooner, on the page and on the nib.'],
    [25, 70, 'Warm, humid air. Lines may feather, so pick good paper.'],
  ])('describes tempC %d and rhPct %d as "%s"', (tempC, rhPct, expected) => {
    expect(summarizeConditions({ tempC, rhPct, dewPointC: 0 }).headline).toBe(expected);
  });

  it.each([
    [20, 40.4, 'dry'],
    [20, 40.5, 'mild'],
    [20, 69.5, 'damp'],
    [5, 85, 'cold'],
  ])('classifies tempC %d and rhPct %d as %s', (tempC, rhPct, expected) => {
    expect(summarizeConditions({ tempC, rhPct, dewPointC: 0 }).weatherType).toBe(expected);
  });
});
