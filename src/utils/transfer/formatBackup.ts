import { type Backup, BACKUP_FORMAT, BACKUP_SCHEMA_VERSION } from './backup';
import { filterByComboId } from './filterByComboId';
import { pickBackupFields } from './pickBackupFields';

/** Returns the JSON text of a backup file. Omits the records and usage of unknown combo IDs. */
export function formatBackup(backup: Backup): string {
  const comboIds = new Set(backup.combos.map((combo) => combo.id));
  const usage = filterByComboId(backup.usage, comboIds);
  const history = Object.fromEntries(
    Object.entries(backup.history).map(([date, scores]) => [
      date,
      filterByComboId(scores, comboIds),
    ]),
  );
  return JSON.stringify({
    format: BACKUP_FORMAT,
    schemaVersion: BACKUP_SCHEMA_VERSION,
    ...pickBackupFields({ ...backup, usage, history }),
  });
}
