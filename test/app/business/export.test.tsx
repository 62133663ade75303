import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/support/render-app';
import { listHistoryLabels } from '@/test/support/screen-queries';
import { openTab, pressButton, selectOption } from '@/test/support/user-actions';

async function openExport() {
  const app = await renderApp({
    transactions: [{}, { type: 'expense' }, { date: '2026-04-01' }, { date: '2026-03-31' }],
  });
  await openTab(app.user, 'Business');
  await pressButton(app.user, 'Export');
  return app;
}

test('shows the row count of the chosen range and type', async () => {
  const { user } = await openExport();

  await selectOption(user, 'This financial year');
  await selectOption(user, 'Sales');

  expect(screen.getByText('2 transactions · 1 Apr 2026 – 31 Mar 2027')).toBeOnTheScreen();
});

test('creates no file for an empty range', async () => {
  const { user, files } = await openExport();
  await selectOption(user, 'Last month');

  await pressButton(user, 'Export CSV');

  expect(screen.getByText('No records in range')).toBeOnTheScreen();
  expect(files.listFiles('cache')).toEqual([]);
});

test('saves to documents when there is no share sheet', async () => {
  const { user, files, system } = await openExport();
  system.isSharingAvailable = false;

  await pressButton(user, 'Export CSV');

  expect(screen.getByText('Saved as transactions_20270101-20270131.csv')).toBeOnTheScreen();
  expect(files.listFiles('documents')).toMatchObject([
    { name: 'transactions_20270101-20270131.csv' },
  ]);
});

test('records the export in history', async () => {
  const { user } = await openExport();

  await pressButton(user, 'Export CSV');

  await pressButton(user, 'Back');
  await openTab(user, 'History');
  expect(listHistoryLabels()).toContain('CSV exported, 2 transactions · 1 – 31 Jan 2027, 6:42 pm');
});
