import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Seed } from '../../dev/seedServices';
import type { PickedFile } from '../../src/utils/services';
import { pressControls, renderSeededApp } from '../helpers/renderApp';

export function readFixture(relativePath: string) {
  return readFileSync(join(__dirname, '../fixtures', relativePath), 'utf8');
}

/** Opens "Import and back up". The file picker returns `pickedFile`, or cancels without one. */
export async function openTransferScreen(pickedFile: PickedFile | undefined, seed?: Seed) {
  const services = await renderSeededApp(seed);
  services.fileTransfer.pickedFile = pickedFile;
  await pressControls('Settings', 'Import and back up');
  return services;
}
