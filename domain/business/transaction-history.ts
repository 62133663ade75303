import { UNCATEGORISED_NAME } from '@/domain/business/category';
import {
  TRANSACTION_TYPE_LABELS,
  TRANSACTION_TYPES,
  type Transaction,
} from '@/domain/business/transaction';
import { isIsoDate } from '@/domain/dates/iso-date';
import type { HistoryEntryDraft } from '@/domain/history/history-entry';
import { formatPlainAmount, isMinorUnits } from '@/domain/money';
import { buildSearchText } from '@/domain/search';
import { hasShape, isNullOr, isOneOf, isString, parseJson } from '@/domain/type-guards';

/** The values of a transaction at the time of a change. It outlives the transaction. */
export type TransactionSnapshot = Pick<
  Transaction,
  'type' | 'amount' | 'categoryName' | 'date' | 'note'
>;

export type TransactionChange = {
  tool: keyof typeof CHANGE_VERBS;
  /** The values after an add or an edit, or the values that were deleted. */
  transaction: Transaction;
  /** The values before an edit. */
  previous?: Transaction;
};

const CHANGE_VERBS = { txn_add: 'added', txn_edit: 'edited', txn_delete: 'deleted' };

const isSnapshot = hasShape<TransactionSnapshot>({
  type: isOneOf(TRANSACTION_TYPES),
  amount: isMinorUnits,
  categoryName: isNullOr(isString),
  date: isIsoDate,
  note: isNullOr(isString),
});

const isStoredInputs = hasShape({ transactionId: isString, previous: isNullOr(isSnapshot) });

function createSnapshot(transaction: Transaction): TransactionSnapshot {
  const { type, amount, categoryName, date, note } = transaction;
  return { type, amount, categoryName, date, note };
}

function listSearchParts({ amount, categoryName, note }: TransactionSnapshot) {
  return [formatPlainAmount(amount), categoryName ?? UNCATEGORISED_NAME, note];
}

export function buildTransactionEntry(change: TransactionChange): HistoryEntryDraft {
  const { tool, transaction, previous } = change;
  const title = `${TRANSACTION_TYPE_LABELS[transaction.type]} ${CHANGE_VERBS[tool]}`;
  const versions = previous ? [previous, transaction] : [transaction];
  return {
    category: 'business',
    tool,
    title,
    inputs: JSON.stringify({
      transactionId: transaction.id,
      previous: previous ? createSnapshot(previous) : null,
    }),
    result: JSON.stringify(createSnapshot(transaction)),
    searchText: buildSearchText([title, ...versions.flatMap(listSearchParts)]),
  };
}

/** Returns null when the entry's JSON is unreadable. */
export function parseTransactionEntry(entry: HistoryEntryDraft) {
  const inputs = parseJson(entry.inputs, isStoredInputs);
  const snapshot = parseJson(entry.result, isSnapshot);
  return inputs && snapshot && { ...inputs, snapshot };
}
