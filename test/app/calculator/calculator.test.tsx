import { screen } from '@testing-library/react-native';

import { advanceTime, renderApp, restartApp } from '@/test/support/render-app';
import { listAllEntries, listAllTransactions } from '@/test/support/test-storage';
import { pressButton, pressKeys, selectOption } from '@/test/support/user-actions';

async function longPress(user, label) {
  await user.longPress(screen.getByLabelText(label));
  await advanceTime();
}

test('previews the result while an expression is typed', async () => {
  const { user } = await renderApp();

  await pressKeys(user, '340+65×14');

  expect(screen.getByText('= 1,250')).toBeOnTheScreen();
});

test.each(['5+', '5÷0'])('shows neither a preview nor Error for %s before =', async (keysText) => {
  const { user } = await renderApp();

  await pressKeys(user, keysText);

  expect(screen.queryByText(/^= .|Error/)).toBeNull();
});

test('keeps the expression editable after Error', async () => {
  const { user } = await renderApp();
  await pressKeys(user, '5÷0=');

  await pressButton(user, 'Backspace');
  await pressKeys(user, '2=');

  expect(screen.getByLabelText('Result 2.5')).toBeOnTheScreen();
});

test.each([
  ['a second =', '2+3==', 1],
  ['= on a bare number', '42=', 0],
])('saves nothing for %s', async (_description, keysText, entryCount) => {
  const app = await renderApp();

  await pressKeys(app.user, keysText);

  expect(await listAllEntries(app)).toHaveLength(entryCount);
});

test('shows the last five lines after a restart', async () => {
  const { user, services } = await renderApp();
  await pressKeys(user, '1+1=2+2=3+3=4+4=5+5=6+6=');

  await restartApp(services);

  expect(screen.getAllByHintText('Uses this result')).toHaveLength(5);
  expect(screen.getByText('6 + 6 = 12')).toBeOnTheScreen();
});

test('reuses the unrounded result of a tapped line', async () => {
  const { user } = await renderApp();
  await pressKeys(user, '200÷3=3×');

  await pressButton(user, /^200 ÷ 3/);

  expect(screen.getByText('= 200')).toBeOnTheScreen();
});

test('clears on a long press of Backspace', async () => {
  const { user } = await renderApp();
  await pressKeys(user, '123+4');

  await longPress(user, 'Backspace');

  expect(screen.getByLabelText('Expression 0')).toBeOnTheScreen();
});

test('copies an ASCII number on a long press of the result', async () => {
  const { user, clipboard } = await renderApp();
  await pressKeys(user, '0−1250.5=');

  await longPress(user, 'Result −1,250.5');

  expect(await clipboard.readText()).toBe('-1250.5');
});

test('says Error when the clipboard rejects', async () => {
  const { user, clipboard } = await renderApp();
  jest.spyOn(clipboard, 'writeText').mockRejectedValue(new Error('Permission denied'));
  await pressKeys(user, '1+1=');

  await pressButton(user, 'Copy result');

  expect(screen.getByText('Error')).toBeOnTheScreen();
});

test('pastes on a long press of the expression', async () => {
  const { user, clipboard } = await renderApp();
  await clipboard.writeText('₹1,25,000.50');

  await longPress(user, 'Expression 0');

  expect(screen.getByLabelText('Expression 1,25,000.50')).toBeOnTheScreen();
});

test('refuses a sixteenth digit with a toast', async () => {
  const { user } = await renderApp();

  await pressKeys(user, '1234567890123456');

  expect(screen.getByText('A number can have up to 15 digits')).toBeOnTheScreen();
});

test('offers the inverse functions behind Inv', async () => {
  const { user } = await renderApp();
  await selectOption(user, 'Scientific');

  await pressButton(user, 'Inverse functions');
  await pressButton(user, 'Inverse sine');
  await pressKeys(user, '.5');

  expect(screen.getByText('= 30')).toBeOnTheScreen();
});

test('recalculates the preview when the angle mode changes', async () => {
  const { user } = await renderApp();
  await selectOption(user, 'Scientific');
  await pressKeys(user, 'sin(1');

  await selectOption(user, 'Radians');

  expect(screen.getByText('= 0.841470984808')).toBeOnTheScreen();
});

test('records the calculation once before adding and removing GST', async () => {
  const app = await renderApp();
  await pressKeys(app.user, '600+400');

  await pressButton(app.user, 'Add GST');
  await pressButton(app.user, 'Remove GST');

  expect(screen.getByLabelText('Result 1,000')).toBeOnTheScreen();
  expect((await listAllEntries(app)).map(({ title }) => title)).toEqual([
    '1,180 ÷ 1.18',
    '1,000 + 18%',
    '600 + 400',
  ]);
});

test('adds a bill to the ledger in two taps and returns to a cleared calculator', async () => {
  const app = await renderApp();
  await pressKeys(app.user, '200÷3');

  await pressButton(app.user, 'Add to ledger');
  await pressButton(app.user, 'Save');

  expect(await listAllTransactions(app)).toMatchObject([{ type: 'sale', amount: 66_67 }]);
  expect(screen.getByLabelText('Expression 0')).toBeOnTheScreen();
});

test('says so when a calculation cannot be saved', async () => {
  const { user, faults } = await renderApp();
  faults.failNextWrite();

  await pressKeys(user, '1+1=');

  expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
});
