import { insertDefaultCategories } from '@/database/category-repo';
import type { Database } from '@/database/connection';
import type { RowIdentitySource } from '@/database/row-identity';
import { deleteAllRows } from '@/database/tables';

/** Returns every table to its first-launch state, in one transaction. */
export function resetTables(database: Database, identity: RowIdentitySource): Promise<void> {
  return database.runTransaction(async (executor) => {
    await deleteAllRows(executor);
    await insertDefaultCategories(executor, identity);
  });
}

/** Removes deleted content from the database file and from its WAL. */
export function eraseFreePages(database: Database): Promise<void> {
  return database.runScript('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)');
}
