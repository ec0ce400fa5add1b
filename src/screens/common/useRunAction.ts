import { useCallback } from 'react';

import type { AsyncAppThunk } from '../../actions/storeTypes';
import { useShowToast } from '../../components/feedback/ToastProvider';
import { formatSaveError } from './formatSaveError';
import { useAppDispatch } from './storeHooks';

/** Resolves to the result of `thunk`, or to `undefined` if it failed. */
type RunAction = <T>(
  thunk: AsyncAppThunk<T>,
  failureMessage?: string,
) => Promise<{ value: T } | undefined>;

/** Returns a function that dispatches a thunk and tells the user if it fails. */
export function useRunAction(): RunAction {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  return useCallback(
    async (thunk, failureMessage) => {
      try {
        return { value: await dispatch(thunk) };
      } catch (error) {
        showToast(failureMessage ?? formatSaveError(error));
        return undefined;
      }
    },
    [dispatch, showToast],
  );
}
