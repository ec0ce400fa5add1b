import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import type { Seed } from '../../dev/seedServices';
import { buildCombo } from '../helpers/buildCombo';
import type { TestServices } from '../helpers/createTestServices';
import {
  doubleTapControl,
  fillField,
  getAlert,
  getControl,
  getHeading,
  listCardLabels,
  pressControls,
  renderSeededApp,
  runInteraction,
  selectOption,
} from '../helpers/renderApp';
import { failStorage, readStoredCombos } from './storageHelpers';

let services: TestServices;

async function openNewForm(seed?: Seed) {
  services = await renderSeededApp(seed);
  await pressControls('Add your first combo');
}

describe('an untouched form', () => {
  it('shows an error beside both names on Save', async () => {
    await openNewForm();

    await pressControls('Save');

    expect(getAlert('Enter the pen’s name')).toBeOnTheScreen();
    expect(getAlert('Enter the ink’s name')).toBeOnTheScreen();
  });

  it('clears an error once its field is valid', async () => {
    await openNewForm();
    await pressControls('Save');

    await fillField('Pen', 'Parker 51');

    expect(screen.queryByText('Enter the pen’s name')).not.toBeOnTheScreen();
  });

  it('closes without a question', async () => {
    await openNewForm();

    await pressControls('Close');

    expect(getHeading('Today')).toBeOnTheScreen();
  });

  it('shows no live score without weather', async () => {
    await openNewForm({ hasWeatherCache: false, isOffline: true });

    expect(screen.getByLabelText('No score')).toBeOnTheScreen();
    expect(screen.getByText('Waiting for weather')).toBeOnTheScreen();
  });
});

