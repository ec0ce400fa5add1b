import { type ReactNode, useEffect, useState } from 'react';
import { DevSettings, Linking, Platform } from 'react-native';

import { App } from '../src/App';
import { NativeDateTimePicker } from '../src/components/inputs/NativeDateTimePicker';
import type { Services } from '../src/utils/services';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createDevServices } from './createDevServices';
import { SCENARIOS } from './scenarios';

const IS_BROWSER = Platform.OS === 'web';

async function getLaunchScenarioName(): Promise<string | undefined> {
  const url = await Linking.getInitialURL();
  return (url && new URL(url).searchParams.get('scenario')) || undefined;
}

export function DevApp(): ReactNode {
  const [launch, setLaunch] = useState<{ id: number; services: Services }>();

  useEffect(() => {
    async function launchScenario(name?: string): Promise<void> {
      setLaunch({ id: Date.now(), services: await createDevServices(name) });
    }

    void getLaunchScenarioName().then(launchScenario);
    if (IS_BROWSER) return;
    DevSettings.addMenuItem('No scenario (your own data)', () => launchScenario());
    for (const name of Object.keys(SCENARIOS)) {
      DevSettings.addMenuItem(`Scenario: ${name}`, () => launchScenario(name));
    }
  }, []);

  if (!launch) return null;
  return (
    <App
      key={launch.id}
      services={launch.services}
      dateTimePicker={IS_BROWSER ? BrowserDateTimePicker : NativeDateTimePicker}
    />
  );
}
