// SQLite in a browser cannot open the preview's files, so they move in and out as serialised bytes.

import type { SqlConnection } from '@/database/connection';
import { backupDatabaseAsync, deserializeDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { readBlob, type FileContents } from '@/dev/browser-files';

const ATTACHED_SCHEMA = 'backup';

async function loadDatabase(blob: Blob): Promise<SQLiteDatabase> {
  return deserializeDatabaseAsync(new Uint8Array(await blob.arrayBuffer()));
}

async function serializeDatabase(sqlite: SQLiteDatabase, schema = 'main'): Promise<Blob> {
  return new Blob([new Uint8Array(await sqlite.serializeAsync(schema))]);
}

function wrapConnection(sqlite: SQLiteDatabase): SqlConnection {
  return {
    execAsync: (sql) => sqlite.execAsync(sql),
    runAsync: (sql, parameters) => sqlite.runAsync(sql, parameters),
    getAllAsync: (sql, parameters) => sqlite.getAllAsync(sql, parameters),
    closeAsync: () => sqlite.closeAsync(),
  };
}

/** Opens the file at `path` in memory, and writes it back after each commit. */
export async function openFileDatabase(
  path: string,
  contents: FileContents,
): Promise<SqlConnection> {
  const sqlite = await loadDatabase(readBlob(contents, path));
  return {
    ...wrapConnection(sqlite),
    async execAsync(sql) {
      await sqlite.execAsync(sql);
      if (sql === 'COMMIT') contents.set(path, await serializeDatabase(sqlite));
    },
  };
}

/** Emulates the three statements that name a file: VACUUM INTO, ATTACH and DETACH. */
export function connectToFiles(sqlite: SQLiteDatabase, contents: FileContents): SqlConnection {
  let attachedPath = '';

  async function attachFile(path: string) {
    attachedPath = path;
    const sourceDatabase = await loadDatabase(readBlob(contents, path));
    await sqlite.execAsync(`ATTACH DATABASE ':memory:' AS ${ATTACHED_SCHEMA}`);
    await backupDatabaseAsync({
      sourceDatabase,
      destDatabase: sqlite,
      destDatabaseName: ATTACHED_SCHEMA,
    });
    await sourceDatabase.closeAsync();
  }

  return {
    ...wrapConnection(sqlite),
    async execAsync(sql) {
      if (sql.startsWith('DETACH')) {
        contents.set(attachedPath, await serializeDatabase(sqlite, ATTACHED_SCHEMA));
      }
      await sqlite.execAsync(sql);
    },
    async runAsync(sql, parameters) {
      const path = String(parameters[0]);
      if (sql.startsWith('VACUUM INTO')) contents.set(path, await serializeDatabase(sqlite));
      else if (sql.startsWith('ATTACH')) await attachFile(path);
      else return sqlite.runAsync(sql, parameters);
      return { changes: 0 };
    },
  };
}
