import type { ComboDraft, Paper } from '../domain/combo';
import { getSearchKey } from '../search/textMatching';
import type { ImportDraft } from './importDraft';

export function getDuplicateKey({ pen, ink }: Pick<ComboDraft, 'pen' | 'ink'>): string {
  return `${getSearchKey(pen)}|${getSearchKey(ink)}`;
}

/** Compares grades unless both have a brand, because a free user's combo stores only the grade. */
function isSamePaper(first: Paper, second: Paper): boolean {
  return first.paperBrandId && second.paperBrandId
    ? first.paperBrandId === second.paperBrandId
    : first.paperGrade === second.paperGrade;
}

/** Ignores what the file does not state, which the user may have set during an earlier import. */
function hasStatedValues(combo: ComboDraft, draft: ImportDraft): boolean {
  const { guessedFields, nickname } = draft;
  return (
    (guessedFields.includes('nib') || draft.nib === combo.nib) &&
    (guessedFields.includes('paperGrade') || isSamePaper(draft, combo)) &&
    (nickname === undefined || getSearchKey(nickname) === getSearchKey(combo.nickname ?? ''))
  );
}

/**
 * Returns the row numbers of the drafts that `combos` already holds. Drafts are not compared with
 * each other, because a collection can hold identical combos.
 */
export function findDuplicateRowNumbers(
  drafts: readonly ImportDraft[],
  combos: readonly ComboDraft[],
): Set<number> {
  const combosByKey = new Map<string, ComboDraft[]>();
  for (const combo of combos) {
    const key = getDuplicateKey(combo);
    const group = combosByKey.get(key) ?? [];
    group.push(combo);
    combosByKey.set(key, group);
  }
  const duplicates = drafts.filter((draft) =>
    combosByKey.get(getDuplicateKey(draft))?.some((combo) => hasStatedValues(combo, draft)),
  );
  return new Set(duplicates.map((draft) => draft.rowNumber));
}