describe('a form with a pen and an ink', () => {
  beforeEach(async () => {
    await openNewForm();
    await fillField('Pen', 'Parker 51');
    await fillField('Ink', 'Quink');
  });

  it('saves with the defaults', async () => {
    await pressControls('Save');

    expect(readStoredCombos(services)).toMatchObject([
      {
        nib: 'F',
        inkType: 'dye',
        wetness: 'medium',
        paperGrade: 'standard',
        inkedOn: '2027-06-15',
      },
    ]);
  });

  it('confirms the save with a haptic', async () => {
    await pressControls('Save');

    expect(services.device.playConfirmationHaptic).toHaveBeenCalledTimes(1);
  });

  it('saves once on a double tap', async () => {
    await doubleTapControl('Save');

    expect(listCardLabels()).toHaveLength(1);
  });

  it.each([
    ['Pen', '  Lamy 2000 ', { pen: 'Lamy 2000' }],
    ['Ink', '\u3000色彩雫 紺碧\u3000', { ink: '色彩雫 紺碧' }],
    ['Nickname (optional)', ' قلمي ', { nickname: 'قلمي' }],
    ['Pen', '𠮷'.repeat(60), { pen: '𠮷'.repeat(60) }],
    ['Clean every (days)', '10', { cleaningIntervalDays: 10 }],
  ])('saves %s "%s"', async (label, text, expectedFields) => {
    await fillField(label, text);

    await pressControls('Save');

    expect(readStoredCombos(services)).toMatchObject([expectedFields]);
  });

  it.each([
    ['Pen', '   ', 'Enter the pen’s name'],
    ['Pen', 'p'.repeat(61), 'Use 60 characters or fewer'],
    ['Ink', 'i'.repeat(61), 'Use 60 characters or fewer'],
    ['Nickname (optional)', 'n'.repeat(41), 'Use 40 characters or fewer'],
    ['Clean every (days)', '0', 'Enter 1 to 365 days'],
    ['Clean every (days)', '1.5', 'Enter 1 to 365 days'],
  ])('rejects %s "%s"', async (label, text, message) => {
    await fillField(label, text);

    await pressControls('Save');

    expect(getAlert(message)).toBeOnTheScreen();
    expect(readStoredCombos(services)).toEqual([]);
  });

  it('saves the chosen colour', async () => {
    await pressControls('Green');

    await pressControls('Save');

    expect(readStoredCombos(services)).toMatchObject([{ inkColor: '#3B7A32' }]);
  });

  it('saves the chosen inked date as a local date', async () => {
    await pressControls('Inked on, Today');
    await fillField('Inked on picker', '2027-06-10T23:30');

    await pressControls('Save');

    expect(readStoredCombos(services)).toMatchObject([{ inkedOn: '2027-06-10' }]);
  });

  it.each([
    ['Nib', 'B', 52],
    ['Ink type', 'Pigment', 50],
    ['Wetness', 'Dry', 59],
    ['Paper', 'Heavy/coated paper', 56],
  ])('updates the live score for %s %s', async (label, option, expectedScore) => {
    await selectOption(label, option);

    expect(screen.getByLabelText(`Score ${expectedScore} out of 100`)).toBeOnTheScreen();
    expect(screen.getByText(/^Better than \d+% of setups/)).toBeOnTheScreen();
  });

  it('asks before closing', async () => {
    await pressControls('Close');

    expect(getHeading('Discard changes?')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    it('asks before closing on the hardware back button', async () => {
      await runInteraction(() => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(getHeading('Discard changes?')).toBeOnTheScreen();
    });
  }

  it('keeps the input on "Keep editing"', async () => {
    await pressControls('Close', 'Keep editing');

    expect(screen.getByLabelText('Pen')).toHaveDisplayValue('Parker 51');
  });

  it('closes without saving on Discard', async () => {
    await pressControls('Close', 'Discard');

    expect(getControl('Add your first combo')).toBeOnTheScreen();
  });

  it('keeps the input and reports a failed save', async () => {
    failStorage(services, 'setItem');

    await pressControls('Save');

    expect(getAlert(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Pen')).toHaveDisplayValue('Parker 51');
  });

  it('saves one combo when Save succeeds after a failure', async () => {
    const writeFailure = failStorage(services, 'setItem');
    await pressControls('Save');
    writeFailure.mockRestore();

    await pressControls('Save');

    expect(listCardLabels()).toEqual([expect.stringMatching(/^Parker 51 with Quink/)]);
  });
});

describe('a form opened from Detail', () => {
  beforeEach(async () => {
    const combo = buildCombo({ nickname: 'Journal', nib: 'B', lastUsedOn: '2027-06-15' });
    services = await renderSeededApp({ combos: [combo] });
    await pressControls(/^Journal with/);
  });

  it('starts an edit with the stored values', async () => {
    await pressControls('Edit');

    expect(screen.getByLabelText('Nickname (optional)')).toHaveDisplayValue('Journal');
    expect(getControl('Nib, B')).toBeOnTheScreen();
  });

  it('returns to Today with the edited combo rescored', async () => {
    await pressControls('Edit');
    await selectOption('Wetness', 'Wet');

    await pressControls('Save');

    expect(listCardLabels()).toEqual([expect.stringMatching(/^Journal .* scores 47,/)]);
  });

  it('keeps today’s use through an edit', async () => {
    await pressControls('Edit', 'Save');

    expect(getControl('Wrote with it today: Journal')).toBeChecked();
  });

  it('removes a nickname that the user has cleared', async () => {
    await pressControls('Edit');
    await fillField('Nickname (optional)', '');

    await pressControls('Save');

    expect(getControl(/^Lamy Safari with/)).toBeOnTheScreen();
  });

  it('saves a duplicate as a second, unused combo with the same setup', async () => {
    await pressControls('Duplicate', 'Save');

    expect(getControl(/^Journal with .* scores 52,/)).toBeOnTheScreen();
    expect(getControl(/^Lamy Safari with .* scores 52,/)).toBeOnTheScreen();
    expect(getControl('Wrote with it today: Lamy Safari')).not.toBeChecked();
  });
});
