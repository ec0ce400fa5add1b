import type { InkType, NibSize, PaperGrade, Wetness } from '../domain/combo';
import type { RiskAxis } from '../domain/score';

/** The inputs of the axis formulas. Each is normalized to the range 0 to 1. */
export const FACTOR_NAMES = ['humidity', 'temperature', 'wetness', 'nib', 'paper'] as const;

export type Factor = (typeof FACTOR_NAMES)[number];
export type Factors = Record<Factor, number>;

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

export const AXIS_FORMULAS: Record<RiskAxis, (factors: Factors) => number> = {
  dryRisk: ({ humidity, temperature, nib, wetness }) =>
    100 * (0.45 * (1 - humidity) + 0.25 * temperature + 0.2 * (1 - nib) + 0.1 * (1 - wetness)),
  feather: ({ humidity, wetness, nib, paper }) =>
    100 * (0.4 * humidity + 0.3 * wetness + 0.15 * nib + 0.15 * (1 - paper)),
  dryTime: ({ humidity, temperature, wetness, paper }) =>
    100 * (0.4 * humidity + 0.2 * (1 - temperature) + 0.25 * wetness + 0.15 * paper),
  bleed: ({ wetness, nib, paper, humidity }) =>
    100 * (0.35 * wetness + 0.25 * nib + 0.3 * (1 - paper) + 0.1 * humidity),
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
