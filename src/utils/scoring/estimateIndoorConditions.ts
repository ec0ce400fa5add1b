import type { Preferences } from '../domain/settings';
import type { Conditions } from '../domain/weather';

const MAGNUS_COEFFICIENT = 17.625;
const MAGNUS_OFFSET_C = 243.04;

/** The app's own assumption about how far air conditioning dehumidifies a room. */
export const AIR_CONDITIONED_MAX_RH_PCT = 60;

/** Returns the natural logarithm of the saturation vapor pressure, relative to that at 0 °C. */
function computeMagnusExponent(tempC: number): number {
  return (MAGNUS_COEFFICIENT * tempC) / (MAGNUS_OFFSET_C + tempC);
}

function computeRelativeHumidity(tempC: number, dewPointC: number): number {
  const ratio = Math.exp(computeMagnusExponent(dewPointC) - computeMagnusExponent(tempC));
  return 100 * Math.min(1, ratio);
}

export function computeDewPoint(tempC: number, rhPct: number): number {
  const exponent = Math.log(rhPct / 100) + computeMagnusExponent(tempC);
  return (MAGNUS_OFFSET_C * exponent) / (MAGNUS_COEFFICIENT - exponent);
}

/** Estimates the air in a room that is ventilated with `outdoor` air, then heated or cooled. */
export function estimateIndoorConditions(
  outdoor: Conditions,
  { roomTempC, hasAirConditioning }: Pick<Preferences, 'roomTempC' | 'hasAirConditioning'>,
): Conditions {
  const isCooled = hasAirConditioning && outdoor.tempC > roomTempC;
  const tempC = isCooled ? roomTempC : Math.max(roomTempC, outdoor.tempC);
  const rhPct = computeRelativeHumidity(tempC, outdoor.dewPointC);

  if (isCooled && rhPct > AIR_CONDITIONED_MAX_RH_PCT) {
    return {
      tempC,
      rhPct: AIR_CONDITIONED_MAX_RH_PCT,
      dewPointC: computeDewPoint(tempC, AIR_CONDITIONED_MAX_RH_PCT),
    };
  }
  return { tempC, rhPct, dewPointC: outdoor.dewPointC };
}
