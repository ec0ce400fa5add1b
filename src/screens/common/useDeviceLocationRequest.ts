import { useState } from 'react';

import { chooseDeviceLocation } from '../../actions/location/locationThunks';
import { useShowToast } from '../../components/feedback/ToastProvider';
import type { LocationAccess } from '../../utils/services';
import { formatSaveError } from './formatSaveError';
import { useAppDispatch } from './storeHooks';
import { useExclusiveTask } from './useExclusiveTask';

export type LocationRefusal = Exclude<LocationAccess, 'granted'>;

interface DeviceLocationRequest {
  isLocating: boolean;
  refusal?: LocationRefusal;
  requestLocation: () => void;
}

export function useDeviceLocationRequest(onGranted?: () => void): DeviceLocationRequest {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [isLocating, runExclusively] = useExclusiveTask();
  const [refusal, setRefusal] = useState<LocationRefusal>();

  async function switchToDeviceLocation(): Promise<void> {
    try {
      const access = await dispatch(chooseDeviceLocation());
      if (access === 'granted') onGranted?.();
      else setRefusal(access);
    } catch (error) {
      showToast(formatSaveError(error));
    }
  }

  return { isLocating, refusal, requestLocation: () => runExclusively(switchToDeviceLocation) };
}
