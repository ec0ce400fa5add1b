import type { Backup } from './backup';

/** Returns `backup` with a new ID for each combo, also in its history and usage. */
export function assignNewComboIds(backup: Backup, generateId: () => string): Backup {
  const idPairs = backup.combos.map((combo) => ({ combo, newId: generateId() }));

  function replaceKeys<T>(valuesByComboId: Record<string, T>): Record<string, T> {
    const result: Record<string, T> = {};
    for (const { combo, newId } of idPairs) {
      const value = valuesByComboId[combo.id];
      if (value !== undefined) result[newId] = value;
    }
    return result;
  }

  return {
    ...backup,
    combos: idPairs.map(({ combo, newId }) => ({ ...combo, id: newId })),
    usage: replaceKeys(backup.usage),
    history: Object.fromEntries(
      Object.entries(backup.history).map(([date, scores]) => [date, replaceKeys(scores)]),
    ),
  };
}
