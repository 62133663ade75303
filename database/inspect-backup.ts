import { readBackupMetadata } from '@/database/backup-file';
import type { Database } from '@/database/connection';
import {
  APPLICATION_ID,
  runMigrations,
  SCHEMA_VERSION,
} from '@/database/migrations/run-migrations';
import type { RowIdentitySource } from '@/database/row-identity';
import { countRecords } from '@/database/tables';
import type { BackupErrorCode, BackupInspection } from '@/domain/settings/backup';

type FileHeader = { applicationId: number; version: number; expectedByteCount: number };

async function findBackupError(
  backup: Database,
  byteCount: number,
): Promise<BackupErrorCode | null> {
  const header = await backup.selectRow<FileHeader>(
    `SELECT application_id AS applicationId, user_version AS version,
       page_count * page_size AS expectedByteCount
     FROM pragma_application_id, pragma_user_version, pragma_page_count, pragma_page_size`,
  );
  // SQLite pads a last page that was cut short with zeros, which integrity_check can miss.
  if (header.expectedByteCount === 0 || byteCount < header.expectedByteCount) return 'damaged';
  if (header.applicationId !== APPLICATION_ID) return 'otherApp';

  const integrity = await backup.selectRow<{ integrity_check: string }>(
    'PRAGMA integrity_check(1)',
  );
  const violations = await backup.selectRows('SELECT 1 FROM pragma_foreign_key_check LIMIT 1');
  if (integrity.integrity_check !== 'ok' || violations.length > 0) return 'damaged';

  return header.version > SCHEMA_VERSION ? 'newerVersion' : null;
}

/**
 * Checks a copy of a backup and migrates it to the current schema. `byteCount` is its file size.
 */
export async function inspectBackup(
  backup: Database,
  byteCount: number,
  identity: RowIdentitySource,
): Promise<BackupInspection> {
  try {
    const errorCode = await findBackupError(backup, byteCount);
    if (errorCode) return { ok: false, errorCode };
  } catch (error) {
    return {
      ok: false,
      errorCode: String(error).includes('not a database') ? 'notDatabase' : 'damaged',
    };
  }

  await runMigrations(backup, identity);
  return {
    ok: true,
    contents: { counts: await countRecords(backup), metadata: await readBackupMetadata(backup) },
  };
}
