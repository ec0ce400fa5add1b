import { getSearchKey } from '../search/textMatching';

/** Returns a function that maps a synonym to its value, ignoring case, spaces and punctuation. */
export function createSynonymParser<Value extends string>(
  synonymsByValue: Record<Value, readonly string[]>,
): (text: string) => Value | undefined {
  const valuesByKey = new Map<string, Value>();
  for (const value in synonymsByValue) {
    for (const synonym of synonymsByValue[value]) valuesByKey.set(getSearchKey(synonym), value);
  }
  return (text) => valuesByKey.get(getSearchKey(text));
}
