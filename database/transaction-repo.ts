import type { Database, SqlExecutor, SqlValue } from '@/database/connection';
import { insertHistoryEntry } from '@/database/history-repo';
import type { RowIdentitySource } from '@/database/row-identity';
import {
  selectFirstSaveAfter,
  selectLastSavedTransaction,
  selectTransaction,
  type TransactionPage,
} from '@/database/transaction-queries';
import { selectLedgerRows, selectPeriodSums, selectTotals } from '@/database/transaction-totals';
import type { PeriodUnit } from '@/domain/business/period';
import type { PeriodSum } from '@/domain/business/summary';
import type { Totals } from '@/domain/business/totals';
import {
  buildTransactionSearchText,
  type LedgerRow,
  type Transaction,
  type TransactionDraft,
  type TransactionFilter,
  type TransactionType,
} from '@/domain/business/transaction';
import {
  buildTransactionEntry,
  type TransactionChange,
} from '@/domain/business/transaction-history';

/** Each write commits together with its history entry. */
export type TransactionRepo = {
  findTransaction: (id: string) => Promise<Transaction | null>;
  /** Returns the transaction of `type` that was added or edited last. */
  findLastSavedTransaction: (type: TransactionType) => Promise<Transaction | null>;
  /** Returns the time of the first add or edit after `timestamp` that is still in the ledger. */
  findFirstSaveAfter: (timestamp: number) => Promise<number | null>;
  /** Returns one page of the matching transactions, newest first. */
  listLedgerRows: (filter: TransactionFilter, page: TransactionPage) => Promise<LedgerRow[]>;
  getTotals: (filter: TransactionFilter) => Promise<Totals>;
  listPeriodSums: (unit: PeriodUnit, filter: TransactionFilter) => Promise<PeriodSum[]>;
  addTransaction: (draft: TransactionDraft) => Promise<Transaction>;
  updateTransaction: (id: string, draft: TransactionDraft) => Promise<Transaction>;
  deleteTransaction: (id: string) => Promise<void>;
};

const DRAFT_COLUMNS = 'type, amount, categoryId, date, note, searchText';

/** Returns the values of DRAFT_COLUMNS, in order. */
function listDraftValues(draft: TransactionDraft): SqlValue[] {
  const { type, amount, categoryId, date, note } = draft;
  return [type, amount, categoryId, date, note, buildTransactionSearchText(draft)];
}

async function requireTransaction(executor: SqlExecutor, id: string): Promise<Transaction> {
  const transaction = await selectTransaction(executor, id);
  if (transaction === null) throw new Error(`No transaction has id "${id}"`);
  return transaction;
}

/** Inserts `rows` with one statement and no history entry. SQLite's limit is 3,640 rows a call. */
export async function insertTransactions(
  executor: SqlExecutor,
  rows: (TransactionDraft & Pick<Transaction, 'id' | 'createdAt'>)[],
): Promise<void> {
  await executor.runStatement(
    `INSERT INTO transactions (id, createdAt, updatedAt, ${DRAFT_COLUMNS})
     VALUES ${rows.map(() => '(?, ?, ?, ?, ?, ?, ?, ?, ?)').join(', ')}`,
    rows.flatMap((row) => [row.id, row.createdAt, row.createdAt, ...listDraftValues(row)]),
  );
}

export function createTransactionRepo(
  database: Database,
  identity: RowIdentitySource,
): TransactionRepo {
  const { clock, generateId } = identity;

  function recordChange(executor: SqlExecutor, change: TransactionChange) {
    return insertHistoryEntry(executor, identity, buildTransactionEntry(change));
  }

  return {
    findTransaction: (id) => selectTransaction(database, id),
    findLastSavedTransaction: (type) => selectLastSavedTransaction(database, type),
    findFirstSaveAfter: (timestamp) => selectFirstSaveAfter(database, timestamp),
    listLedgerRows: (filter, page) => selectLedgerRows(database, filter, page),
    getTotals: (filter) => selectTotals(database, filter),
    listPeriodSums: (unit, filter) => selectPeriodSums(database, unit, filter),

    addTransaction: (draft) =>
      database.runTransaction(async (executor) => {
        const id = generateId();
        await insertTransactions(executor, [{ ...draft, id, createdAt: clock.getTimestamp() }]);
        const transaction = await requireTransaction(executor, id);
        await recordChange(executor, { tool: 'txn_add', transaction });
        return transaction;
      }),

    updateTransaction: (id, draft) =>
      database.runTransaction(async (executor) => {
        const previous = await requireTransaction(executor, id);
        await executor.runStatement(
          `UPDATE transactions SET (${DRAFT_COLUMNS}) = (?, ?, ?, ?, ?, ?), updatedAt = ?
           WHERE id = ?`,
          [...listDraftValues(draft), clock.getTimestamp(), id],
        );
        const transaction = await requireTransaction(executor, id);
        await recordChange(executor, { tool: 'txn_edit', transaction, previous });
        return transaction;
      }),

    deleteTransaction: (id) =>
      database.runTransaction(async (executor) => {
        const transaction = await requireTransaction(executor, id);
        await executor.runStatement('DELETE FROM transactions WHERE id = ?', [id]);
        await recordChange(executor, { tool: 'txn_delete', transaction });
      }),
  };
}
