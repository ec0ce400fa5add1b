import type { Combo } from '../domain/combo';
import type { LocalDate } from '../domain/localDate';
import { findDuplicateRowNumbers, getDuplicateKey } from './findDuplicateRowNumbers';
import type { ImportDraft, SkippedRow } from './importDraft';
import type { ParsedComboCsv } from './parseComboCsv';
import { resolveImportDraft } from './resolveImportDraft';

export interface PreviewRow {
  draft: ImportDraft;
  isSelected: boolean;
  /** A stored combo may be this row, edited during or since an earlier import. */
  hasSimilarCombo: boolean;
}

export interface ImportPreview {
  /** The rows with problems first, otherwise in the file's order. */
  rows: PreviewRow[];
  skippedRows: SkippedRow[];
}

interface Collection {
  combos: readonly Combo[];
  availableSlotCount: number;
  today: LocalDate;
}

/** An overlong name was shortened if it was imported before, so only the other name can match. */
function hasShortenedCopy({ pen, ink, problems }: ImportDraft, combos: readonly Combo[]): boolean {
  const overlongFields = problems
    .filter(({ kind }) => kind === 'nameTooLong')
    .map(({ field }) => field);
  if (overlongFields.includes('pen')) return combos.some((combo) => combo.ink === ink);
  return overlongFields.includes('ink') && combos.some((combo) => combo.pen === pen);
}

/** Skips the rows that the collection already holds, and selects as many new rows as fit. */
export function buildImportPreview(
  { drafts, skippedRows }: ParsedComboCsv,
  { combos, availableSlotCount, today }: Collection,
): ImportPreview {
  const duplicateRowNumbers = findDuplicateRowNumbers(drafts, combos);
  const duplicateRows = drafts
    .filter((draft) => duplicateRowNumbers.has(draft.rowNumber))
    .map(({ rowNumber, pen }) => ({ rowNumber, label: pen, reason: 'Already in your collection' }));

  const storedKeys = new Set(combos.map(getDuplicateKey));
  const rows = drafts
    .filter((draft) => !duplicateRowNumbers.has(draft.rowNumber))
    .map((draft) => ({
      draft,
      isSelected: false,
      hasSimilarCombo: storedKeys.has(getDuplicateKey(draft)) || hasShortenedCopy(draft, combos),
    }));
  for (const row of rows
    .filter(({ hasSimilarCombo }) => !hasSimilarCombo)
    .slice(0, availableSlotCount)) {
    row.isSelected = true;
  }

  const problemRows = new Set(
    rows.filter(({ draft }) => resolveImportDraft(draft, today).problems.length > 0),
  );
  return {
    rows: [...problemRows, ...rows.filter((row) => !problemRows.has(row))],
    skippedRows: [...skippedRows, ...duplicateRows].sort(
      (first, second) => first.rowNumber - second.rowNumber,
    ),
  };
}
