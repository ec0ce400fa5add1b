import type { PickedFile } from '../../../src/utils/services';
import { readPickedFile } from '../../../src/utils/transfer/readPickedFile';

function buildFile(bytes: Uint8Array, overrides: Partial<PickedFile> = {}): PickedFile {
  return { name: 'pens.csv', sizeBytes: bytes.length, readBytes: async () => bytes, ...overrides };
}

describe('readPickedFile', () => {
  it('decodes UTF-8 without its byte order mark', async () => {
    await expect(readPickedFile(buildFile(Buffer.from('\uFEFFÉmeraude')))).resolves.toBe(
      'Émeraude',
    );
  });

  it.each([
    ['Windows-1252', Buffer.from('Émeraude', 'latin1')],
    ['UTF-16', Buffer.from('\uFEFFPen,Ink', 'utf16le')],
    ['UTF-16 without a byte order mark', Buffer.from('Pen,Ink', 'utf16le')],
    ['an .xlsx workbook', Buffer.from('504b030414000600', 'hex')],
    ['an .xls workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ])('says how to save %s as CSV UTF-8', async (_, bytes) => {
    await expect(readPickedFile(buildFile(bytes))).rejects.toThrow('pick “CSV UTF-8”');
  });

  it('says that a binary file is not a backup', async () => {
    const file = buildFile(Buffer.from('ffd8ffe0', 'hex'));
    await expect(readPickedFile(file, 'backup')).rejects.toThrow('This isn’t an Inkvane backup');
  });

  it('accepts a file of exactly 10 MB', async () => {
    const file = buildFile(Buffer.from('Pen'), { sizeBytes: 10_485_760 });
    await expect(readPickedFile(file)).resolves.toBe('Pen');
  });

  it('refuses a larger file without reading it', async () => {
    const readBytes = jest.fn();
    const file = buildFile(Buffer.alloc(0), { sizeBytes: 10_485_761, readBytes });
    await expect(readPickedFile(file)).rejects.toThrow('larger than 10 MB');
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('refuses a larger file whose size was not reported', async () => {
    const file = buildFile(Buffer.alloc(10_485_761, 'a'), { sizeBytes: 0 });
    await expect(readPickedFile(file)).rejects.toThrow('larger than 10 MB');
  });

  it('explains a failed read', async () => {
    const file = buildFile(Buffer.alloc(0), { readBytes: () => Promise.reject(new Error('EIO')) });
    await expect(readPickedFile(file)).rejects.toThrow('This file couldn’t be opened');
  });
});
