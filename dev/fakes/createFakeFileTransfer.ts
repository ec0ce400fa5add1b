import type { FileTransfer, PickedFile, SharedFile } from '../../src/utils/services';

export interface FakeFileTransfer extends FileTransfer {
  /** The file that the picker returns. Sharing replaces it, so that an export can be read back. */
  pickedFile?: PickedFile;
  sharedFiles: SharedFile[];
}

export function buildPickedFile(content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name: 'picked-file', sizeBytes: bytes.length, readBytes: async () => bytes };
}

export function createFakeFileTransfer(initialText: string): FakeFileTransfer {
  const transfer: FakeFileTransfer = {
    pickedFile: buildPickedFile(initialText),
    sharedFiles: [],
    pickFile: async () => transfer.pickedFile,
    async shareFile(file) {
      transfer.sharedFiles.push(file);
      transfer.pickedFile = buildPickedFile(file.text);
    },
    async deleteCachedFiles() {
      transfer.sharedFiles = [];
    },
  };
  return transfer;
}
