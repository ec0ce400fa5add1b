import { useState } from 'react';

import { chooseDeviceLocation } from '../../actions/location/locationThunks';
import type { LocationAccess } from '../../utils/services';
import { useExclusiveTask } from './useExclusiveTask';
import { useRunAction } from './useRunAction';

export type LocationRefusal = Exclude<LocationAccess, 'granted'>;

interface DeviceLocationRequest {
  isLocating: boolean;
  refusal?: LocationRefusal;
  requestLocation: () => void;
}

export function useDeviceLocationRequest(onGranted?: () => void): DeviceLocationRequest {
  const runAction = useRunAction();
  const [isLocating, runExclusively] = useExclusiveTask();
  const [refusal, setRefusal] = useState<LocationRefusal>();

  async function switchToDeviceLocation(): Promise<void> {
    const result = await runAction(chooseDeviceLocation());
    if (!result) return;
    if (result.value === 'granted') onGranted?.();
    else setRefusal(result.value);
  }

  return { isLocating, refusal, requestLocation: () => runExclusively(switchToDeviceLocation) };
}
