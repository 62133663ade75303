import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/support/render-app';
import { listTransactionLabels } from '@/test/support/screen-queries';
import { listAllTransactions } from '@/test/support/test-storage';
import { fillFields, openTab, pressButton, selectOption } from '@/test/support/user-actions';

async function openCategories(transactions = [{ category: 'Dairy' }]) {
  const app = await renderApp({ transactions });
  await openTab(app.user, 'Business');
  await pressButton(app.user, 'Categories');
  return app;
}

test('counts each category’s transactions', async () => {
  await openCategories([{ category: 'Dairy' }, { category: 'Dairy' }]);

  expect(screen.getByText('2 transactions')).toBeOnTheScreen();
});

test.each([
  ['dairy', '“Dairy” already exists'],
  ['x'.repeat(31), 'Use at most 30 characters'],
  ['uncategorised', '“Uncategorised” is kept for transactions with no category'],
])('rejects the name %s inline', async (name, message) => {
  const { user } = await openCategories();
  await pressButton(user, 'Add category');

  await fillFields(user, { 'Category name': name });

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('keeps the typed name when the insert fails', async () => {
  const { user, faults } = await openCategories();
  await pressButton(user, 'Add category');
  await fillFields(user, { 'Category name': 'Snacks' });
  faults.failNextWrite();

  await pressButton(user, 'Add');

  expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
  expect(screen.getByLabelText('Category name')).toHaveDisplayValue('Snacks');
});

test('shows a new name on existing transactions', async () => {
  const { user } = await openCategories();
  await pressButton(user, 'Rename Dairy');
  await fillFields(user, { 'Category name': 'DAIRY' });

  await pressButton(user, 'Rename');
  await pressButton(user, 'Back');

  expect(listTransactionLabels()).toEqual(['DAIRY, ₹100.00, Sale']);
});

test('moves the transactions of a deleted category to the chosen one', async () => {
  const app = await openCategories();
  await pressButton(app.user, 'Delete Dairy');
  await selectOption(app.user, 'General');

  await pressButton(app.user, 'Move and delete');

  expect(await listAllTransactions(app)).toMatchObject([{ categoryName: 'General' }]);
});

test('deletes the last category of a type by uncategorising its transactions', async () => {
  const app = await openCategories([{ category: 'General' }]);
  await pressButton(app.user, 'Delete General');

  await pressButton(app.user, 'Move and delete');

  expect(screen.getByText('No sale categories yet.')).toBeOnTheScreen();
  expect(await listAllTransactions(app)).toMatchObject([{ categoryId: null }]);
});
