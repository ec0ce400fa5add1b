import { type ReactNode, useEffect, useState } from 'react';
import { DevSettings, Linking, Platform } from 'react-native';

import { App } from '../src/App';
import { NativeDateTimePicker } from '../src/components/inputs/NativeDateTimePicker';
import type { Services } from '../src/utils/services';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createDevServices } from './createDevServices';
import { SCENARIOS } from './scenarios';

const IS_BROWSER = Platform.OS === 'web';

function getScenarioName(url: string | null): string | undefined {
  return (url && new URL(url).searchParams.get('scenario')) || undefined;
}

export function DevApp(): ReactNode {
  const [launch, setLaunch] = useState<{ id: number; services: Services }>();

  useEffect(() => {
    async function launchScenario(name?: string): Promise<void> {
      setLaunch({ id: Date.now(), services: await createDevServices(name) });
    }

    void Linking.getInitialURL().then(getScenarioName).then(launchScenario);
    if (IS_BROWSER) return undefined;
    DevSettings.addMenuItem('No scenario (your own data)', () => launchScenario());
    for (const name of Object.keys(SCENARIOS)) {
      DevSettings.addMenuItem(`Scenario: ${name}`, () => launchScenario(name));
    }
    const subscription = Linking.addEventListener('url', ({ url }) =>
      launchScenario(getScenarioName(url)),
    );
    return () => subscription.remove();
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
