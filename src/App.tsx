import { type ComponentType, type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { createStore } from './actions/createStore';
import { DialogBackground } from './components/feedback/DialogBackground';
import { ErrorBoundary } from './components/feedback/ErrorBoundary';
import { ToastProvider } from './components/feedback/ToastProvider';
import {
  DateTimePickerContext,
  type DateTimePickerProps,
} from './components/inputs/DateTimePicker';
import { ThemeProvider } from './components/theme/ThemeProvider';
import { LaunchScreen } from './screens/launch/LaunchScreen';
import type { Services } from './utils/services';

interface Props {
  services: Services;
  dateTimePicker: ComponentType<DateTimePickerProps>;
}

export function App({ services, dateTimePicker }: Props): ReactNode {
  const [store] = useState(() => createStore(services));

  function reportRenderError(error: Error): void {
    services.logError('Rendering failed', error);
    services.device.hideSplashScreen();
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StoreProvider store={store}>
          <DateTimePickerContext value={dateTimePicker}>
            <ThemeProvider>
              <ErrorBoundary onError={reportRenderError}>
                <ToastProvider>
                  <DialogBackground>
                    <LaunchScreen />
                  </DialogBackground>
                </ToastProvider>
              </ErrorBoundary>
            </ThemeProvider>
          </DateTimePickerContext>
        </StoreProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
