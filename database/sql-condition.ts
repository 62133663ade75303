import type { SqlExecutor, SqlValue } from '@/database/connection';

/** A boolean SQL expression and the values of its `?` placeholders. */
export type SqlCondition = { sql: string; parameters: SqlValue[] };

export function createCondition(sql: string, ...parameters: SqlValue[]): SqlCondition {
  return { sql, parameters };
}

/** Joins `conditions` with AND. An empty list matches every row. */
export function combineConditions(conditions: SqlCondition[]): SqlCondition {
  return {
    sql: conditions.map(({ sql }) => `(${sql})`).join(' AND ') || 'TRUE',
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

export async function countMatchingRows(
  executor: SqlExecutor,
  table: string,
  where: SqlCondition,
): Promise<number> {
  const sql = `SELECT count(*) AS rowCount FROM ${table} WHERE ${where.sql}`;
  const { rowCount } = await executor.selectRow<{ rowCount: number }>(sql, where.parameters);
  return rowCount;
}
