import { screen } from '@testing-library/react-native';
import fs from 'node:fs';

import { DATABASE_FILE, openAppDatabase } from '@/services/app-database';
import { createBackupBytes } from '@/test/support/data-transfers';
import { createTestServices, launchApp } from '@/test/support/render-app';
import { openTab, pressButton } from '@/test/support/user-actions';

const DAMAGED_CONTENT = 'This is not a SQLite database.';

async function launchWithDamagedDatabase() {
  const services = createTestServices({ isOnDisk: true });
  fs.writeFileSync(services.files.getPath(DATABASE_FILE), DAMAGED_CONTENT);
  services.system.offerFile(await createBackupBytes([{ amount: 950_00 }]));
  return { ...services, user: await launchApp(services) };
}

async function restoreBackup(user) {
  await pressButton(user, 'Restore a backup');
  await pressButton(user, 'Replace and restore');
}

function listDamagedFileNames(files) {
  return files
    .listFiles('database')
    .filter((file) => fs.readFileSync(files.getPath(file), 'utf8') === DAMAGED_CONTENT)
    .map(({ name }) => name);
}

test('leaves a database that will not open untouched', async () => {
  const { user, files } = await launchWithDamagedDatabase();

  await pressButton(user, 'Retry');

  expect(screen.getByText('Could not open your records')).toBeOnTheScreen();
  expect(listDamagedFileNames(files)).toEqual(['ginti.db']);
});

test('explains a database from a newer version', async () => {
  const services = createTestServices({ isOnDisk: true });
  await (await openAppDatabase(services)).runScript('PRAGMA user_version = 999');
  await services.closeConnections();

  await launchApp(services);

  expect(screen.getByText('Your records are from a newer Ginti')).toBeOnTheScreen();
});

test('opens the app on Retry after a passing failure', async () => {
  const services = createTestServices({ isOnDisk: true });
  services.faults.failStatementAt(0);
  const user = await launchApp(services);

  await pressButton(user, 'Retry');

  expect(screen.getByLabelText('Expression 0')).toBeOnTheScreen();
});

test('shares the damaged file', async () => {
  const { user, system } = await launchWithDamagedDatabase();

  await pressButton(user, 'Share the data file');

  expect(fs.readFileSync(system.sharedFiles[0].path, 'utf8')).toBe(DAMAGED_CONTENT);
});

test('starts from a restored backup', async () => {
  const { user } = await launchWithDamagedDatabase();

  await restoreBackup(user);

  await openTab(user, 'Business');
  expect(screen.getByLabelText('Profit today ₹950.00')).toBeOnTheScreen();
});

test('keeps the damaged file under another name after a restore', async () => {
  const { user, files } = await launchWithDamagedDatabase();

  await restoreBackup(user);

  expect(listDamagedFileNames(files)).toEqual([expect.stringMatching(/^damaged-\d+-ginti\.db$/)]);
});

test('puts the damaged file back when the restore fails', async () => {
  const { user, files, faults } = await launchWithDamagedDatabase();
  faults.failNextMatch(/INSERT INTO main.transactions/);

  await restoreBackup(user);

  expect(listDamagedFileNames(files)).toEqual(['ginti.db']);
});
