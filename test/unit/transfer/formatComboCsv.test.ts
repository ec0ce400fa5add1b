import { formatComboCsv } from '../../../src/utils/transfer/formatComboCsv';
import { buildCombo } from './builders';

describe('formatComboCsv', () => {
  it('writes labels, a byte order mark and CRLF line endings', () => {
    const combo = buildCombo({ pen: 'Parker "51", Grey', paperBrandId: 'midori-md' });
    expect(formatComboCsv([combo])).toBe(
      '\uFEFFPen,Nib size,Ink,Ink type,Wetness,Ink colour,Paper,Paper brand,Nickname,Date inked,Last used on,Put away on,Cleaning interval (days)\r\n' +
        '"Parker ""51"", Grey",F,Oxblood,Dye,Medium,#2C4A94,Standard paper,Midori MD,,2026-12-20,,,\r\n',
    );
  });

  it.each([
    ['=1+1', "'=1+1"],
    ['+1', "'+1"],
    ['-1', "'-1"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ["'=1", "''=1"],
    ["'51 Parker", "'51 Parker"],
  ])('writes the name %s as %s', (pen, expected) => {
    expect(formatComboCsv([buildCombo({ pen })])).toContain(`\r\n${expected},F,`);
  });
});
