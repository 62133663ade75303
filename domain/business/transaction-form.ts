import type { Category } from '@/domain/business/category';
import {
  parseNote,
  validateTransactionDate,
  type Transaction,
  type TransactionDraft,
  type TransactionType,
} from '@/domain/business/transaction';
import type { IsoDate } from '@/domain/dates/iso-date';
import { acceptField, combineFields, type FormResult } from '@/domain/field-result';
import { formatEditableAmount, parseAmount } from '@/domain/money';
import type { NumberFormat } from '@/domain/numbers/format-number';

export type TransactionFormValues = Omit<TransactionDraft, 'amount' | 'date' | 'note'> & {
  /** null follows the current date, so a form left open overnight does not backdate. */
  date: IsoDate | null;
  amountText: string;
  noteText: string;
};

export type DefaultCategoryIds = Record<TransactionType, string | null>;

/**
 * Returns the category last used for `type` or, before its first transaction, its first
 * category.
 */
export function selectDefaultCategoryId(
  type: TransactionType,
  categories: Category[],
  lastSaved: Transaction | null,
): string | null {
  if (lastSaved) return lastSaved.categoryId;
  return categories.find((category) => category.type === type)?.id ?? null;
}

export function createFormValues(draft: TransactionDraft): TransactionFormValues {
  const { type, amount, categoryId, date, note } = draft;
  return { type, categoryId, date, amountText: formatEditableAmount(amount), noteText: note ?? '' };
}

export function parseTransactionForm(
  values: TransactionFormValues,
  currentDate: IsoDate,
  format: NumberFormat,
): FormResult<TransactionDraft> {
  return combineFields({
    type: acceptField(values.type),
    categoryId: acceptField(values.categoryId),
    amount: parseAmount(values.amountText, { format }),
    date: validateTransactionDate(values.date ?? currentDate, currentDate),
    note: parseNote(values.noteText),
  });
}
