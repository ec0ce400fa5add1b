import type { Seed } from '../../dev/seedServices';
import { enableMorningAlert } from '../../src/actions/alerts/alertThunks';
import {
  selectRecommendedComboId,
  selectTodayCombos,
} from '../../src/actions/combos/comboSelectors';
import { selectComboById, selectCombos } from '../../src/actions/combos/combosSlice';
import { addCombos, deleteCombo, updateCombo } from '../../src/actions/combos/comboThunks';
import type { AppStore } from '../../src/actions/createStore';
import { loadStatistics } from '../../src/actions/history/historyThunks';
import { deleteAllData } from '../../src/actions/launch/deleteAllData';
import { chooseDeviceLocation } from '../../src/actions/location/locationThunks';
import { buyPro, restorePurchases } from '../../src/actions/pro/proThunks';
import { selectIsPro } from '../../src/actions/settings/settingsSlice';
import { selectForecastWeek } from '../../src/actions/weather/weatherSelectors';
import type { Entitlement } from '../../src/utils/services';
import { buildCombo } from '../helpers/buildCombo';
import { createDeferred } from '../helpers/createDeferred';
import { createSeededServices } from '../helpers/createTestServices';
import { flushPromises, launchStore } from '../helpers/launchStore';

const SAFARI = buildCombo({ pen: 'Safari' });
const ECO = buildCombo({ pen: 'Eco', nib: 'B', wetness: 'wet', paperGrade: 'thin' });
const PREPPY = buildCombo({ pen: 'Preppy', nib: 'EF', wetness: 'dry', paperGrade: 'heavy' });
const SPORT = buildCombo({ pen: 'Sport', paperGrade: 'heavy', paperBrandId: 'rhodia-80' });
const DRAFT = buildCombo({ pen: 'Metropolitan' });
const PRO_SEED: Seed = { combos: [SAFARI, ECO, PREPPY, SPORT], settings: { isPro: true } };

async function launchSeededStore(seed: Seed = { combos: [SAFARI, ECO] }) {
  const services = await createSeededServices(seed);
  return { services, store: await launchStore(services) };
}

async function launchAfterLapse() {
  const services = await createSeededServices(PRO_SEED);
  await services.billing.setEntitlement(false);
  return launchStore(services);
}

function listTodayPens(store: AppStore): string[] {
  return selectTodayCombos(store.getState()).map(({ combo }) => combo.pen);
}

describe('free user', () => {
  it('adds only the first of two concurrent combos to the last slot', async () => {
    const { store } = await launchSeededStore();

    await Promise.allSettled([DRAFT, PREPPY].map((draft) => store.dispatch(addCombos([draft]))));

    expect(listTodayPens(store)).toEqual(['Safari', 'Eco', 'Metropolitan']);
  });

  it.each([
    ['a fourth combo', [SAFARI, ECO, PREPPY], [DRAFT]],
    [
      'a fourth combo while one is put away',
      [SAFARI, ECO, { ...PREPPY, putAwayOn: '2027-06-14' }],
      [DRAFT],
    ],
    ['two combos to one slot', [SAFARI, ECO], [DRAFT, PREPPY]],
  ])('cannot add %s', async (_, combos, drafts) => {
    const { store } = await launchSeededStore({ combos });

    const addition = store.dispatch(addCombos(drafts));

    await expect(addition).rejects.toMatchObject({ feature: 'unlimitedCombos' });
    expect(selectCombos(store.getState())).toEqual(combos);
  });

  it.each([
    ['add a combo with a brand paper', addCombos([SPORT]), 'brandPapers'],
    ['switch to a brand paper', updateCombo('Eco', { paperBrandId: 'rhodia-80' }), 'brandPapers'],
    ['load statistics', loadStatistics(), 'statistics'],
    ['enable the morning alert', enableMorningAlert(), 'morningAlert'],
  ])('cannot %s', async (_, thunk, feature) => {
    const { store } = await launchSeededStore();

    await expect(store.dispatch(thunk)).rejects.toMatchObject({ feature });
  });

  it('has no recommended combo', async () => {
    const { store } = await launchSeededStore();

    expect(selectRecommendedComboId(store.getState())).toBeUndefined();
  });

  it('has no forecast', async () => {
    const { store } = await launchSeededStore();

    expect(selectForecastWeek(store.getState(), SAFARI)).toEqual([]);
  });
});

