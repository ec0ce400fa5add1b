import { findMaxBy } from '../math';
import { type UsageEntry, type WritingOutcome } from './usage';

export interface NotePattern {
  outcome: WritingOutcome;
  outcomeCount: number;
  noteCount: number;
}

const SIMILAR_HUMIDITY_RANGE_PCT = 10;
const PATTERN_MIN_NOTE_COUNT = 3;

/**
 * Returns the most frequent outcome among the notes taken within 10 points of `rhPct`, if there
 * are at least three. The most recent outcome wins a tie.
 */
export function findNotePattern(
  entries: readonly UsageEntry[],
  rhPct: number,
): NotePattern | undefined {
  const outcomes = entries
    .flatMap((entry) => entry.note ?? [])
    .filter(
      (note) =>
        note.conditions && Math.abs(note.conditions.rhPct - rhPct) <= SIMILAR_HUMIDITY_RANGE_PCT,
    )
    .map((note) => note.outcome)
    .reverse();
  if (outcomes.length < PATTERN_MIN_NOTE_COUNT) return undefined;

  const patterns = [...new Set(outcomes)].map((outcome) => ({
    outcome,
    outcomeCount: outcomes.filter((candidate) => candidate === outcome).length,
    noteCount: outcomes.length,
  }));
  return findMaxBy(patterns, (pattern) => pattern.outcomeCount);
}
