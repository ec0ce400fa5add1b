import { format } from 'node:util';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, RefreshControl, TextInput, View } from 'react-native';

import type { Seed } from '../../dev/seedServices';
import { App } from '../../src/App';
import { createSeededServices, createTestServices, type TestServices } from './createTestServices';

/** Longer than a screen transition and the search debounce, shorter than a toast. */
const SETTLE_TIME_MS = 1000;
const CONTROL_ROLES = /^(button|checkbox|link|menuitem|radio|switch)$/;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
  // react-native-select-dropdown opens from the callback of measure.
  View.prototype.measure = (callback) => callback(0, 0, 350, 56, 20, 400);
});

afterEach(() => {
  const messages = takeConsoleErrors();
  jest.mocked(console.error).mockRestore();
  if (messages.length > 0) throw new Error(`Unexpected console.error: ${messages.join('\n')}`);
});

/** Returns and clears the `console.error` messages. A message that is not taken fails the test. */
export function takeConsoleErrors() {
  const consoleError = jest.mocked(console.error);
  const messages = consoleError.mock.calls.map((args) => format(...args));
  consoleError.mockClear();
  return messages;
}

/** Stands in for the native picker. Typing an ISO 8601 local time confirms it. */
function FakeDateTimePicker({ title, onConfirm }) {
  return (
    <TextInput aria-label={`${title} picker`} onChangeText={(text) => onConfirm(new Date(text))} />
  );
}

export function buildAppElement(services: TestServices) {
  return <App services={services} dateTimePicker={FakeDateTimePicker} />;
}

/** Runs `callback`, then the promises, effects and animations that follow from it. */
export async function runInteraction(callback: () => unknown = () => {}) {
  await act(async () => void callback());
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_TIME_MS));
}

export async function renderApp(services = createTestServices()) {
  render(buildAppElement(services));
  await runInteraction();
  return services;
}

/** `configureServices` runs after seeding and before the launch. */
export async function renderSeededApp(
  seed?: Seed,
  configureServices?: (services: TestServices) => unknown,
) {
  const services = await createSeededServices(seed);
  await configureServices?.(services);
  return renderApp(services);
}

export async function relaunchApp(services: TestServices) {
  screen.unmount();
  await renderApp(services);
}

export function getControl(name: string | RegExp) {
  return screen.getByRole(CONTROL_ROLES, { name });
}

export function queryControl(name: string | RegExp) {
  return screen.queryByRole(CONTROL_ROLES, { name });
}

export function getHeading(name: string | RegExp) {
  return screen.getByRole('heading', { name });
}

export function getAlert(name: string | RegExp) {
  return screen.getByRole('alert', { name });
}

/** Presses the control with each accessible name in turn. */
export async function pressControls(...names: (string | RegExp)[]) {
  for (const name of names) {
    const control = getControl(name);
    await runInteraction(() => fireEvent.press(control));
  }
}

/** Presses the control twice before the next render. */
export async function doubleTapControl(name: string | RegExp) {
  const control = getControl(name);
  await runInteraction(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

export async function fillField(label: string, text: string) {
  const field = screen.getByLabelText(label);
  await runInteraction(() => fireEvent.changeText(field, text));
}

export async function pullToRefresh() {
  const refreshControl = screen.UNSAFE_getByType(RefreshControl);
  await runInteraction(() => fireEvent(refreshControl, 'refresh'));
}

/** Returns the sentence that a screen reader speaks for each scored card on Today, in order. */
export function listCardLabels(): string[] {
  return screen.queryAllByLabelText(/ scores \d+, /).map((card) => card.props.accessibilityLabel);
}

export function getOption(name: string | RegExp) {
  return screen.getByRole('menuitem', { name });
}

/** Presses an option of the picker that is open. */
export async function pressOption(name: string | RegExp) {
  const option = getOption(name);
  await runInteraction(() => fireEvent.press(option));
}

export async function selectOption(fieldLabel: string, optionName: string | RegExp) {
  await pressControls(new RegExp(`^${fieldLabel},`));
  await pressOption(optionName);
}

export function setTime(services: TestServices, time: string) {
  return runInteraction(() => services.clock.setTime(time));
}
