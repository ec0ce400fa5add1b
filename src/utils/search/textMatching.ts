const LATIN_ACCENTS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['’]/g;
const WORD_SEPARATORS = /[\s\-‐–—_.,;:!?/\\|&+#*"“”()<>[\]·・]+/;

/** Splits `text` into lower-case words without Latin accents or punctuation. */
export function splitSearchWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .replace(LATIN_ACCENTS, '')
    .replace(APOSTROPHES, '')
    .toLowerCase()
    .split(WORD_SEPARATORS)
    .filter((word) => word !== '');
}

/** Returns a key that ignores case, accents, spaces and punctuation: "Kon-peki" is "konpeki". */
export function getSearchKey(text: string): string {
  return splitSearchWords(text).join('');
}

/** Tests whether `searchKey` contains each of `queryWords`, in any order. */
export function hasAllWords(searchKey: string, queryWords: readonly string[]): boolean {
  return queryWords.every((word) => searchKey.includes(word));
}

/** Tests whether one name holds every word of the other, as "Pilot Kon-peki" does of "kon peki". */
export function isSameProduct(firstName: string, secondName: string): boolean {
  const firstWords = splitSearchWords(firstName);
  const secondWords = splitSearchWords(secondName);
  if (firstWords.length === 0 || secondWords.length === 0) return false;
  return (
    hasAllWords(firstWords.join(''), secondWords) || hasAllWords(secondWords.join(''), firstWords)
  );
}