describe('Pro user', () => {
  it('adds a combo beyond the free limit', async () => {
    const { store } = await launchSeededStore(PRO_SEED);

    await store.dispatch(addCombos([SPORT]));

    expect(selectCombos(store.getState())).toHaveLength(5);
  });

  it('has the combos ranked by score', async () => {
    const { store } = await launchSeededStore(PRO_SEED);

    expect(listTodayPens(store)).toEqual(['Preppy', 'Sport', 'Safari', 'Eco']);
  });

  it('has the best combo recommended', async () => {
    const { store } = await launchSeededStore(PRO_SEED);

    expect(selectRecommendedComboId(store.getState())).toBe('Preppy');
  });
});

describe('after a lapse', () => {
  it('lists every combo, unranked', async () => {
    expect(listTodayPens(await launchAfterLapse())).toEqual(['Safari', 'Eco', 'Preppy', 'Sport']);
  });

  it('edits a combo and keeps its brand paper', async () => {
    const store = await launchAfterLapse();
    const changes = { ink: 'Kon-peki', paperBrandId: 'rhodia-80' };

    await store.dispatch(updateCombo('Sport', changes));

    expect(selectComboById(store.getState(), 'Sport')).toMatchObject(changes);
  });

  it('rejects a change to another brand paper', async () => {
    const store = await launchAfterLapse();

    const update = store.dispatch(updateCombo('Sport', { paperBrandId: 'midori-md' }));

    await expect(update).rejects.toMatchObject({ feature: 'brandPapers' });
  });

  it.each([
    ['rejects a new combo while 3 remain', ['Eco'], 'rejected'],
    ['accepts a new combo once 2 remain', ['Eco', 'Sport'], 'fulfilled'],
  ])('%s', async (_, deletedIds, expected) => {
    const store = await launchAfterLapse();
    await Promise.all(deletedIds.map((comboId) => store.dispatch(deleteCombo(comboId))));

    const [result] = await Promise.allSettled([store.dispatch(addCombos([DRAFT]))]);

    expect(result.status).toBe(expected);
  });
});

describe('purchase', () => {
  it.each([
    ['success', true],
    ['cancelled', false],
    ['failed', false],
  ] as const)('with outcome %s, sets isPro to %s', async (outcome, expected) => {
    const { services, store } = await launchSeededStore();
    services.billing.purchaseOutcome = outcome;

    await store.dispatch(buyPro());

    expect(selectIsPro(store.getState())).toBe(expected);
  });

  it('reports a billing error as failed', async () => {
    const { services, store } = await launchSeededStore();
    services.billing.waitForPurchase = () => Promise.reject(new Error('Connection reset'));

    expect(await store.dispatch(buyPro())).toBe('failed');
  });

  it('persists across an offline relaunch', async () => {
    const { services, store } = await launchSeededStore();
    await store.dispatch(buyPro());
    services.setOffline(true);

    const relaunchedStore = await launchStore(services);

    expect(selectIsPro(relaunchedStore.getState())).toBe(true);
  });
});

describe('restore', () => {
  it('grants Pro at launch to an entitled user', async () => {
    const services = await createSeededServices();
    await services.billing.setEntitlement(true);

    const store = await launchStore(services);

    expect(selectIsPro(store.getState())).toBe(true);
  });

  it('fails offline without clearing isPro', async () => {
    const { store } = await launchSeededStore({ ...PRO_SEED, isOffline: true });

    expect(await store.dispatch(restorePurchases())).toBe('failed');
    expect(selectIsPro(store.getState())).toBe(true);
  });

  it('grants Pro again after Delete all data and onboarding', async () => {
    const { store } = await launchSeededStore(PRO_SEED);
    await store.dispatch(deleteAllData());

    await store.dispatch(chooseDeviceLocation());
    await flushPromises();

    expect(selectIsPro(store.getState())).toBe(true);
  });

  it.each([
    ['free', false],
    ['lapsed', true],
  ])('keeps the purchase that a %s user made during a slow restore', async (_, isPro) => {
    const { services, store } = await launchSeededStore({ settings: { isPro } });
    await services.billing.setEntitlement(false);
    const entitlement = createDeferred<Entitlement>();
    jest.spyOn(services.billing, 'restore').mockReturnValueOnce(entitlement.promise);
    const slowRestore = store.dispatch(restorePurchases());
    await store.dispatch(restorePurchases());
    await store.dispatch(buyPro());

    entitlement.resolve('notEntitled');
    await slowRestore;

    expect(selectIsPro(store.getState())).toBe(true);
  });
});
