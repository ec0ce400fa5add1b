import Papa from 'papaparse';

import { findMaxBy } from '../math';
import { decodeCsvCell } from './cellEncoding';
import type { CsvCells, CsvColumn } from './csvColumns';
import { CSV_MAX_ROWS } from './limits';
import { type HeaderMatch, matchCsvHeaders } from './matchCsvHeaders';
import { TransferError } from './TransferError';

export interface CsvRow {
  /** The 1-based number that a spreadsheet shows. */
  rowNumber: number;
  cells: CsvCells;
  /** The row is wider than the header, so its cells may be in the wrong columns. */
  hasExtraValues: boolean;
}

export interface CsvTable {
  columns: CsvColumn[];
  /** The non-empty rows below the header. */
  rows: CsvRow[];
}

interface RawRow {
  rowNumber: number;
  values: string[];
}

interface HeaderRow extends RawRow {
  matches: HeaderMatch[];
}

const DELIMITERS = [',', ';', '\t', '|'] as const;
const DELIMITER_SAMPLE_LENGTH = 16_384;
const HEADER_SEARCH_ROW_COUNT = 30;

/** Excel reads this line as a directive and does not show it as a row. */
const SEP_LINE_PATTERN = /^"?sep=.*\n/i;

function createQuoteError(rowNumber: number): TransferError {
  return new TransferError(
    `Row ${rowNumber} has a quotation mark (") that isn’t closed or is out of place. Fix it and import the file again.`,
  );
}

function createRowLimitError(): TransferError {
  return new TransferError(
    `This file has more than ${CSV_MAX_ROWS.toLocaleString('en-US')} rows. Remove the rows you don’t need and import it again.`,
  );
}

/** Papa Parse's own detection compares row widths, which a title or commas in names mislead. */
function detectDelimiter(text: string): string {
  const sample = text.trimStart().slice(0, DELIMITER_SAMPLE_LENGTH);
  return findMaxBy<string>(DELIMITERS, (delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, skipEmptyLines: 'greedy' });
    const firstRows = data.slice(0, HEADER_SEARCH_ROW_COUNT);
    return Math.max(0, ...firstRows.map((values) => matchCsvHeaders(values).length));
  });
}

function hasText(values: readonly string[]): boolean {
  return values.some((value) => value.trim() !== '');
}

function parseNonEmptyRows(text: string, delimiter: string): RawRow[] {
  const rows: RawRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits all of `text` before the first step, which delays the row limit.
    fastMode: false,
    step: ({ data: values, errors }) => {
      rowNumber += 1;
      if (errors.length > 0) throw createQuoteError(rowNumber);
      if (hasText(values)) rows.push({ rowNumber, values });
      if (rows.length > CSV_MAX_ROWS + HEADER_SEARCH_ROW_COUNT) throw createRowLimitError();
    },
  });
  return rows;
}

function findHeaderRow(rows: readonly RawRow[]): HeaderRow | undefined {
  const candidates = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((row) => ({ ...row, matches: matchCsvHeaders(row.values) }));
  return findMaxBy(candidates, (row) => row.matches.length);
}

function assertRequiredColumns(columns: readonly CsvColumn[]): void {
  const missingColumns: string[] = [];
  if (!columns.includes('pen') && !columns.includes('penModel')) missingColumns.push('Pen');
  if (!columns.includes('ink')) missingColumns.push('Ink');
  if (missingColumns.length > 0) {
    const description = missingColumns.map((name) => `no “${name}” column`).join(' and ');
    throw new TransferError(
      `This file has ${description}. Check the headings above your pens and import it again.`,
    );
  }
}

function assertUniqueHeaders(header: HeaderRow): void {
  const repeatedMatch = header.matches.find((match) => match.isRepeated);
  if (repeatedMatch) {
    throw new TransferError(
      `This file has more than one “${header.values[repeatedMatch.index]?.trim()}” column. Rename or remove one and import it again.`,
    );
  }
}

function decodeRow({ rowNumber, values }: RawRow, header: HeaderRow, delimiter: string): CsvRow {
  const columnCount = header.values.length;
  const cells: CsvCells = {};
  for (const { column, index } of header.matches) {
    const value = values[index] ?? '';
    // Two stray quotes are valid CSV: the rows between them become one value.
    const containsRow = value.includes('\n') && value.split(delimiter).length >= columnCount;
    if (containsRow) throw createQuoteError(rowNumber);
    cells[column] = decodeCsvCell(value);
  }
  return { rowNumber, cells, hasExtraValues: hasText(values.slice(columnCount)) };
}

/** Finds the delimiter and header of `fileText` and reads its rows. Throws a `TransferError`. */
export function parseCsvTable(fileText: string): CsvTable {
  const text = fileText
    .replace(/^\uFEFF/, '')
    .replace(/\r\n?/g, '\n')
    .replace(SEP_LINE_PATTERN, '');
  const delimiter = detectDelimiter(text);
  const rawRows = parseNonEmptyRows(text, delimiter);

  const header = findHeaderRow(rawRows);
  if (!header) throw new TransferError('This file is empty. Check that you picked the right file.');
  const columns = header.matches.map((match) => match.column);
  assertRequiredColumns(columns);
  assertUniqueHeaders(header);

  const dataRows = rawRows.filter((row) => row.rowNumber > header.rowNumber);
  if (dataRows.length > CSV_MAX_ROWS) throw createRowLimitError();
  return { columns, rows: dataRows.map((row) => decodeRow(row, header, delimiter)) };
}
