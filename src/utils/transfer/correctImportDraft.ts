import type { ComboDraft } from '../domain/combo';
import { findNameProblems } from './findNameProblems';
import type { ImportDraft } from './importDraft';

/** Applies the user's `changes`. Each field in `changes` loses its guessed mark and its problems. */
export function correctImportDraft(draft: ImportDraft, changes: Partial<ComboDraft>): ImportDraft {
  // The file's brand would take precedence over a corrected grade.
  const paperBrandId = 'paperGrade' in changes ? undefined : draft.paperBrandId;
  const correctedDraft = { ...draft, paperBrandId, ...changes };
  const remainingProblems = draft.problems.filter(
    (problem) => problem.kind !== 'nameTooLong' && !(problem.field in changes),
  );
  return {
    ...correctedDraft,
    guessedFields: draft.guessedFields.filter((field) => !(field in changes)),
    problems: [...findNameProblems(correctedDraft), ...remainingProblems],
  };
}
