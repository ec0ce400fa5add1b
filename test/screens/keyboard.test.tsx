import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { getOption, pressControls, renderSeededApp, runInteraction } from '../helpers/renderApp';

const KEYBOARD_EVENT = { endCoordinates: { screenX: 0, screenY: 508, width: 390, height: 336 } };

function emitKeyboardEvent(name: 'keyboardDidShow' | 'keyboardDidHide') {
  return runInteraction(() => DeviceEventEmitter.emit(name, KEYBOARD_EVENT));
}

beforeEach(async () => {
  await renderSeededApp();
  await pressControls('Add your first combo');
  await emitKeyboardEvent('keyboardDidShow');
});

it('keeps a picker closed while the keyboard is visible', async () => {
  await pressControls('Nib, F');

  expect(screen.queryAllByRole('menuitem')).toEqual([]);
});

it('opens the picker once the keyboard has hidden', async () => {
  await pressControls('Nib, F');

  await emitKeyboardEvent('keyboardDidHide');

  expect(getOption('Stub')).toBeOnTheScreen();
});
