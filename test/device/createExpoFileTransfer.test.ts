import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createExpoFileTransfer } from '../../src/utils/adapters/createExpoFileTransfer';

// jest-expo backs expo-file-system with an in-memory file system.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DAY_MS = 86_400_000;
const fileTransfer = createExpoFileTransfer();

function pickText(text: string) {
  const copy = new File(Paths.cache, 'picker-copy.csv');
  copy.write(text);
  const assets = [{ name: 'pens.csv', uri: copy.uri, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  return fileTransfer.pickFile();
}

function shareText(text: string) {
  return fileTransfer.shareFile({ name: 'combos.csv', mimeType: 'text/csv', text });
}

function readCachedTexts(directory = Paths.cache): string[] {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? readCachedTexts(entry) : entry.textSync()));
}

beforeEach(() => {
  jest.useFakeTimers();
  Paths.cache.list().forEach((entry) => entry.delete());
});

afterEach(() => jest.useRealTimers());

describe('pickFile', () => {
  it('returns undefined when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    await expect(fileTransfer.pickFile()).resolves.toBeUndefined();
  });

  it('asks for a copy of a file of any MIME type', async () => {
    await pickText('pen');

    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
  });

  it('returns the name and size even when the provider omits the size', async () => {
    await expect(pickText('pen,ink')).resolves.toMatchObject({ name: 'pens.csv', sizeBytes: 7 });
  });

  it('reads the bytes of the file', async () => {
    const file = await pickText('pen');

    expect([...(await file!.readBytes())]).toEqual([112, 101, 110]);
  });
});

describe('shareFile', () => {
  it('shares the file under its name and MIME type', async () => {
    await shareText('pen');

    expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/combos\.csv$/), {
      mimeType: 'text/csv',
    });
  });

  it('keeps the file readable after the share sheet closes', async () => {
    await shareText('Safari,紺碧');

    const [uri] = jest.mocked(shareAsync).mock.lastCall!;
    expect(new File(uri).textSync()).toBe('Safari,紺碧');
  });
});

describe.each([
  ['picked', pickText],
  ['shared', shareText],
])('the copy of a %s file', (_, transferText) => {
  it('is kept by a transfer within 24 hours', async () => {
    await transferText('first');
    jest.advanceTimersByTime(DAY_MS);

    await transferText('second');

    expect(readCachedTexts()).toEqual(['first', 'second']);
  });

  it('is deleted by a transfer after 24 hours', async () => {
    await transferText('first');
    jest.advanceTimersByTime(DAY_MS + 1);

    await transferText('second');

    expect(readCachedTexts()).toEqual(['second']);
  });
});

describe('deleteCachedFiles', () => {
  it('deletes a copy that has not expired', async () => {
    await shareText('pen');

    await fileTransfer.deleteCachedFiles();

    expect(readCachedTexts()).toEqual([]);
  });
});
