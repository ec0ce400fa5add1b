import { HUMID_CONDITIONS } from '../../dev/samples/sampleWeather';
import { buildCombo } from '../helpers/buildCombo';
import { listRerenderedCards } from '../helpers/listRerenderedCards';
import {
  listCardLabels,
  pressControls,
  pullToRefresh,
  renderSeededApp,
} from '../helpers/renderApp';

const COMBOS = [buildCombo(), buildCombo({ pen: 'TWSBI Eco' })];

it('re-renders no card when the weather is unchanged', async () => {
  await renderSeededApp({ combos: COMBOS });

  expect(await listRerenderedCards(pullToRefresh)).toEqual([]);
});

it('re-renders every card when the weather changes its score', async () => {
  const services = await renderSeededApp({ combos: COMBOS });
  services.weatherSource.conditions = HUMID_CONDITIONS;

  expect(await listRerenderedCards(pullToRefresh)).toEqual(['Lamy Safari', 'TWSBI Eco']);
});

it('re-renders only the card whose use is logged', async () => {
  await renderSeededApp({ combos: COMBOS });

  const pens = await listRerenderedCards(() => pressControls('Wrote with it today: TWSBI Eco'));

  expect(pens).toEqual(['TWSBI Eco']);
});

it('mounts only the first cards of a large collection', async () => {
  await renderSeededApp({
    combos: Array.from({ length: 100 }, (_, index) => buildCombo({ pen: `Pen ${index}` })),
  });

  expect(listCardLabels()).toHaveLength(5);
});
