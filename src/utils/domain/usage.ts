import { createEnumGuard, createObjectGuard, createOptionalGuard } from './guards';
import { isLocalDate, type LocalDate } from './localDate';
import type { Conditions } from './weather';

export const WRITING_OUTCOMES = ['smooth', 'hardStart', 'feathered', 'smeared', 'bled'] as const;

export type WritingOutcome = (typeof WRITING_OUTCOMES)[number];

export interface WritingNote {
  outcome: WritingOutcome;
  /** Absent when no weather had been fetched on the day of the note. */
  conditions?: Conditions;
}

/** One day on which the user wrote with a combo. */
export interface UsageEntry {
  date: LocalDate;
  note?: WritingNote;
}

/** Each combo's entries, oldest first, at most one per date. */
export type UsageByComboId = Record<string, UsageEntry[]>;

const isConditions = createObjectGuard<Conditions>({
  tempC: Number.isFinite,
  rhPct: Number.isFinite,
  dewPointC: Number.isFinite,
});

const isWritingNote = createObjectGuard<WritingNote>({
  outcome: createEnumGuard(WRITING_OUTCOMES),
  conditions: createOptionalGuard(isConditions),
});

export const isUsageEntry = createObjectGuard<UsageEntry>({
  date: isLocalDate,
  note: createOptionalGuard(isWritingNote),
});
