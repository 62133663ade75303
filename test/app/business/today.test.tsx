import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { advanceTime, renderApp } from '@/test/support/render-app';
import { openTab, pressButton } from '@/test/support/user-actions';

async function openToday(options) {
  const app = await renderApp(options);
  await openTab(app.user, 'Business');
  return app;
}

async function returnToForeground() {
  act(() => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
  });
  await advanceTime();
}

beforeEach(() => AppState.addEventListener.mockClear());

test('counts purchases as expenses', async () => {
  await openToday({
    transactions: [
      { type: 'expense', amount: 300_00 },
      { type: 'purchase', amount: 2200_00 },
    ],
  });

  expect(screen.getByLabelText('Expenses ₹2,500.00')).toBeOnTheScreen();
});

test('shows a loss in the error colour', async () => {
  await openToday({ transactions: [{ amount: 100_00 }, { type: 'expense', amount: 300_00 }] });

  expect(screen.getByText('−₹200.00')).toHaveStyle({ color: '#c81e1e' });
});

describe('when the read fails', () => {
  async function openFailingToday() {
    const { user, faults } = await renderApp({ transactions: [{}] });
    faults.failNextRead();
    await openTab(user, 'Business');
    return user;
  }

  test('shows Could not load in place of the totals', async () => {
    await openFailingToday();

    expect(screen.getByText('Could not load')).toBeOnTheScreen();
    expect(screen.queryByText(/₹|No transactions/)).toBeNull();
  });

  test('loads on Retry', async () => {
    const user = await openFailingToday();

    await pressButton(user, 'Retry');

    expect(screen.getByLabelText('Sales ₹100.00')).toBeOnTheScreen();
  });
});

describe.each(['Asia/Kolkata', 'America/Los_Angeles'])('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test('00:10 is not yesterday', async () => {
    await openToday({ localTime: '2027-01-08T00:10' });

    expect(screen.getByText('Friday, 8 January')).toBeOnTheScreen();
  });

  test('starts a new day at midnight', async () => {
    const { clock } = await openToday({ localTime: '2027-01-08T23:59:50', transactions: [{}] });

    clock.setLocalTime('2027-01-09T00:00');
    await advanceTime(10_000);

    expect(screen.getByLabelText('Profit today ₹0.00')).toBeOnTheScreen();
    expect(screen.getByText('Yesterday ₹100.00')).toBeOnTheScreen();
  });

  test('starts a new day on return to the foreground', async () => {
    const { clock } = await openToday();

    clock.setLocalTime('2027-01-11T09:00');
    await returnToForeground();

    expect(screen.getByText('Monday, 11 January')).toBeOnTheScreen();
  });
});

describe('the backup reminder', () => {
  async function reopenAt(localTime) {
    const app = await openToday({ transactions: [{}] });
    app.clock.setLocalTime(localTime);
    await returnToForeground();
    return app;
  }

  test.each([
    ['2027-01-14T19:00', 0],
    ['2027-01-15T19:00', 1],
  ])('for a sale on 8 January is shown at %s %p times', async (localTime, reminderCount) => {
    await reopenAt(localTime);

    expect(screen.queryAllByText('Back up')).toHaveLength(reminderCount);
  });

  test('goes away when dismissed', async () => {
    const { user } = await reopenAt('2027-01-20T09:00');

    await pressButton(user, 'Dismiss backup reminder');

    expect(screen.queryByText('Back up')).toBeNull();
  });

  test('goes away after a backup', async () => {
    const { user } = await reopenAt('2027-01-20T09:00');
    await pressButton(user, /Back up/);

    await pressButton(user, 'Save to a folder');
    await pressButton(user, 'Back');

    expect(screen.queryByText('Back up')).toBeNull();
  });
});
