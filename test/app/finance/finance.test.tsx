import { fireEvent, screen } from '@testing-library/react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { TYPICAL_INPUTS } from '@/test/support/finance-inputs';
import { renderApp } from '@/test/support/render-app';
import { listAllEntries } from '@/test/support/test-storage';
import {
  calculateWithTool,
  fillFields,
  openFinanceTool,
  openTab,
  pressButton,
  selectOption,
} from '@/test/support/user-actions';

const EMI_HEADLINE = 'Monthly EMI ₹8,791.59';

async function openTool(toolName) {
  const app = await renderApp();
  await openFinanceTool(app.user, toolName);
  return app;
}

async function calculateTypical(toolName, options = {}) {
  const app = await renderApp(options);
  await calculateWithTool(app.user, toolName, TYPICAL_INPUTS[toolName]);
  return app;
}

test.each([
  ['EMI', EMI_HEADLINE],
  ['GST', 'Price with GST ₹9,912.00'],
  ['SIP', 'Maturity value ₹99,91,479.19'],
  ['FD/RD', 'FD matures higher by ₹4,001.76'],
  ['Discount', 'Final price ₹408.00'],
  ['Profit & Loss', 'Loss ₹140.00'],
  ['Interest', 'Simple interest ₹11,250.00'],
  ['Income Tax', 'Estimated tax ₹74,100.00'],
  ['Loan Comparison', 'Cheapest offer Offer 1'],
])('%s reopens from history with its result and no new entry', async (toolName, headline) => {
  const app = await calculateTypical(toolName);
  await pressButton(app.user, 'Reset');
  await openTab(app.user, 'History');

  await pressButton(app.user, /6:42 pm$/);

  expect(screen.getByLabelText(headline)).toBeOnTheScreen();
  expect(await listAllEntries(app)).toHaveLength(1);
});

test('starts with Calculate disabled and no error', async () => {
  await openTool('EMI');

  expect(screen.getByRole('button', { name: 'Calculate' })).toBeDisabled();
  expect(screen.queryByText(/^Enter/)).toBeNull();
});

test('names the limit and disables Calculate for an invalid field', async () => {
  const { user } = await openTool('Discount');

  await fillFields(user, { 'Original price': '2499', Discount: '120' });

  expect(screen.getByText('Enter a discount from 0 to 100%')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Calculate' })).toBeDisabled();
});

test.each([
  ['1250000', '12.5 lakh'],
  ['50,00', '= 50.00'],
])('echoes the amount %s as %s', async (text, expected) => {
  const { user } = await openTool('EMI');

  await fillFields(user, { Principal: text });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('leaves an amount as it was typed', async () => {
  const { user } = await openTool('EMI');

  await fillFields(user, { Principal: '50000' });

  expect(screen.getByLabelText('Principal')).toHaveDisplayValue('50000');
});

test('asks before leaving inputs that were never calculated', async () => {
  const { user } = await openTool('EMI');
  await fillFields(user, { Principal: '50000' });

  await pressButton(user, 'Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('hides the result once an input changes', async () => {
  const { user } = await calculateTypical('EMI');

  await pressButton(user, 'In months, switch to years');

  expect(screen.queryByText('Monthly EMI')).toBeNull();
});

test('makes one entry for the same inputs twice in a row', async () => {
  const app = await calculateTypical('EMI');

  await pressButton(app.user, 'Calculate');

  expect(await listAllEntries(app)).toHaveLength(1);
});

test('retries a failed save from Save to history', async () => {
  const app = await openTool('GST');
  await fillFields(app.user, { Amount: '100' });
  app.faults.failNextWrite();
  await pressButton(app.user, 'Calculate');

  await pressButton(app.user, 'Save to history');

  expect(screen.getByText('Saved to history')).toBeOnTheScreen();
  expect(await listAllEntries(app)).toHaveLength(1);
});

test('Reset empties the fields without marking them invalid', async () => {
  const { user } = await calculateTypical('EMI');

  await pressButton(user, 'Reset');

  expect(screen.getByLabelText('Principal')).toHaveDisplayValue('');
  expect(screen.queryByText(/^Enter/)).toBeNull();
});

test('copies the result as a message', async () => {
  const { user, clipboard } = await calculateTypical('Discount');

  await pressButton(user, 'Copy result');

  expect((await clipboard.readText()).split('\n')).toEqual([
    'Discount',
    'Original price: ₹600.00',
    'Discount: 15% then 20%',
    '',
    'Final price: ₹408.00',
    'You save: ₹192.00',
    'Total discount: 32%',
  ]);
});

test('renders only the first year of a 480-month schedule', async () => {
  const { user } = await renderApp();

  await calculateWithTool(user, 'EMI', { ...TYPICAL_INPUTS.EMI, Tenure: '480' });

  expect(screen.getAllByLabelText(/^Year \d/)).toHaveLength(40);
  expect(screen.getAllByLabelText(/^Month \d/)).toHaveLength(12);
});

test('ends the schedule at a prepayment that closes the loan', async () => {
  const { user } = await calculateTypical('EMI');
  await pressButton(user, 'More options');
  await fillFields(user, { Prepayment: '100000', 'Paid after month': '6' });

  await pressButton(user, 'Calculate');

  expect(screen.getByLabelText('Interest saved ₹1,504.97')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Month \d/)).toHaveLength(6);
});

test('takes a custom GST rate that starts like a standard one', async () => {
  const { user } = await openTool('GST');
  await selectOption(user, 'Custom');
  await fillFields(user, { Amount: '1000', 'Custom rate': '5.5' });

  await pressButton(user, 'Calculate');

  expect(screen.getByLabelText('Gross ₹1,055.00')).toBeOnTheScreen();
});

test('compares the tax regimes in rupees whatever the currency setting', async () => {
  await calculateTypical('Income Tax', { settings: { currencySymbol: '$' } });

  expect(screen.getByText('The old regime costs ₹1,28,700.00 more.')).toBeOnTheScreen();
});

test('stores the tax year in the history entry', async () => {
  const { user } = await calculateTypical('Income Tax');

  await openTab(user, 'History');

  expect(screen.getByText('₹12,75,000.00 · New regime · 2026-27')).toBeOnTheScreen();
});

test('allows at most four offers', async () => {
  const { user } = await openTool('Loan Comparison');

  await pressButton(user, 'Add another offer');
  await pressButton(user, 'Add another offer');

  expect(screen.queryByText('Add another offer')).toBeNull();
});

test('copies the first offer’s amount to another in one tap', async () => {
  const { user } = await openTool('Loan Comparison');
  await fillFields(user, { 'Principal, Offer 1': '500000' });

  await pressButton(user, 'Same amount and tenure');

  expect(screen.getByLabelText('Principal, Offer 2')).toHaveDisplayValue('500000');
});

test('enables Calculate with an explicit false, which Android needs', async () => {
  const { user } = await openTool('GST');

  await fillFields(user, { Amount: '100' });

  expect(screen.getByLabelText('Calculate').props.accessibilityState.disabled).toBe(false);
});

test('dismisses the keyboard when a result is laid out', async () => {
  await calculateTypical('GST');

  fireEvent(screen.getByText('Saved to history'), 'layout', {
    nativeEvent: { layout: { y: 500 } },
  });

  expect(KeyboardController.dismiss).toHaveBeenCalledTimes(1);
});
