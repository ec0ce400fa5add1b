import type { ComboDraft } from '../domain/combo';
import type { LocalDate } from '../domain/localDate';

export const GUESSABLE_FIELDS = ['nib', 'inkType', 'wetness', 'paperGrade', 'inkColor'] as const;
export const DATE_FIELDS = ['inkedOn', 'lastUsedOn', 'putAwayOn'] as const;

export type GuessableField = (typeof GUESSABLE_FIELDS)[number];
export type DateField = (typeof DATE_FIELDS)[number];
export type NameField = 'pen' | 'ink' | 'nickname';
export type AttributeField = Exclude<GuessableField, 'nib'> | 'cleaningIntervalDays';

export type DateOrder = 'dayFirst' | 'monthFirst';
export type DateOrderByField = Partial<Record<DateField, DateOrder>>;

/** Something that the preview asks about. `text` is the file's text, empty for a blank nib. */
export type ImportProblem =
  | { kind: 'unknownNib'; field: 'nib'; text: string }
  | { kind: 'unrecognizedValue'; field: AttributeField; text: string }
  | {
      kind: 'ambiguousDate';
      field: DateField;
      text: string;
      readings: Record<DateOrder, LocalDate>;
    }
  | { kind: 'unreadableDate'; field: DateField; text: string }
  | { kind: 'futureDate'; field: DateField; date: LocalDate }
  | { kind: 'nameTooLong'; field: NameField; maxLength: number };

export interface ImportDraft extends Omit<ComboDraft, 'inkedOn'> {
  /** Like the other dates, `undefined` when the cell is blank, ambiguous or unreadable. */
  inkedOn?: LocalDate;
  /** The 1-based number that a spreadsheet shows. Unique within a file. */
  rowNumber: number;
  /** The fields whose value comes from a catalog or a default instead of the file. */
  guessedFields: GuessableField[];
  problems: ImportProblem[];
}

export interface SkippedRow {
  rowNumber: number;
  /** The pen's name, else the ink's, else "Row N". */
  label: string;
  /** Shown to the user unchanged. */
  reason: string;
}
