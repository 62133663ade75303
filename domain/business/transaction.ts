import type { DateRange } from '@/domain/dates/date-range';
import type { IsoDate } from '@/domain/dates/iso-date';
import { acceptField, rejectField, type FieldResult } from '@/domain/field-result';
import { formatPlainAmount, type MinorUnits } from '@/domain/money';
import { buildSearchText } from '@/domain/search';
import { countCharacters } from '@/domain/text';

export const TRANSACTION_TYPES = ['sale', 'expense', 'purchase'] as const;
export type TransactionType = (typeof TRANSACTION_TYPES)[number];

export const TRANSACTION_TYPE_LABELS: Record<TransactionType, string> = {
  sale: 'Sale',
  expense: 'Expense',
  purchase: 'Purchase',
};

export const TRANSACTION_TYPE_PLURAL_LABELS: Record<TransactionType, string> = {
  sale: 'Sales',
  expense: 'Expenses',
  purchase: 'Purchases',
};

const MAX_NOTE_LENGTH = 200;

/** The fields of a transaction that the user enters. */
export type TransactionDraft = {
  type: TransactionType;
  amount: MinorUnits;
  categoryId: string | null;
  date: IsoDate;
  note: string | null;
};

export type Transaction = TransactionDraft & {
  id: string;
  categoryName: string | null;
  createdAt: number;
  updatedAt: number;
  /** Insertion order. Breaks ties between equal `createdAt` values. */
  sequence: number;
};

/** `dayProfit` covers the whole day, including rows on other pages. A filter can hide it. */
export type LedgerRow = Transaction & { dayProfit?: MinorUnits };

/** An omitted field matches every transaction. */
export type ClassificationFilter = {
  type?: TransactionType;
  /** null matches uncategorised transactions. */
  categoryId?: string | null;
};

export type TransactionFilter = ClassificationFilter & {
  dateRange?: DateRange;
  searchQuery?: string;
};

/** True when `filter` selects by anything but the date. */
export function hasContentFilter({
  type,
  categoryId,
  searchQuery = '',
}: TransactionFilter): boolean {
  return type !== undefined || categoryId !== undefined || searchQuery.trim() !== '';
}

/** Profit is meaningful only over every transaction of a date range. */
export function canShowProfit(filter: TransactionFilter): boolean {
  return !hasContentFilter(filter);
}

/** Trims `text`. An empty note is null. */
export function parseNote(text: string): FieldResult<string | null> {
  const note = text.trim();
  const length = countCharacters(note);
  if (length > MAX_NOTE_LENGTH) {
    return rejectField(`Use at most ${MAX_NOTE_LENGTH} characters (this has ${length})`);
  }
  return acceptField(note === '' ? null : note);
}

export function validateTransactionDate(date: IsoDate, currentDate: IsoDate): FieldResult<IsoDate> {
  return date > currentDate ? rejectField('The date cannot be after today') : acceptField(date);
}

/** Omits the category, which has its own search text, so that a rename updates one row. */
export function buildTransactionSearchText({
  amount,
  note,
}: Pick<TransactionDraft, 'amount' | 'note'>): string {
  return buildSearchText([formatPlainAmount(amount), note]);
}
