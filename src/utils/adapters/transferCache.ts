import { Directory, Paths } from 'expo-file-system';

const CACHE_DIRECTORY_NAME = 'transfers';

// On Android, the receiving app can still read a shared file after the share sheet has closed.
const TRANSFER_MAX_AGE_MS = 24 * 60 * 60 * 1000;

/** Creates a directory for one imported or exported file. Its name is its creation time in ms. */
export function createTransferDirectory(): Directory {
  const directory = new Directory(Paths.cache, CACHE_DIRECTORY_NAME, String(Date.now()));
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

export async function deleteExpiredTransfers(): Promise<void> {
  const cacheDirectory = new Directory(Paths.cache, CACHE_DIRECTORY_NAME);
  if (!cacheDirectory.exists) {
    return;
  }
  for (const directory of cacheDirectory.list()) {
    if (Date.now() - Number(directory.name) > TRANSFER_MAX_AGE_MS) {
      directory.delete();
    }
  }
}
