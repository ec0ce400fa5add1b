import type { Paper } from './combo';

export const FREE_COMBO_LIMIT = 3;

export type ProFeature =
  | 'unlimitedCombos'
  | 'ranking'
  | 'breakdown'
  | 'forecast'
  | 'brandPapers'
  | 'morningAlert'
  | 'statistics';

export class ProRequiredError extends Error {
  readonly feature: ProFeature;

  constructor(feature: ProFeature) {
    super(`Feature ${feature} requires isPro`);
    this.feature = feature;
  }
}

export function assertPro(isPro: boolean, feature: ProFeature): void {
  if (!isPro) throw new ProRequiredError(feature);
}

/** Returns how many combos can still be added. Combos that are put away count too. */
export function countAvailableSlots(comboCount: number, isPro: boolean): number {
  return isPro ? Infinity : Math.max(0, FREE_COMBO_LIMIT - comboCount);
}

/** Without Pro, a new combo gets the grade closest to its brand paper instead of the brand. */
export function removeLockedPaperBrand<T extends Paper>(fields: T, isPro: boolean): T {
  return isPro ? fields : { ...fields, paperBrandId: undefined };
}
