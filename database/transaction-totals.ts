import type { SqlExecutor } from '@/database/connection';
import { createTransactionCondition } from '@/database/transaction-filter';
import { selectTransactionPage, type TransactionPage } from '@/database/transaction-queries';
import type { PeriodUnit } from '@/domain/business/period';
import type { PeriodSum } from '@/domain/business/summary';
import { calculateProfit, type DailyTotals, type Totals } from '@/domain/business/totals';
import {
  canShowProfit,
  type LedgerRow,
  type TransactionFilter,
} from '@/domain/business/transaction';
import type { DateRange } from '@/domain/dates/date-range';

const TOTALS_COLUMNS = `
  coalesce(sum(amount) FILTER (WHERE type = 'sale'), 0) AS sales,
  coalesce(sum(amount) FILTER (WHERE type = 'expense'), 0) AS expenses,
  coalesce(sum(amount) FILTER (WHERE type = 'purchase'), 0) AS purchases,
  count(*) FILTER (WHERE type = 'sale') AS saleCount,
  count(*) AS transactionCount`;

const PERIOD_START_EXPRESSIONS: Record<PeriodUnit, string> = {
  daily: 'date',
  weekly: "date(date, '-6 days', 'weekday 1')",
  monthly: "date(date, 'start of month')",
};

export function selectTotals(executor: SqlExecutor, filter: TransactionFilter): Promise<Totals> {
  const where = createTransactionCondition(filter);
  return executor.selectRow(
    `SELECT ${TOTALS_COLUMNS} FROM transactions WHERE ${where.sql}`,
    where.parameters,
  );
}

function selectDailyTotals(executor: SqlExecutor, dateRange: DateRange): Promise<DailyTotals[]> {
  const where = createTransactionCondition({ dateRange });
  return executor.selectRows(
    `SELECT date, ${TOTALS_COLUMNS} FROM transactions WHERE ${where.sql} GROUP BY date`,
    where.parameters,
  );
}

export async function selectLedgerRows(
  executor: SqlExecutor,
  filter: TransactionFilter,
  page: TransactionPage,
): Promise<LedgerRow[]> {
  const transactions = await selectTransactionPage(executor, filter, page);
  const [endDate, startDate] = [transactions[0]?.date, transactions.at(-1)?.date];
  if (!startDate || !endDate || !canShowProfit(filter)) return transactions;

  const dailyTotals = await selectDailyTotals(executor, { startDate, endDate });
  const profits = new Map(dailyTotals.map((totals) => [totals.date, calculateProfit(totals)]));
  return transactions.map((row) => ({ ...row, dayProfit: profits.get(row.date) }));
}

/**
 * Sums by day first, in the order of the covering index, so that only the daily sums are sorted.
 */
export function selectPeriodSums(
  executor: SqlExecutor,
  unit: PeriodUnit,
  filter: TransactionFilter,
): Promise<PeriodSum[]> {
  const where = createTransactionCondition(filter);
  return executor.selectRows(
    `WITH daily_sums AS (
       SELECT date, type, categoryId, sum(amount) AS amount
       FROM transactions WHERE ${where.sql} GROUP BY date, type, categoryId
     )
     SELECT ${PERIOD_START_EXPRESSIONS[unit]} AS startDate, type, categoryId, sum(amount) AS amount,
       (SELECT name FROM categories WHERE id = categoryId) AS categoryName
     FROM daily_sums GROUP BY startDate, type, categoryId`,
    where.parameters,
  );
}
