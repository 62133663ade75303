import type { Database } from '@/database/connection';
import { prepareDatabase } from '@/database/prepare-database';
import type { AppServices } from '@/services/app-services';
import type { FileService, StoredFile } from '@/services/file-service';

export const DATABASE_FILE: StoredFile = { directory: 'database', name: 'ginti.db' };

/** The services that tasks on files and the database need. */
export type StorageServices = Pick<AppServices, 'openDatabase' | 'files' | 'clock' | 'generateId'>;

/** The open database with the services around it. */
export type AppStorage = StorageServices & { database: Database };

export async function openAppDatabase(services: StorageServices): Promise<Database> {
  return prepareDatabase(await services.openDatabase(DATABASE_FILE), services);
}

/** Lists `databaseFile` and its -wal, -shm and -journal files, where they exist. */
export function listDatabaseFiles(files: FileService, databaseFile: StoredFile): StoredFile[] {
  return files
    .listFiles(databaseFile.directory)
    .filter(({ name }) => name.startsWith(databaseFile.name));
}

/** A leftover journal would be replayed into the next database that has the same name. */
export function deleteDatabaseFiles(files: FileService, databaseFile: StoredFile): void {
  for (const file of listDatabaseFiles(files, databaseFile)) files.deleteFile(file);
}
