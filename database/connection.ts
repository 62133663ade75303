export type SqlValue = string | number | null;

/** The subset of expo-sqlite's SQLiteDatabase that the app calls. */
export type SqlConnection = {
  execAsync: (sql: string) => Promise<void>;
  runAsync: (sql: string, parameters: SqlValue[]) => Promise<{ changes: number }>;
  getAllAsync: <Row>(sql: string, parameters: SqlValue[]) => Promise<Row[]>;
  closeAsync: () => Promise<void>;
};

export type SqlExecutor = {
  /** Runs one or more statements that take no parameters. */
  runScript: (sql: string) => Promise<void>;
  /** Runs one statement and returns the number of rows that it changed. */
  runStatement: (sql: string, parameters?: SqlValue[]) => Promise<number>;
  selectRows: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
  /** Returns the first row. Rejects when the query returns none. */
  selectRow: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row>;
};

type SqlTask<Result> = (executor: SqlExecutor) => Promise<Result>;

/**
 * One connection behind a queue. A task holds the queue until it settles, so it must run its
 * statements on the `executor` that it receives: a call to the Database itself would deadlock.
 */
export type Database = SqlExecutor & {
  /** Commits when `task` resolves and rolls back when it rejects. */
  runTransaction: <Result>(task: SqlTask<Result>) => Promise<Result>;
  /** Holds the queue without a transaction, as ATTACH and VACUUM require. */
  runExclusive: <Result>(task: SqlTask<Result>) => Promise<Result>;
  closeConnection: () => Promise<void>;
};

function createExecutor(connection: SqlConnection): SqlExecutor {
  return {
    runScript: (sql) => connection.execAsync(sql),
    runStatement: async (sql, parameters = []) =>
      (await connection.runAsync(sql, parameters)).changes,
    selectRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    async selectRow<Row>(sql: string, parameters: SqlValue[] = []) {
      const [row] = await connection.getAllAsync<Row>(sql, parameters);
      if (row === undefined) throw new Error(`Query returned no row: ${sql}`);
      return row;
    },
  };
}

/** Runs `task` as a transaction on an `executor` that already holds the queue. */
export async function runAtomically<Result>(
  executor: SqlExecutor,
  task: SqlTask<Result>,
): Promise<Result> {
  await executor.runScript('BEGIN');
  try {
    const result = await task(executor);
    await executor.runScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already and ROLLBACK fails.
    await executor.runScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/**
 * expo-sqlite's own transaction helpers are unsuitable: withTransactionAsync lets unrelated queries
 * join the transaction, and withExclusiveTransactionAsync uses a connection without foreign keys.
 */
export function createDatabase(connection: SqlConnection): Database {
  const executor = createExecutor(connection);
  let queueTail: Promise<unknown> = Promise.resolve();

  function runExclusive<Result>(task: SqlTask<Result>): Promise<Result> {
    const result = queueTail.then(() => task(executor));
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    runExclusive,
    runTransaction: (task) => runExclusive(() => runAtomically(executor, task)),
    runScript: (sql) => runExclusive(() => executor.runScript(sql)),
    runStatement: (sql, parameters) => runExclusive(() => executor.runStatement(sql, parameters)),
    selectRows: (sql, parameters) => runExclusive(() => executor.selectRows(sql, parameters)),
    selectRow: (sql, parameters) => runExclusive(() => executor.selectRow(sql, parameters)),
    closeConnection: () => runExclusive(() => connection.closeAsync()),
  };
}
