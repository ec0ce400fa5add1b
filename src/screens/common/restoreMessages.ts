import type { RestoreOutcome } from '../../actions/pro/proThunks';

export const RESTORE_MESSAGES: Record<RestoreOutcome, string> = {
  entitled: 'Your Pro purchase is restored.',
  notEntitled: 'No Pro purchase was found for this store account.',
  failed: 'Couldn’t reach the store, so nothing has changed. Try again later.',
};
