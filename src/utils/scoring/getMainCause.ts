import type { ComboSetup } from '../domain/combo';
import type { RiskAxis } from '../domain/score';
import type { Conditions } from '../domain/weather';
import { findMaxBy } from '../math';
import { AXIS_TERMS, type Factor } from './constants';
import { computeFactors, computeTermPoints, getDewPointPoints, getInkTypePoints } from './factors';

export interface Cause {
  input: Factor | 'inkType' | 'dewPoint';
  /** Signed distance by which `input` moves the axis from its midpoint of 50. */
  points: number;
}

const FACTOR_MIDPOINT = 0.5;

/** Returns the input that moves `axis` furthest from its midpoint. */
export function getMainCause(axis: RiskAxis, setup: ComboSetup, conditions: Conditions): Cause {
  const factors = computeFactors(setup, conditions);
  const causes: [Cause, ...Cause[]] = [
    { input: 'inkType', points: getInkTypePoints(axis, setup) },
    { input: 'dewPoint', points: getDewPointPoints(axis, conditions) },
    ...AXIS_TERMS[axis].map((term) => ({
      input: term.factor,
      points:
        computeTermPoints(term, factors[term.factor]) - computeTermPoints(term, FACTOR_MIDPOINT),
    })),
  ];
  return findMaxBy(causes, (cause) => Math.abs(cause.points));
}
