import { isWithinLength, NAME_MAX_LENGTH, NICKNAME_MAX_LENGTH } from '../domain/comboRules';
import type { ImportDraft, ImportProblem, NameField } from './importDraft';

const NAME_LIMITS = [
  { field: 'pen', maxLength: NAME_MAX_LENGTH },
  { field: 'ink', maxLength: NAME_MAX_LENGTH },
  { field: 'nickname', maxLength: NICKNAME_MAX_LENGTH },
] as const;

export function findNameProblems(names: Pick<ImportDraft, NameField>): ImportProblem[] {
  return NAME_LIMITS.filter(
    ({ field, maxLength }) => !isWithinLength(names[field] ?? '', maxLength),
  ).map((limit) => ({ kind: 'nameTooLong', ...limit }));
}
