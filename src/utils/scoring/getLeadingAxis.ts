import { RISK_AXES, type RiskAxis } from '../domain/score';
import { findMaxBy } from '../math';

export function getLeadingAxis(risks: Record<RiskAxis, number>): RiskAxis {
  return findMaxBy(RISK_AXES, (axis) => risks[axis]);
}
