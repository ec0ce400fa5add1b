import type { CareDates } from '../domain/combo';
import type { CsvCells } from './csvColumns';
import { DATE_FIELDS, type DateOrderByField, type ImportProblem } from './importDraft';
import { parseDateReadings } from './parseDateReadings';

interface RowDates {
  dates: Partial<CareDates>;
  problems: ImportProblem[];
}

/** Returns either a date or a problem for each date cell that is not blank. */
export function parseRowDates(cells: CsvCells, orderByField: DateOrderByField): RowDates {
  const dates: Partial<CareDates> = {};
  const problems: ImportProblem[] = [];
  for (const field of DATE_FIELDS) {
    const text = cells[field];
    if (text === undefined) continue;

    const { dayFirst, monthFirst } = parseDateReadings(text);
    const order = orderByField[field];
    if (!dayFirst && !monthFirst) {
      problems.push({ kind: 'unreadableDate', field, text });
    } else if (!dayFirst || !monthFirst || dayFirst === monthFirst) {
      dates[field] = dayFirst ?? monthFirst;
    } else if (order) {
      dates[field] = order === 'dayFirst' ? dayFirst : monthFirst;
    } else {
      problems.push({ kind: 'ambiguousDate', field, text, readings: { dayFirst, monthFirst } });
    }
  }
  return { dates, problems };
}
