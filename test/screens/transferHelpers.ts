import type { Seed } from '../../dev/seedServices';
import type { PickedFile } from '../../src/utils/services';
import { pressControls, renderSeededApp } from '../helpers/renderApp';

/** Opens "Import and back up". The file picker returns `pickedFile`, or cancels without one. */
export async function openTransferScreen(pickedFile: PickedFile | undefined, seed?: Seed) {
  const services = await renderSeededApp(seed);
  services.fileTransfer.pickedFile = pickedFile;
  await pressControls('Settings', 'Import and back up');
  return services;
}
