import { writeBackup } from '@/database/backup-file';
import { formatBackupFileName, isBackupFileName } from '@/domain/settings/backup';
import type { Settings } from '@/domain/settings/settings';
import { deleteDatabaseFiles, type AppStorage } from '@/services/app-database';
import type { StoredFile } from '@/services/file-service';

/** Writes a backup to the cache directory. A failure leaves no file. */
export async function createBackup(
  { database, files, clock }: AppStorage,
  settings: Settings,
): Promise<StoredFile> {
  // A share target can still be reading a backup after the sheet closes, so it is kept until now.
  for (const file of files.listFiles('cache')) {
    if (isBackupFileName(file.name)) files.deleteFile(file);
  }

  const createdAt = clock.getTimestamp();
  const backupFile: StoredFile = { directory: 'cache', name: formatBackupFileName(createdAt) };
  try {
    await writeBackup(database, files.getPath(backupFile), { createdAt, settings });
    return backupFile;
  } catch (error) {
    deleteDatabaseFiles(files, backupFile);
    throw error;
  }
}
