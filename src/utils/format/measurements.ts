import type { TemperatureUnit } from '../domain/settings';
import { roundHalfUp } from '../math';

/** Returns `tempC` in whole degrees of `unit`. */
export function convertFromCelsius(tempC: number, unit: TemperatureUnit): number {
  return roundHalfUp(unit === 'F' ? (tempC * 9) / 5 + 32 : tempC);
}

export function convertToCelsius(degrees: number, unit: TemperatureUnit): number {
  return unit === 'F' ? ((degrees - 32) * 5) / 9 : degrees;
}

/** Returns, for example, "−4°". */
export function formatDegrees(tempC: number, unit: TemperatureUnit): string {
  return `${convertFromCelsius(tempC, unit)}°`.replace('-', '−');
}

/** Returns, for example, "−4°C". */
export function formatTemperature(tempC: number, unit: TemperatureUnit): string {
  return `${formatDegrees(tempC, unit)}${unit}`;
}

export function formatHumidity(rhPct: number): string {
  return `${roundHalfUp(rhPct)}%`;
}
