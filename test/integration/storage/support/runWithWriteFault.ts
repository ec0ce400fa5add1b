import { waitIndefinitely } from '../../../../dev/fakes/delays';
import type { KeyValueStorage } from '../../../../src/utils/services';
import { createDeferred } from '../../../helpers/createDeferred';
import { flushPromises } from '../../../helpers/launchStore';

export interface WriteFault {
  /** A failure rejects one write. After an interruption, no write happens or settles. */
  kind: 'failure' | 'interruption';
  /** Zero-based. Each key of a `multiRemove` counts as one write. */
  writeIndex: number;
}

export interface OperationResult {
  status: 'confirmed' | 'rejected' | 'interrupted';
  /** The key of the write at `writeIndex`. Absent if there were fewer writes. */
  faultedKey?: string;
}

/**
 * Runs `operation` and the listeners that it triggers with `fault` injected into `storage`. An
 * operation is `confirmed` if it resolves, even when a listener's write is interrupted afterwards.
 * A store whose write was interrupted stays blocked, so the caller must launch a new one.
 */
export async function runWithWriteFault(
  storage: KeyValueStorage,
  fault: WriteFault | undefined,
  operation: () => Promise<unknown>,
): Promise<OperationResult> {
  const { setItem, multiRemove } = storage;
  const interruption = createDeferred<'interrupted'>();
  let writeCount = 0;
  let faultedKey: string | undefined;

  async function applyFault(key: string) {
    if (writeCount++ === fault?.writeIndex) {
      faultedKey = key;
      if (fault.kind === 'failure') throw new Error(`Injected write failure for key ${key}`);
      interruption.resolve('interrupted');
    }
    if (faultedKey && fault?.kind === 'interruption') await waitIndefinitely();
  }

  storage.setItem = async (key, value) => {
    await applyFault(key);
    await setItem(key, value);
  };
  storage.multiRemove = async (keys) => {
    for (const key of keys) {
      await applyFault(key);
      await multiRemove([key]);
    }
  };

  const settlement = operation().then(
    () => 'confirmed' as const,
    () => 'rejected' as const,
  );
  await flushPromises();
  const status = await Promise.race([settlement, interruption.promise]);
  Object.assign(storage, { setItem, multiRemove });
  return { status, faultedKey };
}
