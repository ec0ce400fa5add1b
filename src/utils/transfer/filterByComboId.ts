/** Returns the entries of `valuesByComboId` whose key is in `comboIds`. */
export function filterByComboId<T>(
  valuesByComboId: Record<string, T>,
  comboIds: ReadonlySet<string>,
): Record<string, T> {
  return Object.fromEntries(Object.entries(valuesByComboId).filter(([id]) => comboIds.has(id)));
}
