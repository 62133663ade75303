import type { SqlExecutor } from '@/database/connection';
import { combineConditions, createCondition } from '@/database/sql-condition';
import { createTransactionCondition } from '@/database/transaction-filter';
import type { Totals } from '@/domain/business/totals';
import type {
  Transaction,
  TransactionFilter,
  TransactionType,
} from '@/domain/business/transaction';

export type TransactionPage = {
  limit: number;
  /** The last transaction of the previous page. */
  after?: Pick<Transaction, 'date' | 'createdAt' | 'sequence'>;
};

export const SELECT_TRANSACTIONS_SQL = `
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

export function selectTransactionPage(
  executor: SqlExecutor,
  filter: TransactionFilter,
  { limit, after }: TransactionPage,
): Promise<Transaction[]> {
  const conditions = [createTransactionCondition(filter)];
  if (after) {
    const { date, createdAt, sequence } = after;
    conditions.unshift(
      createCondition('(date, createdAt, sequence) < (?, ?, ?)', date, createdAt, sequence),
    );
  }
  const where = combineConditions(conditions);
  return executor.selectRows(
    `${SELECT_TRANSACTIONS_SQL} WHERE ${where.sql}
     ORDER BY date DESC, createdAt DESC, sequence DESC LIMIT ?`,
    [...where.parameters, limit],
  );
}

export function selectTotals(executor: SqlExecutor, filter: TransactionFilter): Promise<Totals> {
  const where = createTransactionCondition(filter);
  return executor.selectRow(
    `SELECT
       coalesce(sum(amount) FILTER (WHERE type = 'sale'), 0) AS sales,
       coalesce(sum(amount) FILTER (WHERE type = 'expense'), 0) AS expenses,
       coalesce(sum(amount) FILTER (WHERE type = 'purchase'), 0) AS purchases,
       count(*) FILTER (WHERE type = 'sale') AS saleCount,
       count(*) AS transactionCount
     FROM transactions WHERE ${where.sql}`,
    where.parameters,
  );
}
