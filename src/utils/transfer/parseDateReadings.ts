import moment from 'moment';

import { addDays, isLocalDate, type LocalDate } from '../domain/localDate';
import type { DateOrder } from './importDraft';

const TIME_PATTERN = /[t\s]\d{1,2}:\d{2}.*$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL_PATTERN = /(\d)(st|nd|rd|th)\b( of\b)?/;
const SEPARATOR_PATTERN = /[\s,./\-–年月日]+/g;

/** Strict D and M reject a leading zero. The last number keeps it, because it can be a year. */
const LEADING_ZERO_PATTERN = /\b0(?=\d )/g;

/** Excel's day numbers from 1982 to 2064. */
const EXCEL_SERIAL_PATTERN = /^[3-5]\d{4}([.,]\d+)?$/;
const EXCEL_EPOCH = '1899-12-30';

/** An earlier date is a typing error or a spreadsheet's rendering of zero. */
const MIN_DATE = '1971-01-01';

const UNAMBIGUOUS_FORMATS = [
  'YYYY M D',
  'YYYY M DD',
  'YYYYMMDD',
  'YYYY MMM D',
  'YYYY MMM DD',
  'D MMM YYYY',
  'D MMM YY',
  'D MMMM YYYY',
  'D MMMM YY',
  'MMM D YYYY',
  'MMM D YY',
  'MMMM D YYYY',
  'MMMM D YY',
];

/** Reduces "Sun, 06-Sept-2026 10:30" to "6 sep 2026". */
function normalizeDateText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(TIME_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(ORDINAL_PATTERN, '$1')
    .replace(SEPARATOR_PATTERN, ' ')
    .replace(LEADING_ZERO_PATTERN, '')
    .replace(/\bsept\b/, 'sep')
    .trim();
}

function parseWithFormats(text: string, formats: string[]): LocalDate | undefined {
  const date = moment.utc(normalizeDateText(text), formats, 'en', true).format('YYYY-MM-DD');
  return isLocalDate(date) && date >= MIN_DATE ? date : undefined;
}

function parseUnambiguousDate(text: string): LocalDate | undefined {
  if (EXCEL_SERIAL_PATTERN.test(text)) return addDays(EXCEL_EPOCH, Number.parseInt(text, 10));
  // Most files hold ISO dates, and trying every format is far slower than this test.
  if (text >= MIN_DATE && isLocalDate(text)) return text;
  return parseWithFormats(text, UNAMBIGUOUS_FORMATS);
}

/** Returns the date that `text` means in each order. An invalid reading is `undefined`. */
export function parseDateReadings(text: string): Partial<Record<DateOrder, LocalDate>> {
  const date = parseUnambiguousDate(text);
  return {
    dayFirst: date ?? parseWithFormats(text, ['D M YYYY', 'D M YY']),
    monthFirst: date ?? parseWithFormats(text, ['M D YYYY', 'M D YY']),
  };
}
