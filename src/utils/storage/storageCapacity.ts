/** More combos, with 90 days of records each, would exceed Android's 6 MB of AsyncStorage. */
export const STORED_COMBO_MAX_COUNT = 1000;

export class StorageCapacityError extends Error {
  constructor(comboCount: number) {
    super(`comboCount ${comboCount} exceeds ${STORED_COMBO_MAX_COUNT}`);
  }
}

export function assertStorageCapacity(comboCount: number): void {
  if (comboCount > STORED_COMBO_MAX_COUNT) throw new StorageCapacityError(comboCount);
}
