import type { Combo } from '../domain/combo';
import type { FlowScore } from '../domain/score';
import type { Conditions } from '../domain/weather';
import { computeFlowScore } from './computeFlowScore';

export interface ScoredCombo {
  combo: Combo;
  score: FlowScore;
}

function compareIsoDates(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Orders by highest score, then least recently used, then oldest. */
function compareRanks(first: ScoredCombo, second: ScoredCombo): number {
  return (
    second.score.flow - first.score.flow ||
    compareIsoDates(first.combo.lastUsedOn ?? '', second.combo.lastUsedOn ?? '') ||
    compareIsoDates(first.combo.createdAt, second.combo.createdAt)
  );
}

export function scoreCombos(combos: readonly Combo[], conditions: Conditions): ScoredCombo[] {
  return combos.map((combo) => ({ combo, score: computeFlowScore(combo, conditions) }));
}

export function rankCombos(scoredCombos: readonly ScoredCombo[]): ScoredCombo[] {
  return [...scoredCombos].sort(compareRanks);
}

/** Returns the first combo of `rankCombos` without sorting the rest. */
export function findBestCombo(scoredCombos: readonly ScoredCombo[]): ScoredCombo | undefined {
  if (scoredCombos.length === 0) return undefined;
  return scoredCombos.reduce((best, candidate) =>
    compareRanks(candidate, best) < 0 ? candidate : best,
  );
}
