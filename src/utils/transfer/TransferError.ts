/** A file that cannot be imported or restored. `message` is shown to the user unchanged. */
export class TransferError extends Error {
  override name = 'TransferError';
}
