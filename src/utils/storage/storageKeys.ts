import type { LocalDate } from '../domain/localDate';

export const APP_KEY_PREFIX = 'inkvane:';

export const COMBOS_KEY = `${APP_KEY_PREFIX}combos`;
export const SETTINGS_KEY = `${APP_KEY_PREFIX}settings`;
export const WEATHER_KEY = `${APP_KEY_PREFIX}weather`;
export const SCORES_KEY_PREFIX = `${APP_KEY_PREFIX}scores:`;
const USAGE_KEY_PREFIX = `${APP_KEY_PREFIX}usage:`;
const RECOVERY_KEY_PREFIX = `${APP_KEY_PREFIX}recovery:`;

export function getScoresKey(date: LocalDate): string {
  return `${SCORES_KEY_PREFIX}${date}`;
}

export function getUsageKey(comboId: string): string {
  return `${USAGE_KEY_PREFIX}${comboId}`;
}

/** The recovery copies of `key` have this prefix, followed by a sequence number. */
export function getRecoveryKeyPrefix(key: string): string {
  return `${RECOVERY_KEY_PREFIX}${key.slice(APP_KEY_PREFIX.length)}:`;
}
