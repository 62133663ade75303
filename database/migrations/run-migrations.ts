import { insertDefaultCategories } from '@/database/category-repo';
import type { Database, SqlExecutor } from '@/database/connection';
import { CREATE_TABLES_SQL } from '@/database/migrations/001-create-tables';
import type { RowIdentitySource } from '@/database/row-identity';

/** Marks a SQLite file as this app's: "GNTI" in ASCII. */
export const APPLICATION_ID = 0x474e5449;

type Migration = (executor: SqlExecutor, identity: RowIdentitySource) => Promise<void>;

/** The migration at index n upgrades `user_version` n to n + 1. */
const MIGRATIONS: Migration[] = [
  async (executor, identity) => {
    await executor.runScript(`PRAGMA application_id = ${APPLICATION_ID}`);
    await executor.runScript(CREATE_TABLES_SQL);
    await insertDefaultCategories(executor, identity);
  },
];

export const SCHEMA_VERSION = MIGRATIONS.length;

export class NewerSchemaError extends Error {
  constructor(version: number) {
    super(`user_version ${version} is newer than the supported version ${SCHEMA_VERSION}`);
    this.name = 'NewerSchemaError';
  }
}

/** Applies each pending migration in its own transaction. */
export async function runMigrations(
  database: Database,
  identity: RowIdentitySource,
): Promise<void> {
  const { user_version: version } = await database.selectRow<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (version > SCHEMA_VERSION) throw new NewerSchemaError(version);

  for (const [index, applyMigration] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await database.runTransaction(async (executor) => {
      await applyMigration(executor, identity);
      await executor.runScript(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
