import type { Seed } from '../../dev/seedServices';
import { buildCombo } from '../helpers/buildCombo';
import { pressControls, renderSeededApp } from '../helpers/renderApp';

/** Opens Detail for the Lamy Safari, which is the only combo unless `seed` has `combos`. */
export async function openComboDetail(seed?: Seed) {
  const services = await renderSeededApp({ combos: [buildCombo()], ...seed });
  await pressControls(/Lamy Safari( with|,) /);
  return services;
}
