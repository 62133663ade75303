import { screen } from '@testing-library/react-native';

import { createTestServices, launchApp } from '@/test/support/render-app';
import { openTab, pressButton } from '@/test/support/user-actions';

function ThrowingDatePicker() {
  throw new Error('Render failed');
}

test('offers a way back after a screen throws', async () => {
  const user = await launchApp({ ...createTestServices(), DatePicker: ThrowingDatePicker });
  await openTab(user, 'Business');
  await pressButton(user, 'Add transaction');
  console.error.mockImplementationOnce(() => undefined); // React logs the caught error.
  await pressButton(user, 'Date, Today');

  await pressButton(user, 'Try again');

  expect(screen.getByLabelText('Expression 0')).toBeOnTheScreen();
});
