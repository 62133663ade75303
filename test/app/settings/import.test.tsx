import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/support/render-app';
import { listTransactionLabels } from '@/test/support/screen-queries';
import { pressButton } from '@/test/support/user-actions';

const HEADER = 'date,type,category,amount\n';
const VALID_CSV = `${HEADER}31/03/2026,sale,Dairy,1250.50\n2027-01-08,sale,,100`;

async function chooseCsv(content) {
  const { user, system } = await renderApp({ transactions: [{ amount: 100_00 }] });
  await pressButton(user, 'Settings');
  await pressButton(user, 'Import from CSV');
  system.offerFile(content);
  await pressButton(user, 'Choose CSV file');
  return user;
}

test('previews the new rows, their totals and what is skipped', async () => {
  await chooseCsv(VALID_CSV);

  expect(screen.getByLabelText('New transactions 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sales ₹1,250.50')).toBeOnTheScreen();
  expect(screen.getByText('1 new category')).toBeOnTheScreen();
  expect(screen.getByText('1 row already in your ledger will be skipped.')).toBeOnTheScreen();
});

test('shows the imported rows in the ledger', async () => {
  const user = await chooseCsv(VALID_CSV);

  await pressButton(user, 'Import');
  await pressButton(user, 'Open the ledger');

  expect(listTransactionLabels()).toEqual([
    'Dairy, ₹1,250.50, Sale',
    'Uncategorised, ₹100.00, Sale',
  ]);
});

test('asks for the date order and applies the answer', async () => {
  const user = await chooseCsv(`${HEADER}03/04/2026,sale,,5`);

  await pressButton(user, '4 Mar 2026, Month first');

  expect(screen.getByLabelText('New transactions 1')).toBeOnTheScreen();
  expect(screen.getByText('4 Mar 2026')).toBeOnTheScreen();
});

test('names the line, the column and the value of an error', async () => {
  await chooseCsv(`${VALID_CSV}\n2026-03-31,loan,,5`);

  expect(screen.getByText('Line 4, type: “loan”')).toBeOnTheScreen();
});

test('tells how to save a file that is not UTF-8', async () => {
  await chooseCsv(Buffer.from(`${HEADER}2026-03-31,sale,Café,5`, 'latin1'));

  expect(screen.getByText(/pick “CSV UTF-8”/)).toBeOnTheScreen();
});

test.each([
  ['Yes, skip them', 'Nothing new to import'],
  ['No, add them', 'New transactions'],
])('for a row that differs only in category, "%s" shows "%s"', async (answer, expected) => {
  const user = await chooseCsv(`${HEADER}2027-01-08,sale,Former name,100`);

  await pressButton(user, answer);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('names the columns that it leaves out', async () => {
  await chooseCsv('Date,Type,Amount,Description\n2026-03-31,sale,5,Milk');

  expect(screen.getByText(/^Columns left out: description\./)).toBeOnTheScreen();
});
