import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, Linking } from 'react-native';

import type { Device, DeviceLocale, Unsubscribe } from '../services';
import { logError } from './logError';

function isMonthFirst(languageTag: string): boolean {
  const november22 = new Date(2000, 10, 22);
  const text = november22.toLocaleDateString(languageTag, { month: 'numeric', day: 'numeric' });
  return text.indexOf('11') < text.indexOf('22');
}

function getLocale(): DeviceLocale {
  const [{ temperatureUnit, languageTag }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return {
    temperatureUnit: temperatureUnit === 'fahrenheit' ? 'F' : 'C',
    isMonthFirst: isMonthFirst(languageTag),
    has24HourClock: uses24hourClock ?? true,
  };
}

/** Ignores a return from `inactive`, the iOS state during a permission prompt. */
function subscribeToForeground(listener: () => void): Unsubscribe {
  let isInBackground = AppState.currentState === 'background';
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') {
      isInBackground = true;
    } else if (state === 'active' && isInBackground) {
      isInBackground = false;
      listener();
    }
  });
  return () => subscription.remove();
}

export function createExpoDevice(): Device {
  return {
    getLocale,
    subscribeToForeground,
    openUrl: (url) => Linking.openURL(url),
    openAppSettings: () => Linking.openSettings(),
    playConfirmationHaptic() {
      impactAsync(ImpactFeedbackStyle.Light).catch((error) =>
        logError('Haptic feedback failed', error),
      );
    },
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
