import type { DeviceLocale } from '../services';
import type { GuessableField, ImportProblem } from '../transfer/importDraft';
import { formatDateWithYear } from './dates';

const FIELD_LABELS: Record<ImportProblem['field'], string> = {
  pen: 'pen’s name',
  ink: 'ink’s name',
  nickname: 'nickname',
  nib: 'nib',
  inkType: 'ink type',
  wetness: 'wetness',
  paperGrade: 'paper',
  inkColor: 'colour',
  cleaningIntervalDays: 'cleaning interval',
  inkedOn: 'inked date',
  lastUsedOn: 'last used date',
  putAwayOn: 'put away date',
};

export function formatGuessedFields(fields: readonly GuessableField[]): string {
  return `Guessed: ${fields.map((field) => FIELD_LABELS[field]).join(', ')}`;
}

export function formatImportProblem(problem: ImportProblem, locale: DeviceLocale): string {
  const label = FIELD_LABELS[problem.field];
  switch (problem.kind) {
    case 'unknownNib':
      return problem.text === ''
        ? 'Which nib does it have?'
        : `Which nib? The file says “${problem.text}”.`;
    case 'unrecognizedValue':
      return `Inkvane doesn’t know the ${label} “${problem.text}”, so it guessed.`;
    case 'ambiguousDate':
      return `The ${label} “${problem.text}” can be read two ways. Choose one at the top.`;
    case 'unreadableDate':
      return `The ${label} “${problem.text}” can’t be read, so it’s left out.`;
    case 'futureDate':
      return `The ${label}, ${formatDateWithYear(problem.date, locale)}, is in the future.`;
    case 'nameTooLong':
      return `The ${label} is longer than ${problem.maxLength} characters.`;
  }
}
