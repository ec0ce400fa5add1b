import { screen } from '@testing-library/react-native';

import { waitIndefinitely } from '../../dev/fakes/delays';
import type { Entitlement } from '../../src/utils/services';
import { buildCombo } from '../helpers/buildCombo';
import { createDeferred } from '../helpers/createDeferred';
import type { TestServices } from '../helpers/createTestServices';
import {
  doubleTapControl,
  getAlert,
  getControl,
  getHeading,
  pressControls,
  queryControl,
  relaunchApp,
  renderSeededApp,
  runInteraction,
} from '../helpers/renderApp';
import { openComboDetail } from './openComboDetail';

const BUY_BUTTON = 'Buy Pro for £4.99';
const COMBO_CARD = /Lamy Safari with/;
const COMBOS = [buildCombo(), buildCombo({ pen: 'Pilot Prera', wetness: 'dry' })];

it.each([
  ['Pro ranks your combos and names the best.', [/^Which pen today\?/]],
  ['Statistics are part of Pro.', ['Statistics, Needs Pro']],
  ['Pro explains the four risks behind a score.', [COMBO_CARD, /^Why this score\?/]],
  ['The 7-day forecast is part of Pro.', [COMBO_CARD, '7-day forecast, Needs Pro']],
  ['Brand papers are part of Pro.', [COMBO_CARD, /^Your paper, by brand/]],
  ['The morning alert is part of Pro.', ['Settings', /^Best combo each morning/]],
])('opens from a lock with the reason "%s"', async (reason, controlNames) => {
  await renderSeededApp({ combos: COMBOS });

  await pressControls(...controlNames);

  expect(screen.getByText(reason)).toBeOnTheScreen();
});

it('opens from Duplicate at the free limit', async () => {
  await openComboDetail({ combos: [...COMBOS, buildCombo({ pen: 'Parker 51' })] });

  await pressControls('Duplicate');

  expect(screen.getByText('You’ve filled your 3 free combos.')).toBeOnTheScreen();
});

it('offers no purchase to a Pro user', async () => {
  await renderSeededApp({ settings: { isPro: true } });

  await pressControls('Settings', 'Pro, Active');

  expect(screen.getByText(/^You have Pro/)).toBeOnTheScreen();
  expect(queryControl(BUY_BUTTON)).not.toBeOnTheScreen();
});

describe('opened from Detail', () => {
  const UNLOCKED_AXIS = /^Nib drying out 69 /;
  let billing: TestServices['billing'];

  function openUpgrade() {
    return pressControls(/^Why this score\?/);
  }

  beforeEach(async () => {
    ({ billing } = await openComboDetail());
  });

  it('shows progress while the price is loading', async () => {
    billing.waitForPrice = waitIndefinitely;

    await openUpgrade();

    expect(getControl('Getting the price…')).toBeBusy();
  });

  it('shows no price when the store is unavailable', async () => {
    billing.isAvailable = false;

    await openUpgrade();

    expect(getAlert(/^The store isn’t available/)).toBeOnTheScreen();
    expect(queryControl(/^Buy/)).not.toBeOnTheScreen();
  });

  it('loads the price on "Try again"', async () => {
    billing.isAvailable = false;
    await openUpgrade();
    billing.isAvailable = true;

    await pressControls('Try again');

    expect(getControl(BUY_BUTTON)).toBeEnabled();
  });

  it('shows a spinner and disables Restore while buying', async () => {
    billing.waitForPurchase = waitIndefinitely;
    await openUpgrade();

    await pressControls(BUY_BUTTON);

    expect(getControl(BUY_BUTTON)).toBeBusy();
    expect(getControl('Restore')).toBeDisabled();
  });

  it('buys once on a double tap', async () => {
    const buy = jest.spyOn(billing, 'buy');
    await openUpgrade();

    await doubleTapControl(BUY_BUTTON);

    expect(buy).toHaveBeenCalledTimes(1);
  });

  it('returns to an unlocked Detail after a purchase', async () => {
    await openUpgrade();

    await pressControls(BUY_BUTTON);

    expect(screen.getByLabelText(UNLOCKED_AXIS)).toBeOnTheScreen();
  });

  it('unlocks Detail when the purchase completes after Upgrade was closed', async () => {
    const purchase = createDeferred();
    billing.waitForPurchase = () => purchase.promise;
    await openUpgrade();
    await pressControls(BUY_BUTTON, 'Close');

    await runInteraction(purchase.resolve);

    expect(screen.getByLabelText(UNLOCKED_AXIS)).toBeOnTheScreen();
  });

  it.each([
    ['cancelled', /^Purchase cancelled/],
    ['failed', /^The purchase didn’t go through/],
  ] as const)('reports a %s purchase and offers Buy again', async (outcome, message) => {
    billing.purchaseOutcome = outcome;
    await openUpgrade();

    await pressControls(BUY_BUTTON);

    expect(getAlert(message)).toBeOnTheScreen();
    expect(getControl(BUY_BUTTON)).toBeEnabled();
  });

  it('returns to an unlocked Detail when Restore finds a purchase', async () => {
    await billing.setEntitlement(true);
    await openUpgrade();

    await pressControls('Restore');

    expect(screen.getByLabelText(UNLOCKED_AXIS)).toBeOnTheScreen();
  });

  it.each([
    ['finds no purchase', true, /^No Pro purchase was found/],
    ['cannot reach the store', false, /^Couldn’t reach the store/],
  ])('says when Restore %s', async (_description, isAvailable, message) => {
    billing.isAvailable = isAvailable;
    await openUpgrade();

    await pressControls('Restore');

    expect(getAlert(message)).toBeOnTheScreen();
  });
});

it('keeps a purchase through a relaunch offline', async () => {
  const services = await renderSeededApp({ combos: COMBOS });
  await pressControls(/^Which pen today\?/, BUY_BUTTON);
  services.setOffline(true);

  await relaunchApp(services);

  expect(getControl(/^Use today: Pilot Prera/)).toBeOnTheScreen();
});

it.each([
  ['Statistics', ['Statistics'], 'Today'],
  ['Forecast', [COMBO_CARD, '7-day forecast'], 'Lamy Safari'],
])('closes %s when the store reports a lapse', async (_screenName, controlNames, heading) => {
  const entitlement = createDeferred<Entitlement>();
  await renderSeededApp({ combos: COMBOS, settings: { isPro: true } }, ({ billing }) => {
    billing.restore = () => entitlement.promise;
  });
  await pressControls(...controlNames);

  await runInteraction(() => entitlement.resolve('notEntitled'));

  expect(getHeading(heading)).toBeOnTheScreen();
});
