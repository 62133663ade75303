import type { SqlExecutor } from '@/database/connection';
import { combineConditions, countMatchingRows, createCondition } from '@/database/sql-condition';
import { createTransactionCondition } from '@/database/transaction-filter';
import type {
  Transaction,
  TransactionFilter,
  TransactionType,
} from '@/domain/business/transaction';
import { BATCH_SIZE, type ProgressListener } from '@/domain/progress';

export type TransactionPage = {
  limit: number;
  /** The last transaction of the previous page. */
  after?: Pick<Transaction, 'date' | 'createdAt' | 'sequence'>;
  isOldestFirst?: boolean;
};

const SELECT_TRANSACTIONS_SQL = `
  SELECT id, type, amount, categoryId, date, note, createdAt, updatedAt, sequence,
    (SELECT name FROM categories WHERE categories.id = categoryId) AS categoryName
  FROM transactions`;

export async function selectTransaction(
  executor: SqlExecutor,
  id: string,
): Promise<Transaction | null> {
  const sql = `${SELECT_TRANSACTIONS_SQL} WHERE id = ?`;
  const [transaction] = await executor.selectRows<Transaction>(sql, [id]);
  return transaction ?? null;
}

export async function selectLastSavedTransaction(
  executor: SqlExecutor,
  type: TransactionType,
): Promise<Transaction | null> {
  const [transaction] = await executor.selectRows<Transaction>(
    `${SELECT_TRANSACTIONS_SQL} WHERE type = ? ORDER BY updatedAt DESC, sequence DESC LIMIT 1`,
    [type],
  );
  return transaction ?? null;
}

/** Returns the earliest `updatedAt` after `timestamp`, with one index lookup for each type. */
export async function selectFirstSaveAfter(
  executor: SqlExecutor,
  timestamp: number,
): Promise<number | null> {
  const { savedAt } = await executor.selectRow<{ savedAt: number | null }>(
    `SELECT min(updatedAt) AS savedAt FROM transactions
     WHERE type IN ('sale', 'expense', 'purchase') AND updatedAt > ?`,
    [timestamp],
  );
  return savedAt;
}

export function selectTransactionPage(
  executor: SqlExecutor,
  filter: TransactionFilter,
  { limit, after, isOldestFirst }: TransactionPage,
): Promise<Transaction[]> {
  const [comparison, direction] = isOldestFirst ? ['>', 'ASC'] : ['<', 'DESC'];
  const conditions = [createTransactionCondition(filter)];
  if (after) {
    const { date, createdAt, sequence } = after;
    conditions.unshift(
      createCondition(
        `(date, createdAt, sequence) ${comparison} (?, ?, ?)`,
        date,
        createdAt,
        sequence,
      ),
    );
  }
  const where = combineConditions(conditions);
  return executor.selectRows(
    `${SELECT_TRANSACTIONS_SQL} WHERE ${where.sql}
     ORDER BY date ${direction}, createdAt ${direction}, sequence ${direction} LIMIT ?`,
    [...where.parameters, limit],
  );
}

type PageVisitor = { onPage: (page: Transaction[]) => void; onProgress: ProgressListener };

/**
 * Visits the matching transactions oldest first, one page in memory at a time. Returns their
 * count.
 */
export async function scanTransactions(
  executor: SqlExecutor,
  filter: TransactionFilter,
  { onPage, onProgress }: PageVisitor,
): Promise<number> {
  const rowCount = await countMatchingRows(
    executor,
    'transactions',
    createTransactionCondition(filter),
  );
  let after: Transaction | undefined;

  for (let offset = 0; offset < rowCount; offset += BATCH_SIZE) {
    const page = await selectTransactionPage(executor, filter, {
      limit: BATCH_SIZE,
      after,
      isOldestFirst: true,
    });
    after = page.at(-1);
    onPage(page);
    onProgress((offset + page.length) / rowCount);
  }
  return rowCount;
}
