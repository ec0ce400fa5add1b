import { COMBOS_KEY } from '../../src/utils/storage/storageKeys';
import { buildPickedFile } from '../fakes/createFakeFileTransfer';
import { FREE_SAMPLES } from '../samples/sampleCombos';
import { PROBLEM_CSV, WORKBOOK_BYTES } from '../samples/sampleFiles';
import { createScenario, type Scenario } from './createScenario';

export const DATA_SCENARIOS: Record<string, Scenario> = {
  'import-problems': createScenario({ samples: [] }, ({ fileTransfer }) => {
    fileTransfer.pickedFile = buildPickedFile(PROBLEM_CSV);
  }),
  'import-workbook': createScenario({}, ({ fileTransfer }) => {
    fileTransfer.pickedFile = buildPickedFile(WORKBOOK_BYTES);
  }),
  'storage-full': createScenario({}, ({ storage }) => {
    storage.setItem = (key) => Promise.reject(new Error(`Simulated write failure for key ${key}`));
  }),
  'storage-unreadable': ({ storage }) => {
    storage.multiGet = () => Promise.reject(new Error('Simulated read failure'));
  },
  'storage-newer': ({ storage }) => storage.setItem(COMBOS_KEY, '{"schemaVersion":99,"data":[]}'),
  'storage-corrupt': createScenario({
    samples: [...FREE_SAMPLES.slice(0, 2), { pen: '', ink: '' }],
  }),
  'render-error': createScenario({}, ({ alertScheduler }) => {
    alertScheduler.subscribeToAlertTaps = () => {
      throw new Error('Simulated error in an effect');
    };
  }),
};
