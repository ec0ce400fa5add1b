import type { Seed } from '../../../../dev/seedServices';
import { buildCombo } from '../../../helpers/buildCombo';
import { createSeededServices } from '../../../helpers/createTestServices';
import { buildCollection, type CollectionData, type CollectionItem } from './readCollection';

const SAMPLE_DATA: CollectionData = {
  combos: [
    buildCombo({ id: 'safari', pen: 'Lamy Safari', lastUsedOn: '2027-06-14' }),
    buildCombo({ id: 'prera', pen: 'Pilot Prera', lastUsedOn: '2027-06-13' }),
  ],
  usage: {
    safari: [{ date: '2027-06-14', note: { outcome: 'smooth' } }],
    prera: [
      {
        date: '2027-06-13',
        note: { outcome: 'bled', conditions: { tempC: 22, rhPct: 90, dewPointC: 20.3 } },
      },
    ],
  },
  history: {
    '2027-06-13': { safari: [51, 52, 53, 54, 55], prera: [41, 42, 43, 44, 45] },
    '2027-06-14': { safari: [56, 57, 58, 59, 60], prera: [46, 47, 48, 49, 50] },
  },
};

export const [SAFARI, PRERA] = buildCollection(SAMPLE_DATA) as [CollectionItem, CollectionItem];

/** Returns the services of a Pro user who has `SAFARI`, `PRERA` and the morning alert. */
export function createSampleServices(seed?: Seed) {
  return createSeededServices({
    ...SAMPLE_DATA,
    settings: { isPro: true, alertOn: true },
    ...seed,
  });
}
