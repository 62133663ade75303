import {
  DEFAULT_SETTINGS,
  deserializeSettings,
  serializeSettings,
  type Settings,
} from '@/domain/settings/settings';
import type { KeyValueStorage } from '@/services/app-services';

/** Falls back to the defaults when `storage` is unreadable, so that the ledger still opens. */
export async function loadSettings(storage: KeyValueStorage): Promise<Settings> {
  const storedSettings = await storage.multiGet(Object.keys(DEFAULT_SETTINGS)).catch(() => []);
  return deserializeSettings(storedSettings);
}

export function saveSettings(storage: KeyValueStorage, changes: Partial<Settings>): Promise<void> {
  return storage.multiSet(serializeSettings(changes));
}
