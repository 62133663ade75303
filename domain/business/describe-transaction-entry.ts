import { UNCATEGORISED_NAME } from '@/domain/business/category';
import { TRANSACTION_TYPE_LABELS } from '@/domain/business/transaction';
import {
  parseTransactionEntry,
  type TransactionSnapshot,
} from '@/domain/business/transaction-history';
import { formatDate } from '@/domain/dates/format-date';
import { getLocalDate } from '@/domain/dates/iso-date';
import type { HistoryDescription, HistoryEntry } from '@/domain/history/history-entry';
import { formatMinorUnits } from '@/domain/money';
import type { NumberFormat } from '@/domain/numbers/format-number';
import { createExcerpt, joinDetails } from '@/domain/text';

export function describeTransactionEntry(
  entry: HistoryEntry,
  format: NumberFormat,
): HistoryDescription | null {
  const change = parseTransactionEntry(entry);
  if (change === null) return null;

  const current = change.snapshot;
  const previous = change.previous ?? current;
  const isDateNotable =
    current.date !== previous.date || current.date !== getLocalDate(entry.createdAt);

  /** Returns "old → new" for a field that an edit changed, and its one value otherwise. */
  function describeField(formatField: (snapshot: TransactionSnapshot) => string): string {
    const [previousText, currentText] = [formatField(previous), formatField(current)];
    return previousText === currentText ? currentText : `${previousText} → ${currentText}`;
  }

  return {
    title: entry.title,
    summary: joinDetails([
      current.type === previous.type
        ? null
        : describeField(({ type }) => TRANSACTION_TYPE_LABELS[type]),
      describeField(({ amount }) => formatMinorUnits(amount, format)),
      describeField(({ categoryName }) => categoryName ?? UNCATEGORISED_NAME),
      isDateNotable ? describeField(({ date }) => formatDate(date)) : null,
      current.note === previous.note
        ? createExcerpt(current.note ?? '')
        : describeField(({ note }) => note ?? 'no note'),
    ]),
  };
}
