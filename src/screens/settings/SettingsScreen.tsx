import type { ReactNode } from 'react';

import { Screen } from '../../components/layout/Screen';
import { Disclaimer } from '../../components/score/Disclaimer';
import { NavigationHeader } from '../common/NavigationHeader';
import { AlertSettings } from './AlertSettings';
import { DataSettings } from './DataSettings';
import { IndoorSettings } from './IndoorSettings';
import { ProSettings } from './ProSettings';
import { WeatherSettings } from './WeatherSettings';

export function SettingsScreen(): ReactNode {
  return (
    <Screen header={<NavigationHeader title="Settings" />}>
      <WeatherSettings />
      <IndoorSettings />
      <AlertSettings />
      <ProSettings />
      <DataSettings />
      <Disclaimer />
    </Screen>
  );
}
