import type { ComboSetup } from '../domain/combo';
import type { RiskAxis } from '../domain/score';
import type { Conditions } from '../domain/weather';
import { clampValue, FLOAT_TOLERANCE } from '../math';
import {
  DEW_POINT_POINTS,
  DEW_POINT_SPREAD_C,
  type Factors,
  INK_TYPE_POINTS,
  NIB_FACTORS,
  TEMPERATURE_FLOOR_C,
  TEMPERATURE_SPAN_C,
  WETNESS_FACTORS,
} from './constants';
import { getPaperResistance } from './paperResistance';

export function computeFactors(setup: ComboSetup, conditions: Conditions): Factors {
  return {
    humidity: conditions.rhPct / 100,
    temperature: clampValue((conditions.tempC - TEMPERATURE_FLOOR_C) / TEMPERATURE_SPAN_C, 0, 1),
    nib: NIB_FACTORS[setup.nib],
    wetness: WETNESS_FACTORS[setup.wetness],
    paper: getPaperResistance(setup),
  };
}

export function getInkTypePoints(axis: RiskAxis, setup: ComboSetup): number {
  return INK_TYPE_POINTS[setup.inkType][axis] ?? 0;
}

export function getDewPointPoints(axis: RiskAxis, conditions: Conditions): number {
  const spreadC = conditions.tempC - conditions.dewPointC;
  const isApplicable = axis === 'dryTime' && spreadC > DEW_POINT_SPREAD_C + FLOAT_TOLERANCE;
  return isApplicable ? DEW_POINT_POINTS : 0;
}
