import { selectSettings } from '../settings/settingsSlice';
import type { RootState } from '../storeTypes';
import { selectIsAlertPermissionDenied } from './alertsSlice';

export function selectIsAlertActive(state: RootState): boolean {
  const { alertOn, isPro } = selectSettings(state);
  return alertOn && isPro && !selectIsAlertPermissionDenied(state);
}
