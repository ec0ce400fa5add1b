const FORMULA_PATTERN = /^[=+\-@\t\r]/;
const NO_VALUE_PATTERN = /^([-–—?]+|#?n\/a|na|none|null)$/i;

/** Ignores leading apostrophes, so that text which already looks escaped survives a round trip. */
function shouldEscape(text: string): boolean {
  const content = text.replace(/^'+/, '');
  return FORMULA_PATTERN.test(content) || NO_VALUE_PATTERN.test(content);
}

/** Prefixes an apostrophe to text that would be read as a formula or as a blank cell. */
export function encodeCsvCell(text: string): string {
  return shouldEscape(text) ? `'${text}` : text;
}

/** Returns `cell` as one trimmed, unescaped line, or `undefined` when it is blank or like "n/a". */
export function decodeCsvCell(cell: string): string | undefined {
  const text = cell.trim().replace(/ ?\n+ ?/g, ' ');
  if (text === '' || NO_VALUE_PATTERN.test(text)) return undefined;
  return text.startsWith("'") && shouldEscape(text) ? text.slice(1) : text;
}
