import { buildImportDraft, type NamedRow } from './buildImportDraft';
import { isCompanionExport, omitEarlierFillUse, splitCompanionCells } from './companionFormat';
import { hasBackupMarker } from './hasBackupMarker';
import type { ImportDraft, SkippedRow } from './importDraft';
import { inferDateOrders } from './inferDateOrders';
import { joinNameParts } from './joinNameParts';
import { IMPORT_MAX_COMBOS } from './limits';
import { type CsvRow, parseCsvTable } from './parseCsvTable';
import { TransferError } from './TransferError';

export interface ParsedComboCsv {
  drafts: ImportDraft[];
  skippedRows: SkippedRow[];
}

function buildNamedRow(row: CsvRow, isCompanion: boolean): NamedRow {
  const cells = isCompanion ? splitCompanionCells(row.cells) : row.cells;
  return {
    ...row,
    cells,
    pen: joinNameParts([cells.penBrand, cells.pen, cells.penModel]),
    ink: joinNameParts([cells.inkBrand, cells.ink]),
  };
}

function findSkipReason({ pen, ink, cells, hasExtraValues }: NamedRow): string | undefined {
  if (hasExtraValues) return 'More values than the file has columns';
  if (pen === '' && ink === '') return 'No pen or ink in this row';
  if (pen === '') return 'No pen in this row';
  if (ink === '') return 'No ink in this row';
  if (cells.cleanedOn !== undefined) return 'Already cleaned';
  return undefined;
}

/**
 * Reads a Fountain Pen Companion export, a personal spreadsheet or the output of
 * `formatComboCsv`. Throws a `TransferError` when the file as a whole cannot be imported.
 */
export function parseComboCsv(text: string): ParsedComboCsv {
  if (hasBackupMarker(text)) {
    throw new TransferError('This is an Inkvane backup, not a CSV file. Restore from it instead.');
  }
  const table = parseCsvTable(text);
  const isCompanion = isCompanionExport(table.columns);

  const comboRows: NamedRow[] = [];
  const skippedRows: SkippedRow[] = [];
  for (const tableRow of table.rows) {
    const row = buildNamedRow(tableRow, isCompanion);
    const reason = findSkipReason(row);
    if (reason === undefined) {
      comboRows.push(row);
    } else {
      const label = row.pen || row.ink || `Row ${row.rowNumber}`;
      skippedRows.push({ rowNumber: row.rowNumber, label, reason });
    }
  }
  if (comboRows.length > IMPORT_MAX_COMBOS) {
    throw new TransferError(
      `This file has ${comboRows.length.toLocaleString('en-US')} combos, and Inkvane imports up to ${IMPORT_MAX_COMBOS} at a time. Split it into smaller files.`,
    );
  }

  const orderByField = inferDateOrders(table.rows);
  const drafts = comboRows.map((row) => buildImportDraft(row, orderByField));
  return { drafts: isCompanion ? drafts.map(omitEarlierFillUse) : drafts, skippedRows };
}
