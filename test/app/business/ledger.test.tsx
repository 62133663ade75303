import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '@/test/support/render-app';
import { listTransactionLabels } from '@/test/support/screen-queries';
import {
  openTab,
  pickDate,
  pressButton,
  searchFor,
  selectOption,
} from '@/test/support/user-actions';

const TRANSACTIONS = [
  { date: '2026-12-31', amount: 640_00, category: 'Dairy' },
  { date: '2027-01-07', amount: 6200_00, category: 'Groceries', note: 'Rice' },
  { date: '2027-01-07', amount: 12_000_00, type: 'expense', category: 'Rent' },
];

async function openLedger(transactions = TRANSACTIONS) {
  const { user } = await renderApp({ transactions });
  await openTab(user, 'Business', 'Ledger');
  return user;
}

test('shows each day’s profit or loss', async () => {
  await openLedger();

  expect(screen.getByText('Loss −₹5,800.00')).toBeOnTheScreen();
  expect(screen.getByText('Profit ₹640.00')).toBeOnTheScreen();
});

test('includes rows of later pages in a day’s profit', async () => {
  await openLedger(Array(60).fill({ amount: 1_00 }));

  expect(screen.getByText('Profit ₹60.00')).toBeOnTheScreen();
});

test('loads the next page at the end of the list', async () => {
  await openLedger(Array(60).fill({}));

  fireEvent(screen.UNSAFE_getByType(FlashList.type), 'endReached');
  await advanceTime();

  expect(
    screen.UNSAFE_getByType(FlashList.type).props.data.filter(({ kind }) => kind === 'row'),
  ).toHaveLength(60);
});

test('shows the count and totals of a search', async () => {
  const user = await openLedger();

  await searchFor(user, 'rice');

  expect(screen.getByText('1 transaction')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sales ₹6,200.00')).toBeOnTheScreen();
});

test.each([
  ['Date', 'Last month', 'Dairy, ₹640.00, Sale'],
  ['Type', 'Expense', 'Rent, ₹12,000.00, Expense'],
  ['Category', 'Groceries, Sale', 'Groceries, ₹6,200.00, Sale · Rice'],
])('filters by %s', async (filterName, optionName, expected) => {
  const user = await openLedger();
  await pressButton(user, new RegExp(`^${filterName} filter`));

  await selectOption(user, optionName);

  expect(listTransactionLabels()).toEqual([expected]);
});

test('filters by a custom range', async () => {
  const user = await openLedger();
  await pressButton(user, /^Date filter/);
  await selectOption(user, 'Custom range');

  await pickDate(user, /^To,/, '2026-12-31');
  await pressButton(user, 'Done');

  expect(listTransactionLabels()).toEqual(['Dairy, ₹640.00, Sale']);
});

test('hides profit while a type filter is on', async () => {
  const user = await openLedger();
  await pressButton(user, /^Type filter/);

  await selectOption(user, 'Sale');

  expect(screen.queryByText(/Profit|Loss/)).toBeNull();
});

test('offers to clear a search without matches', async () => {
  const user = await openLedger();
  await searchFor(user, 'zzz');

  await pressButton(user, 'Clear search and filters');

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  expect(listTransactionLabels()).toHaveLength(3);
});
