import {
  createNameIndex,
  type Named,
  type NameIndex,
  type NameIndexEntry,
} from './createNameIndex';
import { getInkCatalogIndex, type InkAttributes, type NamedInk } from './inkCatalog';
import { getPenCatalogIndex } from './penCatalog';
import { hasAllWords, splitSearchWords } from './textMatching';

const MAX_SUGGESTION_COUNT = 4;

export interface Suggestion {
  name: string;
  /** Whether the name comes from the user's combos rather than from a catalog. */
  isOwn: boolean;
}

export type InkSuggestion = Suggestion & InkAttributes;

/** Indexes `ownNames`, so callers should memoize the result. Of duplicates, the first is kept. */
export function createPenSuggester(ownNames: readonly string[]): (query: string) => Suggestion[] {
  const ownPens = ownNames.map((name) => ({ name }));
  return createSuggester(ownPens, getPenCatalogIndex());
}

/** Indexes `ownInks`, so callers should memoize the result. Of duplicates, the first is kept. */
export function createInkSuggester(
  ownInks: readonly NamedInk[],
): (query: string) => InkSuggestion[] {
  return createSuggester(ownInks, getInkCatalogIndex());
}

function createSuggester<Item extends Named>(
  ownItems: readonly Item[],
  catalogIndex: NameIndex<Item>,
): (query: string) => (Item & Suggestion)[] {
  const ownIndex = createNameIndex(ownItems);
  const ownEntries = [...ownIndex.values()];
  const catalogEntries = [...catalogIndex.values()].filter(
    (entry) => !ownIndex.has(entry.searchKey),
  );

  return (query) => {
    const queryWords = splitSearchWords(query);
    if (queryWords.length === 0) {
      return [];
    }
    return [...findMatches(ownEntries, queryWords), ...findMatches(catalogEntries, queryWords)]
      .slice(0, MAX_SUGGESTION_COUNT)
      .map(({ item, searchKey }) => ({ ...item, isOwn: ownIndex.has(searchKey) }));
  };
}

/** Returns word-prefix matches before infix matches, each group in the order of `entries`. */
function findMatches<Item>(
  entries: readonly NameIndexEntry<Item>[],
  queryWords: readonly string[],
): NameIndexEntry<Item>[] {
  const prefixMatches: NameIndexEntry<Item>[] = [];
  const infixMatches: NameIndexEntry<Item>[] = [];
  for (const entry of entries) {
    if (!hasAllWords(entry.searchKey, queryWords)) {
      continue;
    }
    if (queryWords.every((word) => hasWordPrefix(entry, word))) {
      prefixMatches.push(entry);
    } else {
      infixMatches.push(entry);
    }
    if (prefixMatches.length === MAX_SUGGESTION_COUNT) {
      break;
    }
  }
  return [...prefixMatches, ...infixMatches];
}

/** `prefix` may span several words: "konpeki" starts at the first word of "Kon-peki". */
function hasWordPrefix(entry: NameIndexEntry<unknown>, prefix: string): boolean {
  return entry.wordOffsets.some((offset) => entry.searchKey.startsWith(prefix, offset));
}
