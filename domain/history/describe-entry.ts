import { describeTransactionEntry } from '@/domain/business/describe-transaction-entry';
import { describeTransferEntry } from '@/domain/business/transfer-history';
import { describeCalculationEntry } from '@/domain/calculator/calculation-history';
import { describeFinanceEntry } from '@/domain/finance/finance-history';
import type { HistoryDescription, HistoryEntry } from '@/domain/history/history-entry';
import type { NumberFormat } from '@/domain/numbers/format-number';

/** Returns null when the entry's JSON is unreadable. */
export function describeEntry(
  entry: HistoryEntry,
  format: NumberFormat,
): HistoryDescription | null {
  if (entry.category === 'calc') return describeCalculationEntry(entry, format);
  if (entry.category === 'finance') return describeFinanceEntry(entry, format);
  if (entry.tool === 'export' || entry.tool === 'import') {
    return describeTransferEntry(entry, format);
  }
  return describeTransactionEntry(entry, format);
}
