import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileTransfer, PickedFile, SharedFile } from '../services';
import {
  createTransferDirectory,
  deleteAllTransfers,
  deleteExpiredTransfers,
} from './transferCache';

async function pickFile(): Promise<PickedFile | undefined> {
  // File providers report many different MIME types for CSV, so a filter would hide valid files.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) {
    return undefined;
  }
  await deleteExpiredTransfers();
  const copy = new File(asset.uri);
  await copy.move(createTransferDirectory());
  // An Android file provider can omit asset.size, but the copy always has a size.
  return { name: asset.name, sizeBytes: copy.size, readBytes: () => copy.bytes() };
}

async function shareFile({ name, mimeType, text }: SharedFile): Promise<void> {
  await deleteExpiredTransfers();
  const file = new File(createTransferDirectory(), name);
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

export function createExpoFileTransfer(): FileTransfer {
  return { pickFile, shareFile, deleteCachedFiles: deleteAllTransfers };
}
