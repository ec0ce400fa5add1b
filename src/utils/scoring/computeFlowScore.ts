import type { ComboSetup } from '../domain/combo';
import type { FlowScore, RiskAxis } from '../domain/score';
import type { Conditions } from '../domain/weather';
import { clampValue, roundHalfUp } from '../math';
import { AXIS_FORMULAS, FLOW_WEIGHTS } from './constants';
import { computeFactors, getDewPointPoints, getInkTypePoints } from './factors';

/** Scores a setup. `flow` is computed from the clamped axes before they are rounded. */
export function computeFlowScore(setup: ComboSetup, conditions: Conditions): FlowScore {
  const factors = computeFactors(setup, conditions);

  function computeRisk(axis: RiskAxis): number {
    const adjustment = getInkTypePoints(axis, setup) + getDewPointPoints(axis, conditions);
    return clampValue(AXIS_FORMULAS[axis](factors) + adjustment, 0, 100);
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
