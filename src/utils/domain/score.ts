export const RISK_AXES = ['dryRisk', 'feather', 'dryTime', 'bleed'] as const;

export type RiskAxis = (typeof RISK_AXES)[number];

/** Integers from 0 to 100. A higher `flow` is better; a higher axis is worse. */
export interface FlowScore extends Record<RiskAxis, number> {
  flow: number;
}
