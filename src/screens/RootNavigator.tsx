import {
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useTheme } from 'react-native-paper';

import { subscribeToAlertTaps } from '../actions/alerts/alertThunks';
import { selectIsOnboardingDone, selectIsPro } from '../actions/settings/settingsSlice';
import { useShouldReduceMotion } from '../components/theme/ReduceMotionProvider';
import { createNavigationTheme } from '../components/theme/themes';
import { AboutScreen } from './AboutScreen';
import { AttentionScreen } from './AttentionScreen';
import { CitySearchScreen } from './citySearch/CitySearchScreen';
import { ComboDetailScreen } from './comboDetail/ComboDetailScreen';
import { ComboFormScreen } from './comboForm/ComboFormScreen';
import type { RouteParams } from './common/navigation';
import { useAppDispatch, useAppSelector } from './common/storeHooks';
import { ForecastScreen } from './forecast/ForecastScreen';
import { OnboardingScreen } from './OnboardingScreen';
import { SettingsScreen } from './settings/SettingsScreen';
import { StatisticsScreen } from './statistics/StatisticsScreen';
import { TodayScreen } from './today/TodayScreen';
import { ImportPreviewScreen } from './transfer/ImportPreviewScreen';
import { ImportRowScreen } from './transfer/ImportRowScreen';
import { TransferScreen } from './transfer/TransferScreen';
import { UpgradeScreen } from './upgrade/UpgradeScreen';

const Stack = createStackNavigator<RouteParams>();

const SCREEN_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };

// `animation: 'none'` would also disable the back swipe on iOS.
const REDUCED_MOTION_OPTIONS: StackNavigationOptions = {
  ...SCREEN_OPTIONS,
  animation: 'fade',
  gestureDirection: 'horizontal',
};

/** A screen that is no longer listed closes by itself, which is how a lapse closes Pro screens. */
export function RootNavigator(): ReactNode {
  const dispatch = useAppDispatch();
  const isOnboardingDone = useAppSelector(selectIsOnboardingDone);
  const isPro = useAppSelector(selectIsPro);
  const shouldReduceMotion = useShouldReduceMotion();
  const isDark = useTheme().dark;
  const theme = useMemo(() => createNavigationTheme(isDark), [isDark]);
  const navigation = useNavigationContainerRef<RouteParams>();

  useEffect(() => {
    function openToday(): void {
      if (navigation.isReady() && navigation.canGoBack()) {
        navigation.dispatch(StackActions.popToTop());
      }
    }
    return dispatch(subscribeToAlertTaps(openToday));
  }, [dispatch, navigation]);

  return (
    <NavigationContainer ref={navigation} theme={theme}>
      <Stack.Navigator screenOptions={shouldReduceMotion ? REDUCED_MOTION_OPTIONS : SCREEN_OPTIONS}>
        {isOnboardingDone ? (
          <>
            <Stack.Screen name="Today" component={TodayScreen} />
            <Stack.Screen name="ComboForm" component={ComboFormScreen} />
            <Stack.Screen name="ComboDetail" component={ComboDetailScreen} />
            <Stack.Screen name="Attention" component={AttentionScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="Transfer" component={TransferScreen} />
            <Stack.Screen name="ImportPreview" component={ImportPreviewScreen} />
            <Stack.Screen name="ImportRow" component={ImportRowScreen} />
            <Stack.Screen name="Upgrade" component={UpgradeScreen} />
            {isPro && <Stack.Screen name="Forecast" component={ForecastScreen} />}
            {isPro && <Stack.Screen name="Statistics" component={StatisticsScreen} />}
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        <Stack.Screen
          name="CitySearch"
          component={CitySearchScreen}
          navigationKey={isOnboardingDone ? 'main' : 'onboarding'}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
