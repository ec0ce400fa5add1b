import type { Combo } from '../../src/utils/domain/combo';
import type { TestServices } from '../helpers/createTestServices';

export function readStoredCombos({ storage }: TestServices): Combo[] {
  return JSON.parse(storage.values.get('inkvane:combos')).data;
}

/** Makes `method` reject until the test calls `mockRestore` on the result. */
export function failStorage(
  { storage }: TestServices,
  method: 'multiGet' | 'setItem' | 'multiRemove',
) {
  return jest.spyOn(storage, method).mockRejectedValue(new Error(`Simulated ${method} failure`));
}
