import Papa from 'papaparse';

import type { ComboDraft } from '../domain/combo';
import { findPaperBrand } from '../domain/paperBrands';
import { INK_TYPE_LABELS, PAPER_GRADE_LABELS, WETNESS_LABELS } from '../format/labels';
import { encodeCsvCell } from './cellEncoding';
import { CSV_COLUMNS, type CsvColumn } from './csvColumns';

const EXPORT_COLUMNS: readonly [CsvColumn, (combo: ComboDraft) => string | undefined][] = [
  ['pen', (combo) => combo.pen],
  ['nib', (combo) => combo.nib],
  ['ink', (combo) => combo.ink],
  ['inkType', (combo) => INK_TYPE_LABELS[combo.inkType]],
  ['wetness', (combo) => WETNESS_LABELS[combo.wetness]],
  ['inkColor', (combo) => combo.inkColor],
  ['paper', (combo) => PAPER_GRADE_LABELS[combo.paperGrade]],
  ['paperBrand', (combo) => findPaperBrand(combo.paperBrandId)?.name],
  ['nickname', (combo) => combo.nickname],
  ['inkedOn', (combo) => combo.inkedOn],
  ['lastUsedOn', (combo) => combo.lastUsedOn],
  ['putAwayOn', (combo) => combo.putAwayOn],
  ['cleaningIntervalDays', (combo) => combo.cleaningIntervalDays?.toString()],
];

/** Returns CSV text that `parseComboCsv` reads back as the same combos. */
export function formatComboCsv(combos: readonly ComboDraft[]): string {
  const headers = EXPORT_COLUMNS.map(([column]) => CSV_COLUMNS[column][0]);
  const rows = combos.map((combo) =>
    EXPORT_COLUMNS.map(([, getText]) => encodeCsvCell(getText(combo) ?? '')),
  );
  // Without the byte order mark, Excel decodes the file with the system's legacy code page.
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse([headers, ...rows])}\r\n`;
}
