import { createDatabase, type Database, type SqlConnection } from '@/database/connection';
import { runMigrations } from '@/database/migrations/run-migrations';
import type { RowIdentitySource } from '@/database/row-identity';

// synchronous = FULL syncs the WAL on every commit, so a saved row survives a power loss.
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
`;

/** Configures and migrates a newly opened `connection`. Closes it when either step fails. */
export async function prepareDatabase(
  connection: SqlConnection,
  identity: RowIdentitySource,
): Promise<Database> {
  const database = createDatabase(connection);
  try {
    await database.runScript(CONNECTION_PRAGMAS);
    await runMigrations(database, identity);
    return database;
  } catch (error) {
    await database.closeConnection();
    throw error;
  }
}
