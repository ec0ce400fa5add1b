import type { ComboSetup } from '../domain/combo';
import type { RiskAxis } from '../domain/score';
import type { Conditions } from '../domain/weather';
import { findMaxBy } from '../math';
import { AXIS_FORMULAS, type Factor, FACTOR_NAMES } from './constants';
import { computeFactors, getDewPointPoints, getInkTypePoints } from './factors';

export interface Cause {
  input: Factor | 'inkType' | 'dewPoint';
  /** Signed distance by which `input` moves the axis from its midpoint of 50. */
  points: number;
}

const FACTOR_MIDPOINT = 0.5;

/** Returns the input that moves `axis` furthest from its midpoint. */
export function getMainCause(axis: RiskAxis, setup: ComboSetup, conditions: Conditions): Cause {
  const factors = computeFactors(setup, conditions);
  const computePoints = AXIS_FORMULAS[axis];
  const causes: [Cause, ...Cause[]] = [
    { input: 'inkType', points: getInkTypePoints(axis, setup) },
    { input: 'dewPoint', points: getDewPointPoints(axis, conditions) },
    ...FACTOR_NAMES.map((input) => ({
      input,
      points: computePoints(factors) - computePoints({ ...factors, [input]: FACTOR_MIDPOINT }),
    })),
  ];
  return findMaxBy(causes, (cause) => Math.abs(cause.points));
}
