import { isNumber, parseJson } from '@/domain/type-guards';
import type { KeyValueStorage } from '@/services/app-services';

/** It describes this phone, so it is neither a setting nor part of a backup. */
export type BackupStatus = { lastBackupAt: number | null; reminderDismissedAt: number | null };

export async function loadBackupStatus(storage: KeyValueStorage): Promise<BackupStatus> {
  const jsonValues = new Map(await storage.multiGet(['lastBackupAt', 'reminderDismissedAt']));
  const readTimestamp = (key: keyof BackupStatus) => parseJson(jsonValues.get(key) ?? '', isNumber);
  return {
    lastBackupAt: readTimestamp('lastBackupAt'),
    reminderDismissedAt: readTimestamp('reminderDismissedAt'),
  };
}

export function saveBackupStatus(
  storage: KeyValueStorage,
  changes: Partial<BackupStatus>,
): Promise<void> {
  return storage.multiSet(
    Object.entries(changes).map(([key, timestamp]) => [key, String(timestamp)]),
  );
}
