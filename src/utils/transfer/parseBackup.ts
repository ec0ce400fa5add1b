import type { Combo } from '../domain/combo';
import { isTimestamp } from '../domain/comboRules';
import { isIntegerInRange, isObject } from '../domain/guards';
import { isLocalDate } from '../domain/localDate';
import type { DailyScores, ScoreHistory } from '../domain/scoreHistory';
import { type Preferences, preferencesSchema } from '../domain/settings';
import type { UsageByComboId } from '../domain/usage';
import { validateCombos, validateDailyScores, validateUsage } from '../storage/validators';
import { type Backup, BACKUP_FORMAT, BACKUP_SCHEMA_VERSION, NOT_A_BACKUP_MESSAGE } from './backup';
import { filterByComboId } from './filterByComboId';
import { hasBackupMarker } from './hasBackupMarker';
import { pickBackupFields } from './pickBackupFields';
import { TransferError } from './TransferError';

function createCorruptionError(location: string): TransferError {
  return new TransferError(`This backup is damaged ${location}. Try another backup.`);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw hasBackupMarker(text)
      ? new TransferError('This backup is damaged or incomplete. Try another copy of it.')
      : new TransferError(NOT_A_BACKUP_MESSAGE);
  }
}

function assertSupportedVersion(schemaVersion: unknown): void {
  if (!isIntegerInRange(schemaVersion, 1, Infinity)) {
    throw createCorruptionError('at its version number');
  }
  if (schemaVersion > BACKUP_SCHEMA_VERSION) {
    throw new TransferError(
      'This backup is from a newer version of Inkvane. Update the app, then try again.',
    );
  }
}

function parseCombos(value: unknown): Combo[] {
  if (!Array.isArray(value)) throw createCorruptionError('in its list of combos');
  const { value: combos, isCorrupt } = validateCombos(value);
  if (!isCorrupt) return combos;
  const firstInvalidIndex = value.findIndex((item, index) => item !== combos[index]);
  throw createCorruptionError(`at combo ${firstInvalidIndex + 1}`);
}

function isDailyScores(value: unknown): value is DailyScores {
  return !validateDailyScores(value).isCorrupt;
}

function parseHistory(value: unknown, comboIds: ReadonlySet<string>): ScoreHistory {
  if (!isObject(value)) throw createCorruptionError('in its score history');
  const history: ScoreHistory = {};
  for (const [date, allScores] of Object.entries(value)) {
    const scores = isObject(allScores) ? filterByComboId(allScores, comboIds) : undefined;
    if (!isLocalDate(date) || !isDailyScores(scores)) {
      throw createCorruptionError('in its score history');
    }
    history[date] = scores;
  }
  return history;
}

function isUsageByComboId(value: unknown): value is UsageByComboId {
  return (
    isObject(value) && Object.values(value).every((entries) => !validateUsage(entries).isCorrupt)
  );
}

function parseUsage(value: unknown, comboIds: ReadonlySet<string>): UsageByComboId {
  const usage = isObject(value) ? filterByComboId(value, comboIds) : undefined;
  if (!isUsageByComboId(usage)) throw createCorruptionError('in its writing notes');
  return usage;
}

function isPreferences(value: unknown): value is Preferences {
  // A yup object schema accepts `undefined`.
  return isObject(value) && preferencesSchema.isValidSync(value, { strict: true });
}

/** Validates all of `text`, or throws a `TransferError`. Ignores data of unknown combo IDs. */
export function parseBackup(text: string): Backup {
  const file = parseJson(text);
  if (!isObject(file) || file.format !== BACKUP_FORMAT) {
    throw new TransferError(NOT_A_BACKUP_MESSAGE);
  }
  assertSupportedVersion(file.schemaVersion);

  const { createdAt, preferences } = file;
  if (!isTimestamp(createdAt)) throw createCorruptionError('at its date');
  if (!isPreferences(preferences)) throw createCorruptionError('in its settings');

  const combos = parseCombos(file.combos);
  const comboIds = new Set(combos.map((combo) => combo.id));
  const history = parseHistory(file.history, comboIds);
  const usage = parseUsage(file.usage, comboIds);
  return pickBackupFields({ createdAt, combos, history, usage, preferences });
}
