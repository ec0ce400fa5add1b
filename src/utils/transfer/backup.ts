import type { Combo } from '../domain/combo';
import type { ScoreHistory } from '../domain/scoreHistory';
import type { Preferences } from '../domain/settings';
import type { UsageByComboId } from '../domain/usage';

export const BACKUP_FORMAT = 'inkvane-backup';
export const BACKUP_SCHEMA_VERSION = 1;

export const NOT_A_BACKUP_MESSAGE =
  'This isn’t an Inkvane backup. Pick the .json file that Inkvane made when you backed up.';

export interface Backup {
  /** ISO 8601 timestamp in UTC. */
  createdAt: string;
  combos: Combo[];
  history: ScoreHistory;
  usage: UsageByComboId;
  preferences: Preferences;
}
