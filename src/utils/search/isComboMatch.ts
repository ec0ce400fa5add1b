import type { Combo } from '../domain/combo';
import { formatSetup } from '../format/labels';
import { getSearchKey, hasAllWords } from './textMatching';

/** Combos are immutable, so each one's text is normalized once, not on every keystroke. */
const searchKeyCache = new WeakMap<Combo, string>();

function buildSearchKey(combo: Combo): string {
  return [combo.nickname ?? '', combo.pen, combo.ink, formatSetup(combo)]
    .map(getSearchKey)
    .join(' ');
}

export function isComboMatch(combo: Combo, queryWords: readonly string[]): boolean {
  const searchKey = searchKeyCache.get(combo) ?? buildSearchKey(combo);
  searchKeyCache.set(combo, searchKey);
  return hasAllWords(searchKey, queryWords);
}
