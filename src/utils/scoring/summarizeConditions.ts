import type { Conditions } from '../domain/weather';
import { roundHalfUp } from '../math';

export type HumidityLevel = 'dry' | 'mild' | 'damp';
export type WeatherType = HumidityLevel | 'cold';
type TemperatureLevel = 'cold' | 'mild' | 'warm';

export interface ConditionsSummary {
  weatherType: WeatherType;
  headline: string;
}

const DRY_MAX_RH_PCT = 40;
const DAMP_MIN_RH_PCT = 70;
const COLD_MAX_TEMP_C = 8;
const WARM_MIN_TEMP_C = 25;

const HEADLINES: Record<TemperatureLevel, Record<HumidityLevel, string>> = {
  cold: {
    dry: 'Cold, dry air. Lines stay crisp, but open nibs dry out.',
    mild: 'Cold air. Ink is slow to set, so give it a moment.',
    damp: 'Cold, damp air. Ink stays wet, so mind the smudges.',
  },
  mild: {
    dry: 'Dry air. Ink sets quickly, and so does an open nib.',
    mild: 'Mild air. Your pens should write much as usual.',
    damp: 'Damp air. Ink spreads more and takes longer to dry.',
  },
  warm: {
    dry: 'Warm, dry air. Nibs dry out fast, so keep the cap close.',
    mild: 'Warm air. Ink dries sooner, on the page and on the nib.',
    damp: 'Warm, humid air. Lines may feather, so pick good paper.',
  },
};

export function getHumidityLevel(rhPct: number): HumidityLevel {
  const displayedRhPct = roundHalfUp(rhPct);
  if (displayedRhPct <= DRY_MAX_RH_PCT) return 'dry';
  return displayedRhPct >= DAMP_MIN_RH_PCT ? 'damp' : 'mild';
}

function getTemperatureLevel(tempC: number): TemperatureLevel {
  if (tempC <= COLD_MAX_TEMP_C) return 'cold';
  return tempC >= WARM_MIN_TEMP_C ? 'warm' : 'mild';
}

export function summarizeConditions(conditions: Conditions): ConditionsSummary {
  const humidityLevel = getHumidityLevel(conditions.rhPct);
  const temperatureLevel = getTemperatureLevel(conditions.tempC);
  return {
    weatherType: temperatureLevel === 'cold' ? 'cold' : humidityLevel,
    headline: HEADLINES[temperatureLevel][humidityLevel],
  };
}
