import { getSearchKey } from '../search/textMatching';
import { CSV_COLUMNS, type CsvColumn } from './csvColumns';

export interface HeaderMatch {
  column: CsvColumn;
  index: number;
  /** The same header occurs again at a higher index. */
  isRepeated: boolean;
}

const COLUMN_KEYS = Object.entries(CSV_COLUMNS).map(([column, headers]) => ({
  column: column as CsvColumn,
  acceptedKeys: headers.map(getSearchKey),
}));

/** Returns the known columns among `headers`, ignoring case, spaces and punctuation. */
export function matchCsvHeaders(headers: readonly string[]): HeaderMatch[] {
  const headerKeys = headers.map(getSearchKey);
  return COLUMN_KEYS.flatMap(({ column, acceptedKeys }) => {
    const key = acceptedKeys.find((acceptedKey) => headerKeys.includes(acceptedKey));
    if (key === undefined) return [];
    const index = headerKeys.indexOf(key);
    return [{ column, index, isRepeated: headerKeys.lastIndexOf(key) !== index }];
  });
}
