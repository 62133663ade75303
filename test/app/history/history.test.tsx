import { fireEvent, screen } from '@testing-library/react-native';

import { TYPICAL_INPUTS } from '@/test/support/finance-inputs';
import { advanceTime, renderApp } from '@/test/support/render-app';
import { listHistoryLabels } from '@/test/support/screen-queries';
import { listAllTransactions } from '@/test/support/test-storage';
import {
  calculateWithTool,
  openTab,
  pressButton,
  pressKeys,
  searchFor,
  selectOption,
} from '@/test/support/user-actions';

const SALE = { amount: 1_00_000_00, category: 'Dairy' };
const SALE_LABEL = 'Sale added, ₹1,00,000.00 · Dairy, 6:42 pm';

async function openHistory(prepareApp = async () => {}) {
  const app = await renderApp({ transactions: [SALE] });
  const [transaction] = await listAllTransactions(app);
  await prepareApp({ ...app, transaction });
  await openTab(app.user, 'History');
  return app.user;
}

async function deleteRow(label) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await advanceTime();
}

test('shows the old and new values of an edit', async () => {
  await openHistory(({ transactionRepo, transaction }) =>
    transactionRepo.updateTransaction(transaction.id, {
      ...transaction,
      amount: 900_00,
      date: '2027-01-05',
    }),
  );

  expect(
    screen.getByText('₹1,00,000.00 → ₹900.00 · Dairy · 8 Jan 2027 → 5 Jan 2027'),
  ).toBeOnTheScreen();
});

test('says so when the transaction of a tapped entry is gone', async () => {
  const user = await openHistory(({ transactionRepo, transaction }) =>
    transactionRepo.deleteTransaction(transaction.id),
  );

  await pressButton(user, 'Sale deleted, ₹1,00,000.00 · Dairy, 6:42 pm');

  expect(screen.getByText('This transaction has been deleted')).toBeOnTheScreen();
});

test('opens a transaction in its form', async () => {
  const user = await openHistory();

  await pressButton(user, SALE_LABEL);

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('100000');
});

test('reopens an expression in its angle mode', async () => {
  const user = await openHistory(async (app) => {
    await selectOption(app.user, 'Scientific');
    await pressKeys(app.user, 'sin(30=C');
    await selectOption(app.user, 'Radians');
  });

  await pressButton(user, /^sin\(30\)/);

  expect(screen.getByText('= 0.5')).toBeOnTheScreen();
});

test.each([
  ['100000', SALE_LABEL],
  ['7*3', '12 + 7 × 3, = 33, 6:42 pm'],
])('finds an entry by %s', async (query, expected) => {
  const user = await openHistory((app) => pressKeys(app.user, '12+7×3='));

  await searchFor(user, query);

  expect(listHistoryLabels()).toEqual([expected]);
});

test('shows No matches when a date filter excludes everything', async () => {
  const user = await openHistory();
  await pressButton(user, /^Date filter/);

  await selectOption(user, 'Last month');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

test('filters by finance tool', async () => {
  const user = await openHistory((app) => calculateWithTool(app.user, 'GST', TYPICAL_INPUTS.GST));
  await pressButton(user, /^Finance tool filter/);

  await selectOption(user, 'GST');

  expect(listHistoryLabels()).toEqual([
    'GST added at 18%, ₹9,912.00 gross · ₹8,400.00 net, 6:42 pm',
  ]);
});

test('shows an entry made while another tab was open', async () => {
  const user = await openHistory();
  await openTab(user, 'Calculator');
  await pressKeys(user, '1+1=');

  await openTab(user, 'History');

  expect(listHistoryLabels()).toHaveLength(2);
});

test('brings a deleted entry back on Undo', async () => {
  const user = await openHistory();
  await deleteRow(SALE_LABEL);

  await pressButton(user, 'Undo');

  expect(listHistoryLabels()).toEqual([SALE_LABEL]);
});

test('deletes an entry whose JSON is unreadable', async () => {
  await openHistory(({ database }) => database.runScript("UPDATE history SET result = '{'"));

  await deleteRow('Sale added, Details unavailable, 6:42 pm');

  expect(screen.getByText('Nothing here yet.')).toBeOnTheScreen();
});

test('confirms Clear history with the tab’s name and count', async () => {
  const user = await openHistory((app) => pressKeys(app.user, '1+1=2+2='));
  await openTab(user, 'Calculations history');

  await pressButton(user, 'Clear history');

  expect(screen.getByText('Clear Calculations history?')).toBeOnTheScreen();
  expect(screen.getByText(/^2 entries will be deleted/)).toBeOnTheScreen();
});
