import { FlashList } from '@shopify/flash-list';
import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/support/render-app';
import { openTab, pressKeys } from '@/test/support/user-actions';

// A render gives an element a new props object, so an identical object proves that none happened.

test.each(['7', '12+3='])('pressing %s renders no other key', async (keysText) => {
  const { user } = await renderApp();
  const propsBefore = screen.getByLabelText('9').props;

  await pressKeys(user, keysText);

  expect(screen.getByLabelText('9').props).toBe(propsBefore);
});

test.each([[['Business', 'Ledger']], [['History']]])(
  'a character typed in the search of %j renders no list',
  async (tabNames) => {
    const { user } = await renderApp({ transactions: [{}] });
    await openTab(user, ...tabNames);
    const propsBefore = screen.UNSAFE_getByType(FlashList.type).props;

    await user.type(screen.getByRole('searchbox'), 'r');

    expect(screen.UNSAFE_getByType(FlashList.type).props).toBe(propsBefore);
  },
);
