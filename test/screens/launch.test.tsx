import { screen } from '@testing-library/react-native';

import { waitIndefinitely } from '../../dev/fakes/delays';
import { buildCombo } from '../helpers/buildCombo';
import { createSeededServices } from '../helpers/createTestServices';
import {
  getControl,
  getHeading,
  listCardLabels,
  pressControls,
  relaunchApp,
  renderApp,
  renderSeededApp,
  takeConsoleErrors,
} from '../helpers/renderApp';
import { failStorage } from './storageHelpers';

describe('the splash screen', () => {
  it('stays while stored data is loading', async () => {
    const { device } = await renderSeededApp({}, ({ storage }) => {
      storage.multiGet = waitIndefinitely;
    });

    expect(device.hideSplashScreen).not.toHaveBeenCalled();
    expect(screen.queryByRole('heading')).not.toBeOnTheScreen();
  });

  it('hides without waiting for the weather or the store', async () => {
    const { device } = await renderSeededApp({}, ({ weatherSource, billing }) => {
      weatherSource.waitForResponse = waitIndefinitely;
      billing.restore = waitIndefinitely;
    });

    expect(device.hideSplashScreen).toHaveBeenCalled();
  });
});

describe('unreadable storage', () => {
  async function launchWithReadFailure() {
    const services = await createSeededServices({ combos: [buildCombo()] });
    const readFailure = failStorage(services, 'multiGet');
    await renderApp(services);
    return { services, readFailure };
  }

  it('replaces the splash screen with an explanation', async () => {
    const { services } = await launchWithReadFailure();

    expect(getHeading('Can’t read your collection')).toBeOnTheScreen();
    expect(services.device.hideSplashScreen).toHaveBeenCalled();
  });

  it('offers Retry again after a second failure', async () => {
    await launchWithReadFailure();

    await pressControls('Retry');

    expect(getControl('Retry')).toBeEnabled();
  });

  it('shows the collection when Retry succeeds', async () => {
    const { readFailure } = await launchWithReadFailure();
    readFailure.mockRestore();

    await pressControls('Retry');

    expect(getControl(/^Lamy Safari with/)).toBeOnTheScreen();
  });
});

it('asks for an update and writes nothing when the data is from a newer version', async () => {
  const services = await createSeededServices();
  services.storage.values.set('inkvane:combos', '{"schemaVersion":99,"data":[]}');
  const valuesBeforeLaunch = new Map(services.storage.values);

  await renderApp(services);

  expect(getHeading('Update Inkvane to continue')).toBeOnTheScreen();
  expect(services.storage.values).toEqual(valuesBeforeLaunch);
});

describe('the recovery dialog', () => {
  const ONE_CORRUPT_COMBO = { combos: [buildCombo(), buildCombo({ pen: 'Parker 51', ink: '' })] };

  it('says how many combos were recovered', async () => {
    await renderSeededApp(ONE_CORRUPT_COMBO);

    expect(screen.getByText(/^Inkvane recovered 1 combo /)).toBeOnTheScreen();
  });

  it('shares a copy of the corrupt record', async () => {
    const { fileTransfer } = await renderSeededApp(ONE_CORRUPT_COMBO);

    await pressControls('Save the copy');

    expect(fileTransfer.sharedFiles).toMatchObject([
      { text: expect.stringContaining('Parker 51') },
    ]);
  });

  it('does not return at the launch after Continue', async () => {
    const services = await renderSeededApp(ONE_CORRUPT_COMBO);
    await pressControls('Continue');

    await relaunchApp(services);

    expect(screen.queryByText('Some saved data was damaged')).not.toBeOnTheScreen();
    expect(listCardLabels()).toEqual([expect.stringMatching(/^Lamy Safari/)]);
  });

  it('reports a setting that was reset to its default', async () => {
    await renderSeededApp({ settings: { alertTime: '25:99' } });

    expect(screen.getByText(/^Some settings are back to their defaults/)).toBeOnTheScreen();
  });
});

describe('an unexpected error', () => {
  function launchWithEffectError() {
    return renderSeededApp({ combos: [buildCombo()] }, ({ alertScheduler }) => {
      jest.spyOn(alertScheduler, 'subscribeToAlertTaps').mockImplementationOnce(() => {
        throw new Error('Simulated effect error');
      });
    });
  }

  it('shows the error screen', async () => {
    await launchWithEffectError();

    expect(getHeading('Something went wrong')).toBeOnTheScreen();
    expect(takeConsoleErrors()).toEqual([expect.stringContaining('Simulated effect error')]);
  });

  it('is cleared by "Try again"', async () => {
    await launchWithEffectError();
    takeConsoleErrors();

    await pressControls('Try again');

    expect(getControl(/^Lamy Safari with/)).toBeOnTheScreen();
  });
});
