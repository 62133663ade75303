import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/support/render-app';
import { listTransactionLabels } from '@/test/support/screen-queries';
import { openTab, pressButton, selectOption } from '@/test/support/user-actions';

async function openSummaries() {
  const { user } = await renderApp({
    transactions: [
      { date: '2026-12-25', amount: 9000_00, category: 'Dairy' },
      { date: '2026-12-26', amount: 200_00, category: 'Dairy' },
      { date: '2027-01-07', amount: 100_00, category: 'Dairy' },
      { date: '2027-01-07', amount: 900_00, category: 'Groceries' },
      { date: '2027-01-07', amount: 250_00, type: 'purchase' },
    ],
  });
  await openTab(user, 'Business', 'Summaries');
  return user;
}

test.each([
  ['Daily', 14],
  ['Weekly', 8],
  ['Monthly', 12],
])('%s has %p periods, empty ones included', async (unitName, periodCount) => {
  const user = await openSummaries();

  await selectOption(user, unitName);

  expect(screen.getAllByLabelText(/: sales .*, costs/)).toHaveLength(periodCount);
});

test('totals only the window', async () => {
  await openSummaries();

  expect(screen.getByLabelText('Profit ₹950.00')).toBeOnTheScreen();
});

test('gives each category its share of its type', async () => {
  await openSummaries();

  expect(screen.getByLabelText('Dairy · 25% ₹300.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Uncategorised · 100% ₹250.00')).toBeOnTheScreen();
});

test('narrows the totals and the breakdown to a tapped period', async () => {
  const user = await openSummaries();

  await selectOption(user, /^Thu, 7 Jan/);

  expect(screen.getByLabelText('Profit ₹750.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Dairy · 10% ₹100.00')).toBeOnTheScreen();
});

test('opens the ledger on exactly the transactions of a tapped category', async () => {
  const user = await openSummaries();

  await pressButton(user, /^Dairy/);

  expect(listTransactionLabels()).toEqual(['Dairy, ₹100.00, Sale', 'Dairy, ₹200.00, Sale']);
});

test('hides profit while a category filter is on', async () => {
  const user = await openSummaries();
  await pressButton(user, /^Category filter/);

  await selectOption(user, 'Dairy, Sale');

  expect(screen.getByLabelText('Sales ₹300.00')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Profit/)).toBeNull();
});
