import { unparse } from 'papaparse';

import type { Transaction } from '@/domain/business/transaction';
import type { DateRange } from '@/domain/dates/date-range';
import { formatPlainAmount } from '@/domain/money';

export const CSV_COLUMNS = ['date', 'type', 'category', 'amount', 'note'] as const;
export type CsvColumn = (typeof CSV_COLUMNS)[number];

/** The five values of one CSV row. */
export type ImportedRow = Pick<Transaction, 'date' | 'type' | 'categoryName' | 'amount' | 'note'>;

const LINE_ENDING = '\r\n';

/** Excel reads a file as UTF-8 only when it starts with a byte order mark. */
export const CSV_HEADER = `\uFEFF${CSV_COLUMNS.join(',')}${LINE_ENDING}`;

/** A spreadsheet would run such a cell as a formula, so it is written with a leading apostrophe. */
const FORMULA_PREFIX = /^[=+\-@'\t\r]/;

export function formatCsvRows(rows: ImportedRow[]): string {
  const cells = rows.map(({ date, type, categoryName, amount, note }) => [
    date,
    type,
    categoryName,
    formatPlainAmount(amount),
    note,
  ]);
  return unparse(cells, { newline: LINE_ENDING, escapeFormulae: FORMULA_PREFIX }) + LINE_ENDING;
}

/** Removes the apostrophe that `formatCsvRows` adds, and no other. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PREFIX.test(cell.slice(1)) ? cell.slice(1) : cell;
}

export function formatExportFileName({ startDate, endDate }: DateRange): string {
  return `transactions_${startDate.replaceAll('-', '')}-${endDate.replaceAll('-', '')}.csv`;
}
