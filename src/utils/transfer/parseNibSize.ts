import type { NibSize } from '../domain/combo';
import { splitSearchWords } from '../search/textMatching';

const STUB_PATTERN = /(\b|\d)(stub|italic|music|calligraphy)\b/;

/** A width from 1.0 to 3.9 mm. Narrower widths mean different sizes to different makers. */
const STUB_WIDTH_PATTERN = /(^|[^\d.,#])[1-3][.,]\d{1,2}(?!\d)/;

/** Compound names come first, because "extra fine" and "medium fine" contain other sizes. */
const SIZE_PATTERNS: readonly [NibSize, RegExp][] = [
  ['EF', /\b((extra|ultra|x+) ?fine|(u?e|ee|se|x+) ?f|needlepoint)\b/g],
  ['BB', /\b((double|triple|extra) ?broad|o?bbb?|[23]b)\b/g],
  ['F', /\b(med(ium)? ?fine|fine ?med(ium)?|m ?f|s?f ?m|fine|s?f)\b/g],
  ['M', /\b(med(ium)?|[so]?m)\b/g],
  ['B', /\b(broad|bold|[so]?b)\b/g],
];

function findNamedSizes(words: string): NibSize[] {
  const sizes: NibSize[] = [];
  let remainingWords = words;
  for (const [size, pattern] of SIZE_PATTERNS) {
    const unmatchedWords = remainingWords.replace(pattern, '');
    if (unmatchedWords !== remainingWords) sizes.push(size);
    remainingWords = unmatchedWords;
  }
  return sizes;
}

/** Reads a description such as "14k Extra-Fine". Returns `undefined` for no size or several. */
export function parseNibSize(text: string): NibSize | undefined {
  const words = splitSearchWords(text).join(' ');
  if (STUB_PATTERN.test(words)) return 'Stub';

  const sizes = findNamedSizes(words);
  if (sizes.length === 0 && STUB_WIDTH_PATTERN.test(text)) return 'Stub';
  return sizes.length === 1 ? sizes[0] : undefined;
}
