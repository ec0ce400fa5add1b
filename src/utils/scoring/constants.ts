import type { InkType, NibSize, PaperGrade, Wetness } from '../domain/combo';
import type { RiskAxis } from '../domain/score';

/** The inputs of the axis formulas. Each is normalized to the range 0 to 1. */
export type Factor = 'humidity' | 'temperature' | 'nib' | 'wetness' | 'paper';

export interface AxisTerm {
  factor: Factor;
  weight: number;
  /** The term is `weight × (1 − factor)` instead of `weight × factor`. */
  isInverted: boolean;
}

export const NIB_FACTORS: Record<NibSize, number> = {
  EF: 0.2,
  F: 0.35,
  M: 0.5,
  B: 0.7,
  BB: 0.85,
  Stub: 0.75,
};
export const WETNESS_FACTORS: Record<Wetness, number> = { dry: 0.2, medium: 0.5, wet: 0.8 };
export const PAPER_FACTORS: Record<PaperGrade, number> = { thin: 0.2, standard: 0.5, heavy: 0.8 };

export const BRAND_PAPER_WEIGHTS = { coating: 0.4, gsm: 0.4, absorbency: 0.2 };
export const BRAND_PAPER_MAXIMUMS = { coating: 2, gsm: 120, absorbency: 2 };

export const TEMPERATURE_FLOOR_C = 5;
export const TEMPERATURE_SPAN_C = 30;

export const AXIS_TERMS: Record<RiskAxis, AxisTerm[]> = {
  dryRisk: [
    { factor: 'humidity', weight: 0.45, isInverted: true },
    { factor: 'temperature', weight: 0.25, isInverted: false },
    { factor: 'nib', weight: 0.2, isInverted: true },
    { factor: 'wetness', weight: 0.1, isInverted: true },
  ],
  feather: [
    { factor: 'humidity', weight: 0.4, isInverted: false },
    { factor: 'wetness', weight: 0.3, isInverted: false },
    { factor: 'nib', weight: 0.15, isInverted: false },
    { factor: 'paper', weight: 0.15, isInverted: true },
  ],
  dryTime: [
    { factor: 'humidity', weight: 0.4, isInverted: false },
    { factor: 'temperature', weight: 0.2, isInverted: true },
    { factor: 'wetness', weight: 0.25, isInverted: false },
    { factor: 'paper', weight: 0.15, isInverted: false },
  ],
  bleed: [
    { factor: 'wetness', weight: 0.35, isInverted: false },
    { factor: 'nib', weight: 0.25, isInverted: false },
    { factor: 'paper', weight: 0.3, isInverted: true },
    { factor: 'humidity', weight: 0.1, isInverted: false },
  ],
};

/** Points added to an axis for an ink type. */
export const INK_TYPE_POINTS: Record<InkType, Partial<Record<RiskAxis, number>>> = {
  dye: {},
  pigment: { dryRisk: 10 },
  shimmer: { dryRisk: 5 },
  ironGall: { feather: 10 },
};

/** Points added to dryTime when the dew point is more than the spread below the temperature. */
export const DEW_POINT_POINTS = -10;
export const DEW_POINT_SPREAD_C = 15;

export const FLOW_WEIGHTS: Record<RiskAxis, number> = {
  dryRisk: 0.3,
  feather: 0.3,
  dryTime: 0.2,
  bleed: 0.2,
};

export const FLOWS_WELL_MIN_SCORE = 80;
export const OKAY_MIN_SCORE = 60;

export const HIGH_RISK_THRESHOLD = 60;
export const MILD_RISK_THRESHOLD = 40;
