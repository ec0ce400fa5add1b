import { formatNotePattern } from '../../../src/utils/format/formatNotePattern';

describe('formatNotePattern', () => {
  it.each([
    ['feathered', 3, 85, 'In air this damp, it feathered 3 times out of 4.'],
    ['hardStart', 2, 25, 'In air this dry, it had a hard start 2 times out of 4.'],
    ['smooth', 4, 55, 'In air like this, it wrote smoothly 4 times out of 4.'],
    ['smeared', 1, 85, 'In air this damp, it smeared 1 time out of 4.'],
    ['bled', 2, 55, 'In air like this, it bled through 2 times out of 4.'],
  ] as const)('words %s with count %i at rhPct %i', (outcome, outcomeCount, rhPct, expected) => {
    expect(formatNotePattern({ outcome, outcomeCount, noteCount: 4 }, rhPct)).toBe(expected);
  });
});
