import type { SqlConnection, SqlValue } from '@/database/connection';

type StatementListener = (sql: string, parameters: SqlValue[]) => void | Promise<void>;

export function isReadStatement(sql: string): boolean {
  return /^\s*(SELECT|WITH)/.test(sql);
}

export function isWriteStatement(sql: string): boolean {
  return /^\s*(INSERT|UPDATE|DELETE|VACUUM)/.test(sql);
}

/** Calls `onStatement` before each statement. When it throws, the statement does not run. */
export function interceptSql(
  connection: SqlConnection,
  onStatement: StatementListener,
): SqlConnection {
  return {
    async execAsync(sql) {
      await onStatement(sql, []);
      return connection.execAsync(sql);
    },
    async runAsync(sql, parameters) {
      await onStatement(sql, parameters);
      return connection.runAsync(sql, parameters);
    },
    async getAllAsync(sql, parameters) {
      await onStatement(sql, parameters);
      return connection.getAllAsync(sql, parameters);
    },
    closeAsync: () => connection.closeAsync(),
  };
}
