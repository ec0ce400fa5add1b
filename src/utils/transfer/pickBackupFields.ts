import type { Combo } from '../domain/combo';
import type { Preferences } from '../domain/settings';
import type { UsageEntry, WritingNote } from '../domain/usage';
import type { Conditions } from '../domain/weather';
import type { Backup } from './backup';

/** Requires the optional keys too, so that a new field of `T` cannot be left out of backups. */
type AllFields<T> = T & Record<keyof T, unknown>;

function pickComboFields(combo: Combo): AllFields<Combo> {
  return {
    id: combo.id,
    pen: combo.pen,
    ink: combo.ink,
    nickname: combo.nickname,
    nib: combo.nib,
    inkType: combo.inkType,
    wetness: combo.wetness,
    paperGrade: combo.paperGrade,
    paperBrandId: combo.paperBrandId,
    inkColor: combo.inkColor,
    inkedOn: combo.inkedOn,
    lastUsedOn: combo.lastUsedOn,
    putAwayOn: combo.putAwayOn,
    cleaningIntervalDays: combo.cleaningIntervalDays,
    createdAt: combo.createdAt,
    updatedAt: combo.updatedAt,
  };
}

function pickPreferenceFields(preferences: Preferences): AllFields<Preferences> {
  const { unit, environment, roomTempC, hasAirConditioning, alertOn, alertTime } = preferences;
  return { unit, environment, roomTempC, hasAirConditioning, alertOn, alertTime };
}

function pickConditionFields({ tempC, rhPct, dewPointC }: Conditions): AllFields<Conditions> {
  return { tempC, rhPct, dewPointC };
}

function pickNoteFields({ outcome, conditions }: WritingNote): AllFields<WritingNote> {
  return { outcome, conditions: conditions && pickConditionFields(conditions) };
}

function pickUsageFields({ date, note }: UsageEntry): AllFields<UsageEntry> {
  return { date, note: note && pickNoteFields(note) };
}

/**
 * Copies the declared fields only. Structural typing accepts `Settings` as `Preferences` and
 * `WeatherSnapshot` as `Conditions`, and both hold coordinates.
 */
export function pickBackupFields(backup: Backup): Backup {
  return {
    createdAt: backup.createdAt,
    preferences: pickPreferenceFields(backup.preferences),
    combos: backup.combos.map(pickComboFields),
    usage: Object.fromEntries(
      Object.entries(backup.usage).map(([id, entries]) => [id, entries.map(pickUsageFields)]),
    ),
    history: backup.history,
  };
}
