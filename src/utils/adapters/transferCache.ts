import { Directory, type File, Paths } from 'expo-file-system';

const CACHE_DIRECTORY_NAME = 'transfers';

// On Android, the receiving app can still read a shared file after the share sheet has closed.
const TRANSFER_MAX_AGE_MS = 24 * 60 * 60 * 1000;

/** Creates a directory for one imported or exported file. Its name is its creation time in ms. */
export function createTransferDirectory(): Directory {
  const directory = new Directory(Paths.cache, CACHE_DIRECTORY_NAME, String(Date.now()));
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

function listTransferDirectories(): (Directory | File)[] {
  const cacheDirectory = new Directory(Paths.cache, CACHE_DIRECTORY_NAME);
  return cacheDirectory.exists ? cacheDirectory.list() : [];
}

export async function deleteAllTransfers(): Promise<void> {
  listTransferDirectories().forEach((directory) => directory.delete());
}

export async function deleteExpiredTransfers(): Promise<void> {
  for (const directory of listTransferDirectories()) {
    if (Date.now() - Number(directory.name) > TRANSFER_MAX_AGE_MS) {
      directory.delete();
    }
  }
}
