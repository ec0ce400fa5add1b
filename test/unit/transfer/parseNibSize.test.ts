import { parseNibSize } from '../../../src/utils/transfer/parseNibSize';

describe.each([
  ['EF', ['EF', 'Extra Fine', 'Extra-Fine Titanium', 'XF', 'UEF', 'E.F.', 'X-Fine']],
  ['F', ['f', 'Fine', 'Soft Fine', 'SF', '<F>', 'MF', 'Medium Fine', 'F/M', 'Fine (F)']],
  ['M', ['M', 'Medium', '14k Medium', 'Jowo #6 M']],
  ['B', ['B', 'Broad', 'Broad 1.0 mm']],
  ['BB', ['BB', 'Double Broad', 'Extra broad']],
  ['Stub', ['Stub 1.1mm', '1.1', '1,5 mm', 'Italic', 'Music', 'Medium Cursive Italic']],
  [undefined, ['Zebra G', 'Omniflex', '', 'Brass', 'M200', '0.5', '#6', 'Fine or Broad']],
])('parseNibSize returns %s', (expected, texts) => {
  it.each(texts)('for "%s"', (text) => {
    expect(parseNibSize(text)).toBe(expected);
  });
});
