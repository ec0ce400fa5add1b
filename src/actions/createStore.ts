import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';

import { createTaskQueue } from '../utils/createTaskQueue';
import type { Services } from '../utils/services';
import { startAlertListener } from './alerts/startAlertListener';
import { startHistoryListener } from './history/startHistoryListener';
import { rootReducer } from './rootReducer';
import type { AppDispatch, RootState, ThunkServices } from './storeTypes';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(services: Services): AppStore {
  const extra: ThunkServices = { ...services, enqueueStorageTask: createTaskQueue() };
  const listeners = createListenerMiddleware<RootState, AppDispatch, ThunkServices>({
    extra,
    onError: (error) => services.logError('Store listener failed', error),
  });
  startHistoryListener(listeners.startListening);
  startAlertListener(listeners.startListening);

  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // These development checks traverse every combo on every action. Immer freezes the state.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
}
