import type { CsvCells, CsvColumn } from './csvColumns';
import type { ImportDraft } from './importDraft';

const COMPANION_COLUMNS: readonly CsvColumn[] = ['pen', 'ink', 'inkedOn', 'cleanedOn'];
const ARCHIVED_SUFFIX_PATTERN = /\s\(archived\)$/i;
const INK_KIND_SUFFIX_PATTERN = /\s[-–]\s(bottle|sample|cartridge|swab)$/i;

/** Tests for Fountain Pen Companion's "currently inked" export, which has no nib column. */
export function isCompanionExport(columns: readonly CsvColumn[]): boolean {
  return COMPANION_COLUMNS.every((column) => columns.includes(column)) && !columns.includes('nib');
}

/**
 * Reduces the pen and ink cells to names, and moves the pen's last part to the nib cell.
 *
 * Pen: `Brand Model[, colour][, material][, trim][, nib][ (archived)]`
 * Ink: `Brand [Line] Name[ - bottle|sample|cartridge|swab][ (archived)]`
 */
export function splitCompanionCells(cells: CsvCells): CsvCells {
  const penParts = cells.pen?.replace(ARCHIVED_SUFFIX_PATTERN, '').split(/,\s/) ?? [];
  const [pen, ...details] = penParts.map((part) => part.trim());
  const ink = cells.ink?.replace(ARCHIVED_SUFFIX_PATTERN, '').replace(INK_KIND_SUFFIX_PATTERN, '');
  return { ...cells, pen, ink: ink?.trim(), nib: details.pop() };
}

/** Removes a `lastUsedOn` that Companion carried over from an earlier fill. */
export function omitEarlierFillUse(draft: ImportDraft): ImportDraft {
  const { lastUsedOn, ...unusedDraft } = draft;
  return lastUsedOn && draft.inkedOn && lastUsedOn < draft.inkedOn ? unusedDraft : draft;
}
