import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { NativeDateTimePicker } from './src/components/inputs/NativeDateTimePicker';
import { createDeviceServices } from './src/utils/adapters/createDeviceServices';

// The app hides the splash screen once its first screen has rendered.
void preventAutoHideAsync();

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services, dateTimePicker: NativeDateTimePicker }));
