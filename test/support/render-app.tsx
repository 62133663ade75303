import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';

import { App } from '@/app/App';
import { prepareDatabase } from '@/database/prepare-database';
import { createRepositories } from '@/database/repositories';
import { createMemoryStorage } from '@/dev/memory-storage';
import { serializeSettings } from '@/domain/settings/settings';
import { DATABASE_FILE } from '@/services/app-database';
import { addTransactions, createStorageServices } from '@/test/support/test-storage';

function FakeDatePicker(props) {
  return <View testID="date-picker" {...props} />;
}

export function createTestServices({ settings = {}, ...storageOptions } = {}) {
  let clipboardText = '';
  return {
    ...createStorageServices(storageOptions),
    appVersion: '1.2.3',
    settingsStorage: createMemoryStorage(serializeSettings(settings)),
    clipboard: {
      readText: async () => clipboardText,
      async writeText(text) {
        clipboardText = text;
      },
    },
    playKeyHaptic: jest.fn(),
    setNativeTheme: jest.fn(),
    DatePicker: FakeDatePicker,
  };
}

/** Runs timers and promises. Each round commits a render, which can start further queries. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let round = 0; round < 3; round++) await act(() => jest.advanceTimersByTimeAsync(20));
}

export async function launchApp(services) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } });
  render(<App services={services} />);
  await advanceTime();
  return userEvent.setup();
}

export function restartApp(services) {
  screen.unmount();
  return launchApp(services);
}

/** Renders the whole app on a database that already holds `transactions` and survives a restart. */
export async function renderApp({ transactions = [], ...options } = {}) {
  const testServices = createTestServices(options);
  const connection = await testServices.openDatabase(DATABASE_FILE);
  const database = await prepareDatabase(connection, testServices);
  const repositories = createRepositories(database, testServices);
  await addTransactions(repositories, transactions);

  const services = {
    ...testServices,
    openDatabase: async (file) =>
      file === DATABASE_FILE ? connection : testServices.openDatabase(file),
  };
  const user = await launchApp(services);
  return { ...services, ...repositories, services, database, user };
}
