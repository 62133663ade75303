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

/** Returns 0 for a file that is not an undo backup. */
function getUndoGeneration({ name }: StoredFile): number {
  return Number(UNDO_FILE_NAME.exec(name)?.[1] ?? 0);
}

/** Newest first. There are two only when the app was closed during a restore. */
function listUndoFiles(files: FileService): StoredFile[] {
  return files
    .listFiles('documents')
    .filter((file) => getUndoGeneration(file) > 0)
    .sort((left, right) => getUndoGeneration(right) - getUndoGeneration(left));
}

/** Returns the backup of the data that the last restore replaced. */
export function findUndoSource(files: FileService): BackupSource | null {
  const [undoFile] = listUndoFiles(files);
  return undoFile ? { copyTo: (destination) => files.copyFile(undoFile, destination) } : null;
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

/** Replaces every row with the staged backup's, after keeping the current data as an undo backup. */
export async function restoreStagedBackup(
  storage: AppStorage,
  currentSettings: Settings,
  onProgress: ProgressListener,
): Promise<void> {
  const { database, files } = storage;
  const previousUndoFiles = listUndoFiles(files);
  const generation = Math.max(0, ...previousUndoFiles.map(getUndoGeneration)) + 1;
  const undoFile: StoredFile = { directory: 'documents', name: `before-restore-${generation}.db` };
  await files.moveFile(await createBackup(storage, currentSettings), undoFile);

  try {
    await replaceRowsFromBackup(database, files.getPath(STAGED_FILE), onProgress);
  } catch (error) {
    files.deleteFile(undoFile);
    throw error;
  }
  for (const file of [...previousUndoFiles, STAGED_FILE]) deleteDatabaseFiles(files, file);
}
