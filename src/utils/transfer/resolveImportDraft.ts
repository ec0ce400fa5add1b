import type { ComboDraft } from '../domain/combo';
import type { LocalDate } from '../domain/localDate';
import { DATE_FIELDS, type ImportDraft, type ImportProblem } from './importDraft';

export interface ResolvedImportDraft {
  /** `undefined` while a name is too long, or a date is ambiguous or in the future. */
  comboDraft?: ComboDraft;
  /** The draft's own problems, then its dates after `today`. */
  problems: ImportProblem[];
}

const BLOCKING_KINDS: readonly ImportProblem['kind'][] = [
  'nameTooLong',
  'ambiguousDate',
  'futureDate',
];

function findFutureDates(draft: ImportDraft, today: LocalDate): ImportProblem[] {
  return DATE_FIELDS.flatMap((field) => {
    const date = draft[field];
    return date !== undefined && date > today ? [{ kind: 'futureDate', field, date }] : [];
  });
}

/** Without a date in the file, returns the latest one that the row's other dates allow. */
export function getInkedDate(draft: ImportDraft, today: LocalDate): LocalDate {
  return draft.inkedOn ?? draft.lastUsedOn ?? draft.putAwayOn ?? today;
}

/** Returns every problem of `draft`, and the combo to store unless a problem prevents that. */
export function resolveImportDraft(draft: ImportDraft, today: LocalDate): ResolvedImportDraft {
  const { rowNumber, guessedFields, problems: draftProblems, ...fields } = draft;
  const problems = [...draftProblems, ...findFutureDates(draft, today)];
  if (problems.some((problem) => BLOCKING_KINDS.includes(problem.kind))) return { problems };

  return { comboDraft: { ...fields, inkedOn: getInkedDate(draft, today) }, problems };
}
