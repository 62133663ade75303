import type { SqlExecutor } from '@/database/connection';
import type { RecordCounts } from '@/domain/settings/backup';

/** Every table of user data, with each after the tables that it references. */
export const DATA_TABLES = ['categories', 'transactions', 'history'] as const;

export async function deleteAllRows(executor: SqlExecutor): Promise<void> {
  for (const table of [...DATA_TABLES].reverse()) {
    await executor.runScript(`DELETE FROM main.${table}`);
  }
}

export function countRecords(executor: SqlExecutor, schema = 'main'): Promise<RecordCounts> {
  return executor.selectRow(
    `SELECT (SELECT count(*) FROM ${schema}.transactions) AS transactionCount,
       (SELECT count(*) FROM ${schema}.categories) AS categoryCount,
       (SELECT count(*) FROM ${schema}.history) AS historyCount`,
  );
}
