import { setImmediate } from 'node:timers/promises';

import { createStore } from '../../src/actions/createStore';
import { launchApp } from '../../src/actions/launch/launchThunks';
import type { Services } from '../../src/utils/services';

/** The fake services use no timers, so one macrotask completes all listeners and queued writes. */
export function flushPromises() {
  return setImmediate();
}

/** Launches the app without its screens. */
export async function launchStore(services: Services) {
  const store = createStore(services);
  await store.dispatch(launchApp());
  await flushPromises();
  return store;
}
