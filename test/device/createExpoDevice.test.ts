import { AppState, type AppStateStatus } from 'react-native';

import { createExpoDevice } from '../../src/utils/adapters/createExpoDevice';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

const Localization = jest.requireMock('expo-localization');
const device = createExpoDevice();

describe('getLocale', () => {
  beforeEach(() => {
    Localization.getLocales.mockReturnValue([{ languageTag: 'en-GB' }]);
    Localization.getCalendars.mockReturnValue([{ uses24hourClock: true }]);
  });

  it.each([
    ['fahrenheit', 'F'],
    ['celsius', 'C'],
    [null, 'C'],
  ])('maps temperatureUnit %s to %s', (temperatureUnit, expected) => {
    Localization.getLocales.mockReturnValue([{ languageTag: 'en-GB', temperatureUnit }]);

    expect(device.getLocale().temperatureUnit).toBe(expected);
  });

  it.each([
    ['en-US', true],
    ['ja-JP', true],
    ['en-GB', false],
    ['de-DE', false],
    ['ar-EG', false],
  ])('maps %s to isMonthFirst %s', (languageTag, expected) => {
    Localization.getLocales.mockReturnValue([{ languageTag }]);

    expect(device.getLocale().isMonthFirst).toBe(expected);
  });

  it.each([
    [true, true],
    [false, false],
    [null, true],
  ])('maps uses24hourClock %s to %s', (uses24hourClock, expected) => {
    Localization.getCalendars.mockReturnValue([{ uses24hourClock }]);

    expect(device.getLocale().has24HourClock).toBe(expected);
  });
});

describe('subscribeToForeground', () => {
  it.each<[AppStateStatus, AppStateStatus[], number]>([
    ['active', ['background', 'active'], 1],
    ['active', ['inactive', 'background', 'inactive', 'active'], 1],
    ['active', ['background', 'active', 'inactive', 'active'], 1],
    ['active', ['background', 'active', 'background', 'active'], 2],
    ['active', ['inactive', 'active'], 0],
    ['background', ['active'], 1],
  ])('from %s through %j has a call count of %i', (initialState, states, expected) => {
    AppState.currentState = initialState;
    const listener = jest.fn();
    device.subscribeToForeground(listener);
    const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

    states.forEach((state) => emitState(state));

    expect(listener).toHaveBeenCalledTimes(expected);
  });

  it('removes the AppState listener on unsubscribe', () => {
    const remove = jest.fn();
    jest.mocked(AppState.addEventListener).mockReturnValueOnce({ remove });
    const unsubscribe = device.subscribeToForeground(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
