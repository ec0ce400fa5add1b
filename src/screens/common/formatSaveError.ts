import { StorageCapacityError, STORED_COMBO_MAX_COUNT } from '../../utils/storage/storageCapacity';

export function formatSaveError(error: unknown): string {
  return error instanceof StorageCapacityError
    ? `Inkvane holds up to ${STORED_COMBO_MAX_COUNT} combos. Delete some to make room.`
    : 'Couldn’t save. Check that your phone has free space, then try again.';
}
