/**
 * Type guards for stored records that are read by the hundreds, where a yup schema per record
 * would dominate the launch time.
 */
export type Guard = (value: unknown) => boolean;

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function isIntegerInRange(value: unknown, min: number, max: number): value is number {
  return typeof value === 'number' && Number.isInteger(value) && value >= min && value <= max;
}

export function createEnumGuard(allowedValues: readonly unknown[]): Guard {
  return (value) => allowedValues.includes(value);
}

export function createOptionalGuard(guard: Guard): Guard {
  return (value) => value === undefined || guard(value);
}

export function createObjectGuard<T>(
  fieldGuards: Record<keyof T, Guard>,
): (value: unknown) => value is T {
  const fields = Object.entries<Guard>(fieldGuards).map(([name, guard]) => ({ name, guard }));
  return (value): value is T =>
    isObject(value) && fields.every(({ name, guard }) => guard(value[name]));
}
