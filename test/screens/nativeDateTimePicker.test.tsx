import InlinePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from '../../src/components/inputs/NativeDateTimePicker';
import { ThemeProvider } from '../../src/components/theme/ThemeProvider';
import { pressControls, runInteraction } from '../helpers/renderApp';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKER_OPTIONS = {
  mode: 'date',
  value: new Date('2027-06-14T12:00'),
  maximumDate: new Date('2027-06-15T23:59'),
} as const;
const SELECTED_DATE = new Date('2027-06-10T12:00');
const CHANGE_EVENT = { nativeEvent: { timestamp: SELECTED_DATE.getTime(), utcOffset: 0 } };
const onConfirm = jest.fn();
const onDismiss = jest.fn();

/** The callbacks are new on each call, as they are on each render of a screen. */
function buildPickerElement() {
  return (
    <NativeDateTimePicker
      {...PICKER_OPTIONS}
      title="Inked on"
      onConfirm={(date) => onConfirm(date)}
      onDismiss={() => onDismiss()}
    />
  );
}

function getLibraryOptions() {
  return Platform.OS === 'android'
    ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]
    : jest.mocked(InlinePicker).mock.lastCall[0];
}

function selectDate() {
  return runInteraction(() => getLibraryOptions().onValueChange(CHANGE_EVENT, SELECTED_DATE));
}

beforeEach(async () => {
  jest.clearAllMocks();
  render(buildPickerElement(), { wrapper: ThemeProvider });
  await runInteraction();
});

it('passes mode, value and maximumDate to the platform’s picker', () => {
  expect(getLibraryOptions()).toMatchObject(PICKER_OPTIONS);
});

if (Platform.OS === 'android') {
  it('confirms the date that the system dialog returns', async () => {
    await selectDate();

    expect(onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
  });

  it('reports that the system dialog was dismissed', () => {
    getLibraryOptions().onDismiss();

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  it('does not reopen the system dialog when its parent renders', () => {
    screen.rerender(buildPickerElement());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('closes the system dialog on unmount', () => {
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
} else {
  it('confirms the selection on Done', async () => {
    await selectDate();

    await pressControls('Done');

    expect(onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
  });

  it('discards the selection on Cancel', async () => {
    await selectDate();

    await pressControls('Cancel');

    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });

  it('keeps the selection when its parent renders', async () => {
    await selectDate();

    await runInteraction(() => screen.rerender(buildPickerElement()));

    expect(getLibraryOptions().value).toEqual(SELECTED_DATE);
  });
}
