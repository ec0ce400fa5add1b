export const FILE_MAX_MEGABYTES = 10;
export const FILE_MAX_BYTES = FILE_MAX_MEGABYTES * 1024 * 1024;

/** Counts the non-empty rows below the header. */
export const CSV_MAX_ROWS = 20_000;

/** Counts drafts, not skipped rows. */
export const IMPORT_MAX_COMBOS = 500;
