import { screen } from '@testing-library/react-native';
import fs from 'node:fs';

import { TYPICAL_INPUTS } from '@/test/support/finance-inputs';
import { renderApp } from '@/test/support/render-app';
import { listHistoryLabels } from '@/test/support/screen-queries';
import {
  addTransaction,
  calculateWithTool,
  fillFields,
  openFinanceTool,
  openTab,
  pressButton,
  pressKeys,
  searchFor,
  selectOption,
} from '@/test/support/user-actions';

test('1. 12+7×3= shows 33 and adds one calculation to history', async () => {
  const { user } = await renderApp();

  await pressKeys(user, '12+7×3=');

  expect(screen.getByLabelText('Result 33')).toBeOnTheScreen();
  await openTab(user, 'History', 'Calculations history');
  expect(listHistoryLabels()).toEqual(['12 + 7 × 3, = 33, 6:42 pm']);
});

test('2. sin(30) in degrees is 0.5', async () => {
  const { user } = await renderApp();
  await selectOption(user, 'Scientific');

  await pressKeys(user, 'sin(30)=');

  expect(screen.getByLabelText('Result 0.5')).toBeOnTheScreen();
});

test('3. 5÷0= shows Error and adds nothing to history', async () => {
  const { user } = await renderApp();

  await pressKeys(user, '5÷0=');

  expect(screen.getByText('Error')).toBeOnTheScreen();
  await openTab(user, 'History');
  expect(screen.getByText('Nothing here yet.')).toBeOnTheScreen();
});

test('4. Copy puts 33 on the clipboard and says Copied', async () => {
  const { user, clipboard } = await renderApp();
  await pressKeys(user, '12+7×3=');

  await pressButton(user, 'Copy result');

  expect(await clipboard.readText()).toBe('33');
  expect(screen.getByText('Copied')).toBeOnTheScreen();
});

test('5. a sale of 1,000 and an expense of 300 make a profit of 700 today', async () => {
  const { user } = await renderApp();
  await openTab(user, 'Business');

  await addTransaction(user, { amount: '1,000' });
  await addTransaction(user, { type: 'Expense', amount: '300' });

  expect(screen.getByLabelText('Sales ₹1,000.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Expenses ₹300.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Profit today ₹700.00')).toBeOnTheScreen();
});

test('6. a week’s bar totals two days of that week', async () => {
  const { user } = await renderApp();
  await openTab(user, 'Business');
  await addTransaction(user, { amount: '400', date: '2027-01-04' });
  await addTransaction(user, { amount: '250' });

  await openTab(user, 'Summaries');
  await selectOption(user, 'Weekly');

  expect(screen.getByLabelText('4 – 10 Jan 2027: sales ₹650.00, costs ₹0.00')).toBeOnTheScreen();
});

test('7. exporting this month shares a CSV with a header and three rows', async () => {
  const { user, system } = await renderApp({
    transactions: [
      { date: '2026-12-31' },
      { date: '2027-01-01', amount: 4709_00, category: 'Groceries', note: 'Rice' },
      { date: '2027-01-05', type: 'expense', amount: 70_10 },
      { date: '2027-01-08', type: 'purchase', amount: 2200_00, category: 'Stock' },
    ],
  });
  await openTab(user, 'Business');
  await pressButton(user, 'Export');

  await pressButton(user, 'Export CSV');

  expect(system.sharedFiles).toMatchObject([
    { name: 'transactions_20270101-20270131.csv', mimeType: 'text/csv' },
  ]);
  expect(fs.readFileSync(system.sharedFiles[0].path, 'utf8').split('\r\n')).toEqual([
    '\uFEFFdate,type,category,amount,note',
    '2027-01-01,sale,Groceries,4709.00,Rice',
    '2027-01-05,expense,,70.10,',
    '2027-01-08,purchase,Stock,2200.00,',
    '',
  ]);
});

test('8. the EMI on 100,000 at 10% for 12 months is 8,791.59', async () => {
  const { user } = await renderApp();

  await calculateWithTool(user, 'EMI', { Principal: '100,000', 'Annual rate': '10', Tenure: '12' });

  expect(screen.getByLabelText('Monthly EMI ₹8,791.59')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total interest ₹5,499.06')).toBeOnTheScreen();
});

test('9. removing 18% GST from 1,180 leaves 1,000', async () => {
  const { user } = await renderApp();
  await openFinanceTool(user, 'GST');
  await selectOption(user, 'Remove GST');
  await fillFields(user, { Amount: '1,180' });

  await pressButton(user, 'Calculate');

  expect(screen.getByLabelText('Net ₹1,000.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total GST ₹180.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('CGST 9% ₹90.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('SGST 9% ₹90.00')).toBeOnTheScreen();
});

test('10. of two equal loans at 9% and 11%, the 9% offer is the cheapest', async () => {
  const { user } = await renderApp();

  await calculateWithTool(user, 'Loan Comparison', TYPICAL_INPUTS['Loan Comparison']);

  expect(screen.getByLabelText('Offer 1 · Cheapest')).toBeOnTheScreen();
  expect(screen.getByLabelText('Offer 2 · ₹29,522.03 more')).toBeOnTheScreen();
});

describe('11. with finance entries in history', () => {
  async function renderFinanceHistory() {
    const { user } = await renderApp({ transactions: [{ note: 'Insurance premium' }] });
    await calculateWithTool(user, 'EMI', TYPICAL_INPUTS.EMI);
    await pressButton(user, 'Back');
    await calculateWithTool(user, 'Loan Comparison', TYPICAL_INPUTS['Loan Comparison']);
    await openTab(user, 'History');
    return user;
  }

  test('searching "emi" lists only EMI entries', async () => {
    const user = await renderFinanceHistory();

    await searchFor(user, 'emi');

    expect(listHistoryLabels()).toEqual(['EMI ₹8,791.59, ₹1,00,000.00 · 10% · 12 months, 6:42 pm']);
  });

  test('clearing Finance empties that tab and keeps the transactions', async () => {
    const user = await renderFinanceHistory();
    await openTab(user, 'Finance history');

    await pressButton(user, 'Clear history');
    await pressButton(user, 'Clear');

    expect(screen.getByText('Nothing here yet.')).toBeOnTheScreen();
    await openTab(user, 'Business');
    expect(screen.getByLabelText('Sales ₹100.00')).toBeOnTheScreen();
  });
});

test('12. using every tab makes no network call', async () => {
  const networkSpy = jest.fn();
  Object.assign(globalThis, {
    fetch: networkSpy,
    XMLHttpRequest: networkSpy,
    WebSocket: networkSpy,
  });
  const { user } = await renderApp();

  await pressKeys(user, '2+2=');
  await openTab(user, 'Business');
  await addTransaction(user, { amount: '50' });
  await openTab(user, 'Ledger', 'Summaries');
  await calculateWithTool(user, 'SIP', TYPICAL_INPUTS.SIP);
  await pressButton(user, 'Settings');
  await pressButton(user, 'Back');
  await openTab(user, 'History');

  expect(listHistoryLabels()).toHaveLength(3);
  expect(networkSpy).not.toHaveBeenCalled();
});
