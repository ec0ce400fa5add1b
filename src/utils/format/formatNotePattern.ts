import type { NotePattern } from '../domain/findNotePattern';
import type { WritingOutcome } from '../domain/usage';
import { getHumidityLevel, type HumidityLevel } from '../scoring/summarizeConditions';
import { formatCount } from './formatCount';

const HUMIDITY_PHRASES: Record<HumidityLevel, string> = {
  dry: 'In air this dry',
  mild: 'In air like this',
  damp: 'In air this damp',
};

const OUTCOME_PHRASES: Record<WritingOutcome, string> = {
  smooth: 'wrote smoothly',
  hardStart: 'had a hard start',
  feathered: 'feathered',
  smeared: 'smeared',
  bled: 'bled through',
};

/** Returns, for example, "In air this damp, it feathered 3 times out of 4." */
export function formatNotePattern(pattern: NotePattern, rhPct: number): string {
  const humidityPhrase = HUMIDITY_PHRASES[getHumidityLevel(rhPct)];
  const frequency = `${formatCount(pattern.outcomeCount, 'time')} out of ${pattern.noteCount}`;
  return `${humidityPhrase}, it ${OUTCOME_PHRASES[pattern.outcome]} ${frequency}.`;
}
