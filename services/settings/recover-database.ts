import { replaceRowsFromBackup } from '@/database/backup-file';
import type { ProgressListener } from '@/domain/progress';
import {
  DATABASE_FILE,
  deleteDatabaseFiles,
  listDatabaseFiles,
  openAppDatabase,
  type StorageServices,
} from '@/services/app-database';
import { BINARY_FILE_TYPE, type FileService, type StoredFile } from '@/services/file-service';
import { deleteObsoleteFiles, STAGED_FILE } from '@/services/settings/restore-backup';

/** Shares the database and then its WAL, which holds the latest commits, when it has any. */
export async function shareDatabaseFiles(files: FileService): Promise<void> {
  await files.shareFile(DATABASE_FILE, BINARY_FILE_TYPE);

  const walFile = listDatabaseFiles(files, DATABASE_FILE).find(({ name }) => name.endsWith('-wal'));
  if (walFile && files.getByteCount(walFile) > 0) await files.shareFile(walFile, BINARY_FILE_TYPE);
}

/** No database may exist yet. A failure leaves none. */
async function createDatabaseFromBackup(services: StorageServices, onProgress: ProgressListener) {
  const { files } = services;
  try {
    const database = await openAppDatabase(services);
    await replaceRowsFromBackup(database, files.getPath(STAGED_FILE), onProgress).finally(
      database.closeConnection,
    );
  } catch (error) {
    deleteDatabaseFiles(files, DATABASE_FILE);
    throw error;
  }
}

/**
 * Renames the files of a database that will not open, and restores the staged backup into a new
 * one. A failure puts the original files back, so the app never starts on an empty ledger.
 */
export async function restoreIntoNewDatabase(
  services: StorageServices,
  onProgress: ProgressListener,
): Promise<void> {
  const { files, clock } = services;
  const prefix = `damaged-${clock.getTimestamp()}-`;
  const renames: { original: StoredFile; renamed: StoredFile }[] = [];

  try {
    for (const original of listDatabaseFiles(files, DATABASE_FILE)) {
      const renamed = { ...original, name: prefix + original.name };
      await files.moveFile(original, renamed);
      renames.push({ original, renamed });
    }
    await createDatabaseFromBackup(services, onProgress);
  } catch (error) {
    for (const { original, renamed } of renames) await files.moveFile(renamed, original);
    throw error;
  }
  deleteObsoleteFiles(files, [STAGED_FILE]);
}
