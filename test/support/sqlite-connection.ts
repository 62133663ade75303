import { Database } from 'node-sqlite3-wasm';

import type { SqlConnection } from '@/database/connection';

/** Opens real SQLite behind expo-sqlite's interface, with foreign keys off as on a phone. */
export function openSqliteConnection(path = ':memory:'): SqlConnection {
  const database = new Database(path);
  // This SQLite build has no shared memory, so it supports WAL only with exclusive locking.
  database.exec('PRAGMA foreign_keys = OFF; PRAGMA locking_mode = EXCLUSIVE');

  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    getAllAsync: async (sql, parameters) => database.all(sql, parameters) as never[],
    async closeAsync() {
      if (database.isOpen) database.close();
    },
  };
}
