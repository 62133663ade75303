import { runAtomically, type Database, type SqlExecutor } from '@/database/connection';
import { countRecords, DATA_TABLES, deleteAllRows } from '@/database/tables';
import type { ProgressListener } from '@/domain/progress';
import type { BackupMetadata } from '@/domain/settings/backup';
import { deserializeSettings, serializeSettings } from '@/domain/settings/settings';
import { isNumber, parseJson } from '@/domain/type-guards';

/** Holds `createdAt` and every setting, each as JSON. It exists in backups only. */
const CREATE_METADATA_TABLE_SQL =
  'CREATE TABLE backup.backup_metadata (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT';

/** Rows copied between two progress reports. They never pass through JavaScript. */
const COPY_BATCH_SIZE = 5000;

/** Runs `task` in a transaction, with the file at `path` attached as the schema `backup`. */
function runWithAttachedFile(
  database: Database,
  path: string,
  task: (executor: SqlExecutor) => Promise<void>,
) {
  return database.runExclusive(async (executor) => {
    await executor.runStatement('ATTACH DATABASE ? AS backup', [path]);
    try {
      await runAtomically(executor, task);
    } finally {
      // A failed DETACH must not make a committed transaction look rolled back.
      await executor.runScript('DETACH DATABASE backup').catch(() => undefined);
    }
  });
}

/** Writes a backup to `path`, where no file may exist. */
export async function writeBackup(
  database: Database,
  path: string,
  { createdAt, settings }: BackupMetadata,
): Promise<void> {
  await database.runStatement('VACUUM INTO ?', [path]);
  await runWithAttachedFile(database, path, async (executor) => {
    await executor.runScript(CREATE_METADATA_TABLE_SQL);
    for (const entry of [['createdAt', String(createdAt)], ...serializeSettings(settings)]) {
      await executor.runStatement('INSERT INTO backup.backup_metadata VALUES (?, ?)', entry);
    }
  });
}

export async function readBackupMetadata(backup: SqlExecutor): Promise<BackupMetadata | null> {
  const tables = await backup.selectRows(
    "SELECT 1 FROM sqlite_schema WHERE name = 'backup_metadata'",
  );
  if (tables.length === 0) return null;

  const rows = await backup.selectRows<{ key: string; value: string }>(
    'SELECT * FROM backup_metadata',
  );
  const jsonValues = new Map(rows.map(({ key, value }) => [key, value]));
  const createdAt = parseJson(jsonValues.get('createdAt') ?? '', isNumber);
  return createdAt === null ? null : { createdAt, settings: deserializeSettings([...jsonValues]) };
}

/** Copies in rowid order, and calls `onRowsCopied` with the size of each batch. */
async function copyTable(
  executor: SqlExecutor,
  table: string,
  onRowsCopied: (rowCount: number) => void,
) {
  const batchSource = `FROM backup.${table} WHERE rowid > ? ORDER BY rowid LIMIT ${COPY_BATCH_SIZE}`;
  let lastRowId: number | null = 0;

  while (lastRowId !== null) {
    onRowsCopied(
      await executor.runStatement(`INSERT INTO main.${table} SELECT * ${batchSource}`, [lastRowId]),
    );
    const batch: { lastRowId: number | null } = await executor.selectRow(
      `SELECT max(batchRowId) AS lastRowId FROM (SELECT rowid AS batchRowId ${batchSource})`,
      [lastRowId],
    );
    lastRowId = batch.lastRowId;
  }
}

/** Replaces every row with those of the migrated backup at `path`, in one transaction. */
export function replaceRowsFromBackup(
  database: Database,
  path: string,
  onProgress: ProgressListener,
): Promise<void> {
  return runWithAttachedFile(database, path, async (executor) => {
    const counts = await countRecords(executor, 'backup');
    const totalCount = counts.categoryCount + counts.transactionCount + counts.historyCount;
    let copiedCount = 0;

    function reportProgress(rowCount: number) {
      copiedCount += rowCount;
      if (rowCount > 0) onProgress(copiedCount / totalCount);
    }

    await deleteAllRows(executor);
    for (const table of DATA_TABLES) await copyTable(executor, table, reportProgress);
  });
}
