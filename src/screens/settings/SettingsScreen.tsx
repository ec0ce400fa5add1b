import type { ReactNode } from 'react';

import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Disclaimer } from '../../components/score/Disclaimer';
import type { ScreenProps } from '../common/navigation';
import { AlertSettings } from './AlertSettings';
import { DataSettings } from './DataSettings';
import { IndoorSettings } from './IndoorSettings';
import { ProSettings } from './ProSettings';
import { WeatherSettings } from './WeatherSettings';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Settings" onBack={navigation.goBack} />}>
      <WeatherSettings />
      <IndoorSettings />
      <AlertSettings />
      <ProSettings />
      <DataSettings />
      <Disclaimer />
    </Screen>
  );
}
