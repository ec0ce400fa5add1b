import type { ComboSetup, NibSize } from '../domain/combo';
import type { RiskAxis } from '../domain/score';
import type { TemperatureUnit } from '../domain/settings';
import type { Conditions } from '../domain/weather';
import { type Cause, getMainCause } from '../scoring/getMainCause';
import { formatPaper, INK_TYPE_LABELS, WETNESS_LABELS } from './labels';
import { formatHumidity, formatTemperature } from './measurements';

/** A smaller effect disappears when the axis is rounded. */
const MIN_EFFECT_POINTS = 0.5;

const NIB_SUBJECTS: Record<NibSize, string> = {
  EF: 'An extra fine nib',
  F: 'A fine nib',
  M: 'A medium nib',
  B: 'A broad nib',
  BB: 'A double broad nib',
  Stub: 'A stub nib',
};

const AXIS_EFFECTS: Record<RiskAxis, { increase: string; decrease: string }> = {
  dryRisk: { increase: 'speeds up drying out', decrease: 'slows drying out' },
  feather: { increase: 'raises feathering', decrease: 'lowers feathering' },
  dryTime: { increase: 'lengthens drying time', decrease: 'shortens drying time' },
  bleed: { increase: 'raises bleed-through', decrease: 'lowers bleed-through' },
};

/** Returns, for example, "Humidity 82% raises feathering". */
export function formatCause(
  axis: RiskAxis,
  setup: ComboSetup,
  conditions: Conditions,
  unit: TemperatureUnit,
): string {
  const { input, points } = getMainCause(axis, setup, conditions);
  if (Math.abs(points) < MIN_EFFECT_POINTS) return 'Nothing pushes this up or down today';

  const subjects: Record<Cause['input'], string> = {
    humidity: `Humidity ${formatHumidity(conditions.rhPct)}`,
    temperature: `Air at ${formatTemperature(conditions.tempC, unit)}`,
    dewPoint: `A dew point of ${formatTemperature(conditions.dewPointC, unit)}`,
    nib: NIB_SUBJECTS[setup.nib],
    wetness: `${WETNESS_LABELS[setup.wetness]}-flowing ink`,
    inkType: `${INK_TYPE_LABELS[setup.inkType]} ink`,
    paper: formatPaper(setup),
  };
  const effects = AXIS_EFFECTS[axis];
  return `${subjects[input]} ${points > 0 ? effects.increase : effects.decrease}`;
}
