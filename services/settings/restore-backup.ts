import { replaceRowsFromBackup } from '@/database/backup-file';
import { createDatabase } from '@/database/connection';
import { inspectBackup } from '@/database/inspect-backup';
import type { ProgressListener } from '@/domain/progress';
import type { BackupInspection } from '@/domain/settings/backup';
import type { Settings } from '@/domain/settings/settings';
import {
  deleteDatabaseFiles,
  type AppStorage,
  type StorageServices,
} from '@/services/app-database';
import type { FileService, PickedFile, StoredFile } from '@/services/file-service';
import { createBackup } from '@/services/settings/create-backup';

export type BackupSource = Pick<PickedFile, 'copyTo'>;

/** The working copy that is checked, migrated and restored. The user's file is never opened. */
export const STAGED_FILE: StoredFile = { directory: 'cache', name: 'staged-backup.db' };

const UNDO_FILE_NAME = /^before-restore-(\d+)\.db$/;

/** Someone who tries several backups in turn must still be able to return to their own records. */
const UNDO_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

/** The data that one restore replaced. */
export type UndoBackup = BackupSource & { file: StoredFile; createdAt: number };

/** Newest first. */
export function listUndoBackups(files: FileService): UndoBackup[] {
  return files
    .listFiles('documents')
    .flatMap((file): UndoBackup[] => {
      const match = UNDO_FILE_NAME.exec(file.name);
      if (!match) return [];
      return [
        {
          file,
          createdAt: Number(match[1]),
          copyTo: (destination) => files.copyFile(file, destination),
        },
      ];
    })
    .sort((left, right) => right.createdAt - left.createdAt);
}

/** Runs after the commit, so it never throws: a rejected restore means that nothing changed. */
export function deleteObsoleteFiles(files: FileService, databaseFiles: StoredFile[]): void {
  try {
    for (const file of databaseFiles) deleteDatabaseFiles(files, file);
  } catch {
    // The next restore, or Delete all data, deletes what is left.
  }
}

/** Copies `source` to STAGED_FILE and inspects it. A rejected copy is deleted. */
export async function stageBackup(
  services: StorageServices,
  source: BackupSource,
): Promise<BackupInspection> {
  const { files } = services;
  deleteDatabaseFiles(files, STAGED_FILE);
  await source.copyTo(STAGED_FILE);

  const byteCount = files.getByteCount(STAGED_FILE);
  const backup = createDatabase(await services.openDatabase(STAGED_FILE));
  const inspection = await inspectBackup(backup, byteCount, services).finally(
    backup.closeConnection,
  );
  if (!inspection.ok) deleteDatabaseFiles(files, STAGED_FILE);
  return inspection;
}

/**
 * Replaces every row with the staged backup's, after keeping the current data as an undo backup.
 */
export async function restoreStagedBackup(
  storage: AppStorage,
  currentSettings: Settings,
  onProgress: ProgressListener,
): Promise<void> {
  const { database, files, clock } = storage;
  const earlierBackups = listUndoBackups(files);
  // The name must sort last even when the clock has been set back.
  const createdAt = Math.max(clock.getTimestamp(), (earlierBackups[0]?.createdAt ?? 0) + 1);
  const undoFile: StoredFile = { directory: 'documents', name: `before-restore-${createdAt}.db` };
  await files.moveFile(await createBackup(storage, currentSettings), undoFile);

  try {
    await replaceRowsFromBackup(database, files.getPath(STAGED_FILE), onProgress);
  } catch (error) {
    files.deleteFile(undoFile);
    throw error;
  }
  const expiredBackups = earlierBackups.filter(
    (backup) => createdAt - backup.createdAt > UNDO_RETENTION_MS,
  );
  deleteObsoleteFiles(files, [STAGED_FILE, ...expiredBackups.map(({ file }) => file)]);
}
