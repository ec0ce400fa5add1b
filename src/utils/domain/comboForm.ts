import { object, string, type StringSchema } from 'yup';

import { type ComboDraft, type ComboSetup, DEFAULT_SETUP } from './combo';
import {
  CLEANING_INTERVAL_MAX_DAYS,
  isCleaningInterval,
  isWithinLength,
  NAME_MAX_LENGTH,
  NICKNAME_MAX_LENGTH,
} from './comboRules';
import { DEFAULT_INK_COLOR } from './inkColors';
import type { LocalDate } from './localDate';

/** The fields of a combo that the form edits. */
export type ComboFields = Omit<ComboDraft, 'lastUsedOn' | 'putAwayOn'>;

/** `ComboFields` as typed: untrimmed, with an empty string for an absent value. */
export interface ComboFormValues extends ComboSetup {
  pen: string;
  ink: string;
  nickname: string;
  inkColor: string;
  inkedOn: LocalDate;
  cleaningIntervalDays: string;
}

/** In the order in which the form shows them. */
export const TEXT_FIELD_NAMES = ['pen', 'ink', 'nickname', 'cleaningIntervalDays'] as const;

export type TextFieldName = (typeof TEXT_FIELD_NAMES)[number];

/** Also removes zero-width spaces, which pasted text can hold and `trim` keeps. */
function trimText(text: string): string {
  return text.replace(/\u200B/g, '').trim();
}

function createTextSchema(maxLength: number): StringSchema {
  return string()
    .transform(trimText)
    .test('maxLength', `Use ${maxLength} characters or fewer`, (text = '') =>
      isWithinLength(text, maxLength),
    );
}

export const comboFormSchema = object({
  pen: createTextSchema(NAME_MAX_LENGTH).required('Enter the pen’s name'),
  ink: createTextSchema(NAME_MAX_LENGTH).required('Enter the ink’s name'),
  nickname: createTextSchema(NICKNAME_MAX_LENGTH),
  cleaningIntervalDays: string()
    .trim()
    .test(
      'range',
      `Enter 1 to ${CLEANING_INTERVAL_MAX_DAYS} days`,
      (text) => !text || isCleaningInterval(Number(text)),
    ),
});

export function createDefaultFields(today: LocalDate): ComboFields {
  return { ...DEFAULT_SETUP, pen: '', ink: '', inkColor: DEFAULT_INK_COLOR, inkedOn: today };
}

export function convertToFormValues(fields: ComboFields): ComboFormValues {
  return {
    pen: fields.pen,
    ink: fields.ink,
    nickname: fields.nickname ?? '',
    inkColor: fields.inkColor,
    nib: fields.nib,
    inkType: fields.inkType,
    wetness: fields.wetness,
    paperGrade: fields.paperGrade,
    paperBrandId: fields.paperBrandId,
    inkedOn: fields.inkedOn,
    cleaningIntervalDays: fields.cleaningIntervalDays?.toString() ?? '',
  };
}

/** `values` must have passed `comboFormSchema`. */
export function convertFromFormValues(values: ComboFormValues): ComboFields {
  return {
    ...values,
    pen: trimText(values.pen),
    ink: trimText(values.ink),
    nickname: trimText(values.nickname) || undefined,
    cleaningIntervalDays: Number(values.cleaningIntervalDays) || undefined,
  };
}
