import type { CsvColumn } from './csvColumns';
import { DATE_FIELDS, type DateOrder, type DateOrderByField } from './importDraft';
import type { CsvRow } from './parseCsvTable';

const YEAR_LAST_PATTERN = /\b(\d{1,2})[./\- ]+(\d{1,2})[./\- ]+\d{2,4}\b(?!:)/;
const MONTH_COUNT = 12;

function findImpliedOrder(text: string): DateOrder | undefined {
  const match = YEAR_LAST_PATTERN.exec(text);
  if (!match) return undefined;
  const canFirstBeMonth = Number(match[1]) <= MONTH_COUNT;
  const canSecondBeMonth = Number(match[2]) <= MONTH_COUNT;
  if (canFirstBeMonth === canSecondBeMonth) return undefined;
  return canFirstBeMonth ? 'monthFirst' : 'dayFirst';
}

function listImpliedOrders(rows: readonly CsvRow[], columns: readonly CsvColumn[]): DateOrder[] {
  const texts = columns.flatMap((column) => rows.flatMap((row) => row.cells[column] ?? []));
  return Array.from(new Set(texts.flatMap((text) => findImpliedOrder(text) ?? [])));
}

/**
 * Infers each date column's order from values such as 20/12/2026. A column without such a value
 * follows the other date columns. Missing or conflicting evidence gives no order.
 */
export function inferDateOrders(rows: readonly CsvRow[]): DateOrderByField {
  const fileOrders = listImpliedOrders(rows, [...DATE_FIELDS, 'cleanedOn']);
  const orderByField: DateOrderByField = {};
  for (const field of DATE_FIELDS) {
    const columnOrders = listImpliedOrders(rows, [field]);
    const orders = columnOrders.length > 0 ? columnOrders : fileOrders;
    orderByField[field] = orders.length === 1 ? orders[0] : undefined;
  }
  return orderByField;
}
