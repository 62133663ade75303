import { parseCsvDate, type DateOrder } from '@/domain/business/csv/parse-csv-date';
import type { DateCellParser } from '@/domain/business/csv/parse-record';
import { validateTransactionDate } from '@/domain/business/transaction';
import type { IsoDate } from '@/domain/dates/iso-date';
import { rejectField } from '@/domain/field-result';

/** What one date cell means in each order. null means that it is no date in that order. */
type DateReadings = Record<DateOrder, IsoDate | null> & { firstLine: number };

/** The readings of each distinct date cell in a file. */
export type DateIndex = Map<string, DateReadings>;

const MIXED_ORDER_MESSAGES: Record<DateOrder, string> = {
  dayFirst: 'Put the day before the month, as in the rest of the file',
  monthFirst: 'Put the month before the day, as in the rest of the file',
};

export function indexDateCell(dateIndex: DateIndex, cell: string, line: number): void {
  if (dateIndex.has(cell)) return;
  dateIndex.set(cell, {
    dayFirst: parseCsvDate(cell, 'dayFirst'),
    monthFirst: parseCsvDate(cell, 'monthFirst'),
    firstLine: line,
  });
}

/** Returns the order of the first date that is valid in only one order, such as 31/03/2026. */
export function findProvenOrder(dateIndex: DateIndex): DateOrder | undefined {
  for (const { dayFirst, monthFirst } of dateIndex.values()) {
    if (dayFirst && !monthFirst) return 'dayFirst';
    if (monthFirst && !dayFirst) return 'monthFirst';
  }
  return undefined;
}

export function findAmbiguousDate(
  dateIndex: DateIndex,
): { line: number; value: string } | undefined {
  for (const [value, { dayFirst, monthFirst, firstLine }] of dateIndex) {
    if (dayFirst !== monthFirst) return { line: firstLine, value };
  }
  return undefined;
}

export function createDateCellParser(
  dateIndex: DateIndex,
  dateOrder: DateOrder,
  currentDate: IsoDate,
): DateCellParser {
  return (cell) => {
    const readings = dateIndex.get(cell);
    const date = readings?.[dateOrder];
    if (date) return validateTransactionDate(date, currentDate);
    if (readings?.dayFirst ?? readings?.monthFirst) {
      return rejectField(MIXED_ORDER_MESSAGES[dateOrder]);
    }
    return rejectField('Use a real date, like 2026-03-31 or 31/03/2026');
  };
}
