import type { ScoredCombo } from '../scoring/rankCombos';
import { isIntegerInRange } from './guards';
import type { LocalDate } from './localDate';
import type { FlowScore } from './score';

/** One combo's score on one date. A tuple keeps 500 combos × 90 days within Android's 6 MB. */
export type ScoreRecord = [
  flow: number,
  dryRisk: number,
  feather: number,
  dryTime: number,
  bleed: number,
];

/** The records of one date, by combo ID. */
export type DailyScores = Record<string, ScoreRecord>;

export type ScoreHistory = Record<LocalDate, DailyScores>;

export const HISTORY_RETENTION_DAYS = 90;

function isScoreValue(value: unknown): boolean {
  return isIntegerInRange(value, 0, 100);
}

export function isScoreRecord(value: unknown): value is ScoreRecord {
  return Array.isArray(value) && value.length === 5 && value.every(isScoreValue);
}

function encodeScoreRecord(score: FlowScore): ScoreRecord {
  return [score.flow, score.dryRisk, score.feather, score.dryTime, score.bleed];
}

export function buildDailyScores(scoredCombos: readonly ScoredCombo[]): DailyScores {
  return Object.fromEntries(
    scoredCombos.map(({ combo, score }) => [combo.id, encodeScoreRecord(score)]),
  );
}

export function decodeScoreRecord(record: ScoreRecord): FlowScore {
  const [flow, dryRisk, feather, dryTime, bleed] = record;
  return { flow, dryRisk, feather, dryTime, bleed };
}
