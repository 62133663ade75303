import { prepareDatabase } from '@/database/prepare-database';
import { version } from '@/package.json';
import { DATABASE_FILE } from '@/services/app-database';
import type { AppServices } from '@/services/app-services';
import { deviceClipboard } from '@/services/device/device-clipboard';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import { connectToFiles, openFileDatabase } from '@/dev/browser-database';
import { createBrowserFiles, type FileContents } from '@/dev/browser-files';
import { BrowserDatePicker } from '@/dev/BrowserDatePicker';
import { interceptSql } from '@/dev/intercept-sql';
import { createMemoryStorage } from '@/dev/memory-storage';
import type { Scenario } from '@/dev/scenarios';

/**
 * Without a `scenario`, the database and the settings persist in the browser like a real
 * install.
 */
export function createPreviewServices(scenario: Scenario | null): AppServices {
  const identity = { clock: { getTimestamp: () => Date.now() }, generateId: randomUUID };
  const fileContents: FileContents = new Map();
  const files = createBrowserFiles(fileContents);

  async function openMainDatabase() {
    const sqlite = await openDatabaseAsync(scenario ? ':memory:' : DATABASE_FILE.name);
    const connection = connectToFiles(sqlite, fileContents);
    if (scenario === null) return connection;

    const database = await prepareDatabase(connection, identity);
    await scenario.seedDatabase?.(database, identity);
    return scenario.onStatement ? interceptSql(connection, scenario.onStatement) : connection;
  }

  return {
    ...identity,
    appVersion: version,
    openDatabase: (file) =>
      file.name === DATABASE_FILE.name
        ? openMainDatabase()
        : openFileDatabase(files.getPath(file), fileContents),
    settingsStorage: scenario ? createMemoryStorage() : AsyncStorage,
    files,
    clipboard: deviceClipboard,
    playKeyHaptic: () => undefined,
    setNativeTheme(theme) {
      document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
    },
    DatePicker: BrowserDatePicker,
  };
}
