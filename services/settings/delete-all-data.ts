import { eraseFreePages, resetTables } from '@/database/erase-data';
import { DATABASE_FILE, type AppStorage } from '@/services/app-database';
import { STORAGE_DIRECTORIES } from '@/services/file-service';

/**
 * Deletes every row, then every file but the open database, then the database's free pages.
 * Rejects with nothing changed, or resolves to whether the steps after the commit succeeded too.
 */
export async function deleteAllData(storage: AppStorage): Promise<{ isFullyErased: boolean }> {
  const { database, files } = storage;
  await resetTables(database, storage);

  try {
    for (const file of STORAGE_DIRECTORIES.flatMap((directory) => files.listFiles(directory))) {
      if (!file.name.startsWith(DATABASE_FILE.name)) files.deleteFile(file);
    }
    await eraseFreePages(database);
    return { isFullyErased: true };
  } catch {
    return { isFullyErased: false };
  }
}
