import { buildPickedFile } from '../../../../dev/fakes/createFakeFileTransfer';
import type { AppStore } from '../../../../src/actions/createStore';
import {
  pickBackup,
  restoreBackup,
  shareBackup,
} from '../../../../src/actions/transfer/backupThunks';
import { importSelectedRows, pickCsvFile } from '../../../../src/actions/transfer/csvThunks';
import type { TestServices } from '../../../helpers/createTestServices';
import { launchStore } from '../../../helpers/launchStore';

export interface TestApp {
  services: TestServices;
  store: AppStore;
}

export async function launchTestApp(services: TestServices): Promise<TestApp> {
  return { services, store: await launchStore(services) };
}

export async function importCsvText({ services, store }: TestApp, text: string) {
  services.fileTransfer.pickedFile = buildPickedFile(text);
  await store.dispatch(pickCsvFile());
  await store.dispatch(importSelectedRows());
}

export async function createBackupText({ services, store }: TestApp) {
  await store.dispatch(shareBackup());
  return services.fileTransfer.sharedFiles.at(-1)!.text;
}

export async function restoreBackupText({ services, store }: TestApp, text: string) {
  services.fileTransfer.pickedFile = buildPickedFile(text);
  const backup = await store.dispatch(pickBackup());
  return store.dispatch(restoreBackup(backup!));
}
