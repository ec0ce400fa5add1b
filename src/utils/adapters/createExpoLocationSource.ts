import * as Location from 'expo-location';

import type { LocationAccess, LocationSource } from '../services';

const POSITION_TIMEOUT_MS = 5_000;

async function resolveAccess(permission: Location.PermissionResponse): Promise<LocationAccess> {
  // Checked first because iOS reports a permanent denial while location services are off.
  if (!(await Location.hasServicesEnabledAsync())) {
    return 'servicesOff';
  }
  if (permission.granted) {
    return 'granted';
  }
  return permission.canAskAgain ? 'denied' : 'blocked';
}

/** Resolves to `null` on an error or a timeout. The native call has no timeout of its own. */
function getCurrentPosition(): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Low,
      // By default, Android shows a dialog on every call while network location is off.
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export function createExpoLocationSource(): LocationSource {
  return {
    getAccess: () => Location.getForegroundPermissionsAsync().then(resolveAccess),
    requestAccess: () => Location.requestForegroundPermissionsAsync().then(resolveAccess),
    async getPosition() {
      const position = (await getCurrentPosition()) ?? (await Location.getLastKnownPositionAsync());
      return position
        ? { lat: position.coords.latitude, lon: position.coords.longitude }
        : undefined;
    },
  };
}
