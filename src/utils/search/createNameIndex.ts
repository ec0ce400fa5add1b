import { splitSearchWords } from './textMatching';

export interface Named {
  name: string;
}

export interface NameIndexEntry<Item> {
  item: Item;
  searchKey: string;
  /** The offset in `searchKey` at which each word of the name starts. */
  wordOffsets: readonly number[];
}

export type NameIndex<Item> = ReadonlyMap<string, NameIndexEntry<Item>>;

/** Indexes `items` by search key, in their order. Of items with equal keys, the first is kept. */
export function createNameIndex<Item extends Named>(items: readonly Item[]): NameIndex<Item> {
  const index = new Map<string, NameIndexEntry<Item>>();
  for (const item of items) {
    const entry = createEntry(item);
    if (!index.has(entry.searchKey)) {
      index.set(entry.searchKey, entry);
    }
  }
  return index;
}

function createEntry<Item extends Named>(item: Item): NameIndexEntry<Item> {
  const wordOffsets: number[] = [];
  let searchKey = '';
  for (const word of splitSearchWords(item.name)) {
    wordOffsets.push(searchKey.length);
    searchKey += word;
  }
  return { item, searchKey, wordOffsets };
}
