import type { PickedFile } from '../services';
import { NOT_A_BACKUP_MESSAGE } from './backup';
import { FILE_MAX_BYTES, FILE_MAX_MEGABYTES } from './limits';
import { TransferError } from './TransferError';

export type FileKind = 'csv' | 'backup';

const NOT_UTF8_MESSAGES: Record<FileKind, string> = {
  csv: 'This isn’t a CSV UTF-8 file. Open it in your spreadsheet app, choose Save As or Export, pick “CSV UTF-8” and import the new file.',
  backup: NOT_A_BACKUP_MESSAGE,
};

function assertSizeWithinLimit(sizeBytes: number): void {
  if (sizeBytes > FILE_MAX_BYTES) {
    throw new TransferError(
      `This file is larger than ${FILE_MAX_MEGABYTES} MB, the most that Inkvane can open. Check that you picked the right file.`,
    );
  }
}

/** Returns `undefined` when `bytes` is not UTF-8 text. */
function decodeText(bytes: Uint8Array): string | undefined {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    // NUL is valid UTF-8, but does not occur in a text file.
    return text.includes('\0') ? undefined : text;
  } catch {
    return undefined;
  }
}

/** Resolves to the text of `file`, or rejects with a `TransferError` worded for `kind`. */
export async function readPickedFile(file: PickedFile, kind: FileKind = 'csv'): Promise<string> {
  assertSizeWithinLimit(file.sizeBytes);
  const bytes = await file.readBytes().catch((cause: unknown) => {
    throw new TransferError(
      'This file couldn’t be opened. If it’s in cloud storage, download it first and try again.',
      { cause },
    );
  });
  // A document provider does not have to report a size.
  assertSizeWithinLimit(bytes.length);

  const text = decodeText(bytes);
  if (text === undefined) throw new TransferError(NOT_UTF8_MESSAGES[kind]);
  return text;
}
