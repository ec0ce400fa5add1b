import type { LocalDate } from './localDate';
import type { UsageEntry, WritingNote } from './usage';

export function addUse(entries: UsageEntry[], date: LocalDate): UsageEntry[] {
  if (entries.some((entry) => entry.date === date)) return entries;
  return [...entries, { date }].sort((first, second) => (first.date < second.date ? -1 : 1));
}

export function removeUse(entries: UsageEntry[], date: LocalDate): UsageEntry[] {
  return entries.filter((entry) => entry.date !== date);
}

/** Sets or clears the note of `date`. A note implies a use on that date. */
export function setNote(
  entries: UsageEntry[],
  date: LocalDate,
  note: WritingNote | undefined,
): UsageEntry[] {
  return addUse(entries, date).map((entry) => (entry.date === date ? { date, note } : entry));
}
