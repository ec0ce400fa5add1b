import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { TaskQueue } from '../utils/createTaskQueue';
import type { Services } from '../utils/services';
import type { rootReducer } from './rootReducer';

export interface ThunkServices extends Services {
  /**
   * Serializes all access to `storage`. A task that changes the user's data reads the state when it
   * starts, writes, and then dispatches. Weather and `isPro` are dispatched before their write,
   * because they can be fetched again. A task that awaits another queued task deadlocks.
   */
  enqueueStorageTask: TaskQueue;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkServices, UnknownAction>;
export type AsyncAppThunk<Result = void> = AppThunk<Promise<Result>>;
export type StartAppListening = TypedStartListening<RootState, AppDispatch, ThunkServices>;
