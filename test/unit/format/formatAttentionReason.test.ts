import { DRY_CONDITIONS, MILD_CONDITIONS } from '../../../dev/samples/sampleWeather';
import { formatAttentionReason } from '../../../src/utils/format/formatAttentionReason';
import { buildCombo } from '../../helpers/buildCombo';

describe('formatAttentionReason', () => {
  it.each([
    ['Unused for 5 days in dry air. Write a few lines.', 'idle', 5, 4, DRY_CONDITIONS],
    ['Unused for 5 days, and quick to dry out. Write a few lines.', 'idle', 5, 4, MILD_CONDITIONS],
    ['Unused for 8 days. Write a few lines.', 'idle', 8, 7, MILD_CONDITIONS],
    ['Unused for 7 days. Write a few lines.', 'idle', 7, 7, undefined],
    ['Inked 30 days ago. Time for a clean.', 'cleaningDue', 30, 28, DRY_CONDITIONS],
    ['Inked 1 day ago. Time for a clean.', 'cleaningDue', 1, 1, undefined],
  ] as const)('returns "%s"', (expected, reason, dayCount, limitDays, conditions) => {
    const item = { combo: buildCombo(), reason, dayCount, limitDays };

    expect(formatAttentionReason(item, conditions)).toBe(expected);
  });
});
