import { splitSearchWords } from '../search/textMatching';

function containsPhrase(text: string, phrase: string): boolean {
  return ` ${splitSearchWords(text).join(' ')} `.includes(
    ` ${splitSearchWords(phrase).join(' ')} `,
  );
}

function appendNamePart(name: string, part: string | undefined): string {
  if (!part) return name;
  if (name === '' || containsPhrase(part, name)) return part;
  return containsPhrase(name, part) ? name : `${name} ${part}`;
}

/** Joins a name that spans columns, without repetition: "Lamy" + "Lamy Safari" is "Lamy Safari". */
export function joinNameParts(parts: readonly (string | undefined)[]): string {
  return parts.reduce(appendNamePart, '');
}
