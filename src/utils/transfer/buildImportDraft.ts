import { DEFAULT_SETUP } from '../domain/combo';
import { DEFAULT_INK_COLOR } from '../domain/inkColors';
import { findCatalogInk } from '../search/inkCatalog';
import { findNameProblems } from './findNameProblems';
import { type DateOrderByField, GUESSABLE_FIELDS, type ImportDraft } from './importDraft';
import { guessPaperGrade } from './paperNames';
import type { CsvRow } from './parseCsvTable';
import { parseRowAttributes } from './parseRowAttributes';
import { parseRowDates } from './parseRowDates';

/** A row with its full names, each empty when the row has none. */
export interface NamedRow extends CsvRow {
  pen: string;
  ink: string;
}

/** Takes each attribute from the row, else from a catalog, else from the defaults. */
export function buildImportDraft(row: NamedRow, orderByField: DateOrderByField): ImportDraft {
  const { rowNumber, pen, ink, cells } = row;
  const names = { pen, ink, nickname: cells.nickname };
  const { attributes, problems: attributeProblems } = parseRowAttributes(cells);
  const { dates, problems: dateProblems } = parseRowDates(cells, orderByField);
  const catalogInk = findCatalogInk(ink);
  const paperText = cells.paperBrand ?? cells.paper ?? '';

  return {
    rowNumber,
    ...names,
    ...attributes,
    ...dates,
    nib: attributes.nib ?? DEFAULT_SETUP.nib,
    inkType: attributes.inkType ?? catalogInk?.inkType ?? DEFAULT_SETUP.inkType,
    wetness: attributes.wetness ?? catalogInk?.wetness ?? DEFAULT_SETUP.wetness,
    inkColor: attributes.inkColor ?? catalogInk?.inkColor ?? DEFAULT_INK_COLOR,
    paperGrade: attributes.paperGrade ?? guessPaperGrade(paperText) ?? DEFAULT_SETUP.paperGrade,
    guessedFields: GUESSABLE_FIELDS.filter((field) => attributes[field] === undefined),
    problems: [...findNameProblems(names), ...attributeProblems, ...dateProblems],
  };
}
