import { screen } from '@testing-library/react-native';
import fs from 'node:fs';

import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { loadSettings } from '@/services/settings-storage';
import { createBackupBytes } from '@/test/support/data-transfers';
import { renderApp } from '@/test/support/render-app';
import { listTransactionLabels } from '@/test/support/screen-queries';
import { listAllTransactions } from '@/test/support/test-storage';
import { openTab, pressButton } from '@/test/support/user-actions';

/** Every value differs from its default. */
const CHANGED_SETTINGS = {
  theme: 'dark',
  currencySymbol: '$',
  decimals: 0,
  defaultGstPct: 5,
  angleMode: 'rad',
  isKeyVibrationEnabled: false,
};

async function openDataScreen(rowName, options = {}) {
  const app = await renderApp({ transactions: [{ note: 'On the phone' }], ...options });
  await openTab(app.user, 'Business');
  await pressButton(app.user, 'Settings');
  await pressButton(app.user, rowName);
  return app;
}

async function chooseBackup(bytes) {
  const app = await openDataScreen('Restore a backup');
  app.system.offerFile(bytes);
  await pressButton(app.user, 'Choose backup file');
  return app;
}

function createOtherBackup(settings) {
  return createBackupBytes([{ note: 'Milk' }, { note: 'Rice' }], settings);
}

test.each([
  ['Yes, sent', 'Last backup Today'],
  ['Not yet', 'Last backup Never'],
])('after sharing a backup, %s shows %s', async (answer, expected) => {
  const { user } = await openDataScreen(/^Back up/);
  await pressButton(user, 'Share backup');

  await pressButton(user, answer);

  expect(screen.getByLabelText(expected)).toBeOnTheScreen();
});

test('does not count a backup whose directory picker was cancelled', async () => {
  const { user, system } = await openDataScreen(/^Back up/);
  system.isDirectoryPicked = false;

  await pressButton(user, 'Save to a folder');

  expect(screen.getByLabelText('Last backup Never')).toBeOnTheScreen();
});

test('says so when a backup cannot be written', async () => {
  const { user, faults } = await openDataScreen(/^Back up/);
  faults.failNextWrite();

  await pressButton(user, 'Save to a folder');

  expect(screen.getByText(/^Could not back up/)).toBeOnTheScreen();
});

test('carries every setting to another phone', async () => {
  const oldPhone = await openDataScreen(/^Back up/, { settings: CHANGED_SETTINGS });
  await pressButton(oldPhone.user, 'Save to a folder');
  screen.unmount();
  const newPhone = await chooseBackup(fs.readFileSync(oldPhone.system.savedPaths[0]));

  await pressButton(newPhone.user, 'Replace and restore');

  expect(await loadSettings(newPhone.settingsStorage)).toEqual(CHANGED_SETTINGS);
});

test('previews the date and counts beside the phone’s', async () => {
  await chooseBackup(await createOtherBackup());

  expect(screen.getByLabelText('Backup made on 8 Jan 2027')).toBeOnTheScreen();
  expect(screen.getByLabelText('Records Transactions, In backup 2, On phone 1')).toBeOnTheScreen();
});

test('shows the restored rows in a list that is already open', async () => {
  const { user } = await chooseBackup(await createOtherBackup());

  await pressButton(user, 'Replace and restore');

  await pressButton(user, 'Done');
  await pressButton(user, 'Back');
  expect(listTransactionLabels()).toEqual([
    'Uncategorised, ₹100.00, Sale · Milk',
    'Uncategorised, ₹100.00, Sale · Rice',
  ]);
});

test('keeps the settings when the restore fails', async () => {
  const { user, faults, settingsStorage } = await chooseBackup(
    await createOtherBackup(CHANGED_SETTINGS),
  );
  faults.failNextMatch(/INSERT INTO main.history/);

  await pressButton(user, 'Replace and restore');

  expect(screen.getByText(/^Could not restore/)).toBeOnTheScreen();
  expect(await loadSettings(settingsStorage)).toEqual(DEFAULT_SETTINGS);
});

test('points to Import when a CSV is chosen', async () => {
  await chooseBackup('date,type,category,amount,note');

  expect(screen.getByText(/For a CSV file, use Import from CSV/)).toBeOnTheScreen();
});

test('Undo last restore brings the replaced data back', async () => {
  const app = await chooseBackup(await createOtherBackup());
  await pressButton(app.user, 'Replace and restore');
  await pressButton(app.user, 'Done');
  await pressButton(app.user, 'Restore a backup');

  await pressButton(app.user, 'Undo last restore');
  await pressButton(app.user, 'Replace and restore');

  expect(await listAllTransactions(app)).toMatchObject([{ note: 'On the phone' }]);
});
