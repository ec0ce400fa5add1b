import { type Combo, INK_TYPES, NIB_SIZES, PAPER_GRADES, WETNESS_LEVELS } from './combo';
import {
  createEnumGuard,
  createObjectGuard,
  createOptionalGuard,
  isIntegerInRange,
} from './guards';
import { isInkColor } from './inkColors';
import { isLocalDate } from './localDate';

export const NAME_MAX_LENGTH = 60;
export const NICKNAME_MAX_LENGTH = 40;
export const CLEANING_INTERVAL_MAX_DAYS = 365;

/** Counts code points, so that a character outside the Basic Multilingual Plane counts once. */
export function isWithinLength(text: string, maxLength: number): boolean {
  return text.length <= maxLength || Array.from(text).length <= maxLength;
}

export function isCleaningInterval(value: unknown): value is number {
  return isIntegerInRange(value, 1, CLEANING_INTERVAL_MAX_DAYS);
}

function isNonBlankText(value: unknown): value is string {
  return typeof value === 'string' && value.trim() !== '';
}

function isName(value: unknown): boolean {
  return isNonBlankText(value) && isWithinLength(value, NAME_MAX_LENGTH);
}

function isNickname(value: unknown): boolean {
  return isNonBlankText(value) && isWithinLength(value, NICKNAME_MAX_LENGTH);
}

export function isTimestamp(value: unknown): value is string {
  return typeof value === 'string' && !Number.isNaN(Date.parse(value));
}

export const isCombo = createObjectGuard<Combo>({
  id: isNonBlankText,
  pen: isName,
  ink: isName,
  nickname: createOptionalGuard(isNickname),
  nib: createEnumGuard(NIB_SIZES),
  inkType: createEnumGuard(INK_TYPES),
  wetness: createEnumGuard(WETNESS_LEVELS),
  paperGrade: createEnumGuard(PAPER_GRADES),
  paperBrandId: createOptionalGuard(isNonBlankText),
  inkColor: isInkColor,
  inkedOn: isLocalDate,
  lastUsedOn: createOptionalGuard(isLocalDate),
  putAwayOn: createOptionalGuard(isLocalDate),
  cleaningIntervalDays: createOptionalGuard(isCleaningInterval),
  createdAt: isTimestamp,
  updatedAt: isTimestamp,
});
