import { type ReactNode, useEffect } from 'react';

import { hideSplashScreen } from '../../actions/device/deviceThunks';
import { type LaunchFailure, selectLaunchState } from '../../actions/launch/launchSlice';
import { launchApp, subscribeToDeviceEvents } from '../../actions/launch/launchThunks';
import { Button } from '../../components/base/Button';
import type { IconName } from '../../components/base/Icon';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { useAppDispatch, useAppSelector } from '../common/storeHooks';
import { useExclusiveTask } from '../common/useExclusiveTask';
import { RootNavigator } from '../RootNavigator';
import { RecoveryDialog } from './RecoveryDialog';

const FAILURE_CONTENT: Record<LaunchFailure, { icon: IconName; title: string; message: string }> = {
  unreadable: {
    icon: 'database-alert-outline',
    title: 'Can’t read your collection',
    message:
      'Your phone’s storage didn’t respond. Nothing has been changed. If Retry doesn’t help, restart your phone.',
  },
  newerVersion: {
    icon: 'update',
    title: 'Update Inkvane to continue',
    message:
      'Your collection was saved by a newer version of Inkvane. It’s safe, and will open once you update.',
  },
};

/** Loads stored data behind the splash screen, then shows the app or the reason that it cannot. */
export function LaunchScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => selectLaunchState(state).status);
  const [isRetrying, runExclusively] = useExclusiveTask();

  useEffect(() => {
    void dispatch(launchApp());
    return dispatch(subscribeToDeviceEvents());
  }, [dispatch]);

  useEffect(() => {
    if (status !== 'loading') dispatch(hideSplashScreen());
  }, [dispatch, status]);

  if (status === 'loading') return null;
  if (status === 'ready') {
    return (
      <>
        <RootNavigator />
        <RecoveryDialog />
      </>
    );
  }
  return (
    <Screen
      footer={
        <Button
          label="Retry"
          isBusy={isRetrying}
          onPress={() => runExclusively(() => dispatch(launchApp()))}
        />
      }
    >
      <EmptyState {...FAILURE_CONTENT[status]} />
    </Screen>
  );
}
