import type { ComboSetup } from '../domain/combo';
import type { FlowScore, RiskAxis } from '../domain/score';
import type { Conditions } from '../domain/weather';
import { clampValue, roundHalfUp } from '../math';
import { AXIS_TERMS, FLOW_WEIGHTS } from './constants';
import { computeFactors, computeTermPoints, getDewPointPoints, getInkTypePoints } from './factors';

/** Scores a setup. `flow` is computed from the clamped axes before they are rounded. */
export function computeFlowScore(setup: ComboSetup, conditions: Conditions): FlowScore {
  const factors = computeFactors(setup, conditions);

  function computeRisk(axis: RiskAxis): number {
    let points = getInkTypePoints(axis, setup) + getDewPointPoints(axis, conditions);
    for (const term of AXIS_TERMS[axis]) {
      points += computeTermPoints(term, factors[term.factor]);
    }
    return clampValue(points, 0, 100);
  }

  const dryRisk = computeRisk('dryRisk');
  const feather = computeRisk('feather');
  const dryTime = computeRisk('dryTime');
  const bleed = computeRisk('bleed');
  const weightedRisk =
    FLOW_WEIGHTS.dryRisk * dryRisk +
    FLOW_WEIGHTS.feather * feather +
    FLOW_WEIGHTS.dryTime * dryTime +
    FLOW_WEIGHTS.bleed * bleed;

  return {
    flow: roundHalfUp(100 - weightedRisk),
    dryRisk: roundHalfUp(dryRisk),
    feather: roundHalfUp(feather),
    dryTime: roundHalfUp(dryTime),
    bleed: roundHalfUp(bleed),
  };
}
