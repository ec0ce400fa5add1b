/** Larger than the accumulated floating-point error, smaller than any real difference in input. */
export const FLOAT_TOLERANCE = 1e-9;

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Rounds half up, also when floating-point error has turned 59.5 into 59.49999999999999. */
export function roundHalfUp(value: number): number {
  return Math.floor(value + 0.5 + FLOAT_TOLERANCE);
}

/** Returns the position of `value` between `min` (0) and `max` (1), or 0.5 when they are equal. */
export function getRangeFraction(value: number, min: number, max: number): number {
  return min === max ? 0.5 : clampValue((value - min) / (max - min), 0, 1);
}

/** Returns the first item with the highest `getValue(item)`. */
export function findMaxBy<T>(items: readonly [T, ...T[]], getValue: (item: T) => number): T;
export function findMaxBy<T>(items: readonly T[], getValue: (item: T) => number): T | undefined;
export function findMaxBy<T>(items: readonly T[], getValue: (item: T) => number): T | undefined {
  const values = items.map(getValue);
  return items[values.indexOf(Math.max(...values))];
}
