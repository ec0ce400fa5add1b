import { openAppSettings } from '../../actions/device/deviceThunks';
import type { ButtonAction } from '../../components/base/Button';
import { useRunAction } from './useRunAction';

export const OPEN_SETTINGS_FAILURE_MESSAGE = 'Couldn’t open your phone’s settings.';

export function useOpenSettingsAction(): ButtonAction {
  const runAction = useRunAction();
  return {
    label: 'Open settings',
    onPress: () => runAction(openAppSettings(), OPEN_SETTINGS_FAILURE_MESSAGE),
  };
}
