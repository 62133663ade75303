import { screen } from '@testing-library/react-native';

import { renderApp, restartApp } from '@/test/support/render-app';
import {
  fillFields,
  openFinanceTool,
  openTab,
  pressButton,
  pressControl,
  pressKeys,
  selectOption,
} from '@/test/support/user-actions';

async function openSettings(options = {}) {
  const app = await renderApp({ transactions: [{ amount: 1_25_000_50 }], ...options });
  await pressButton(app.user, 'Settings');
  return app;
}

async function chooseSetting(user, rowName, optionName) {
  await pressButton(user, rowName);
  await selectOption(user, optionName);
  await pressButton(user, 'Back');
}

async function typeSetting(user, rowName, textsByLabel) {
  await pressButton(user, rowName);
  await fillFields(user, textsByLabel);
  await pressButton(user, 'Save');
  await pressButton(user, 'Back');
}

test('the dark theme recolours the calculator', async () => {
  const { user } = await openSettings();

  await selectOption(user, 'Dark');
  await pressButton(user, 'Back');

  expect(screen.getByLabelText('7')).toHaveStyle({ backgroundColor: '#0f172a' });
});

test('a dark start never applies another theme to the system UI', async () => {
  const { setNativeTheme } = await renderApp({ settings: { theme: 'dark' } });

  expect(setNativeTheme.mock.calls).toEqual([['dark']]);
});

test('the currency symbol changes the symbol and grouping on Today', async () => {
  const { user } = await openSettings();

  await chooseSetting(user, /^Currency symbol/, 'Dollar, $');

  await openTab(user, 'Business');
  expect(screen.getByLabelText('Sales $125,000.50')).toBeOnTheScreen();
});

test('a custom symbol survives a restart', async () => {
  const { user, services } = await openSettings();
  await typeSetting(user, /^Currency symbol/, { 'Your own symbol': '৳' });

  await restartApp(services);

  await openTab(user, 'Business');
  expect(screen.getByLabelText('Sales ৳125,000.50')).toBeOnTheScreen();
});

test('the decimal places reformat existing history entries', async () => {
  const { user } = await openSettings();

  await chooseSetting(user, /^Decimal places/, '0, ₹1,23,457');

  await openTab(user, 'History');
  expect(screen.getByText('₹1,25,001 · Uncategorised')).toBeOnTheScreen();
});

test('the default GST rate drives the +GST key', async () => {
  const { user } = await openSettings();

  await typeSetting(user, /^Default GST rate/, { 'GST rate': '5' });

  await pressKeys(user, '1000');
  await pressButton(user, 'Add GST');
  expect(screen.getByLabelText('Result 1,050')).toBeOnTheScreen();
});

test('the GST calculator starts on the default rate', async () => {
  const { user } = await renderApp({ settings: { defaultGstPct: 40 } });

  await openFinanceTool(user, 'GST');

  expect(screen.getByRole('radio', { name: '40%' })).toBeChecked();
});

test('the angle mode applies to the open calculator', async () => {
  const { user } = await openSettings();

  await chooseSetting(user, /^Angle mode/, 'Radians');

  await selectOption(user, 'Scientific');
  expect(screen.getByRole('radio', { name: 'Radians' })).toBeChecked();
});

test('turning key vibration off stops the haptic', async () => {
  const { user, playKeyHaptic } = await renderApp();
  await pressKeys(user, '1');
  await pressButton(user, 'Settings');

  await pressControl(user, 'switch', 'Key vibration');

  await pressButton(user, 'Back');
  await pressKeys(user, '23');
  expect(playKeyHaptic).toHaveBeenCalledTimes(1);
});

test('reverts a setting that cannot be stored', async () => {
  const { user, settingsStorage } = await openSettings();
  jest.spyOn(settingsStorage, 'multiSet').mockRejectedValue(new Error('Disk is full'));

  await selectOption(user, 'Dark');

  expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
});

test('About shows the version and the tax year', async () => {
  const { user } = await openSettings();

  await pressButton(user, /^About Ginti/);

  expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
  expect(screen.getByText('Tax year 2026-27')).toBeOnTheScreen();
});

describe('Delete all data', () => {
  async function deleteAllData(user) {
    await pressButton(user, 'Settings');
    await pressButton(user, 'Delete all data');
    await fillFields(user, { 'Type DELETE to confirm': 'DELETE' });
    await pressButton(user, 'Delete everything');
    await pressButton(user, 'Back');
  }

  test('stays disabled until DELETE is typed', async () => {
    const { user } = await openSettings();
    await pressButton(user, 'Delete all data');

    await fillFields(user, { 'Type DELETE to confirm': 'DELET' });

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  test('empties a ledger that is already open and keeps the settings', async () => {
    const { user } = await renderApp({ transactions: [{}], settings: { currencySymbol: '$' } });
    await openTab(user, 'Business');

    await deleteAllData(user);

    expect(screen.getByLabelText('Sales $0.00')).toBeOnTheScreen();
  });

  test('closes an open finance form', async () => {
    const { user } = await renderApp();
    await openFinanceTool(user, 'Income Tax');
    await fillFields(user, { 'Salary or pension': '900000' });

    await deleteAllData(user);

    expect(screen.getByRole('button', { name: 'Income Tax' })).toBeOnTheScreen();
  });

  test('clears the calculator and its lines', async () => {
    const { user } = await renderApp();
    await pressKeys(user, '40+2=');

    await deleteAllData(user);

    expect(screen.queryByText(/42/)).toBeNull();
  });
});
