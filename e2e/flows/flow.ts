import type { AppDriver } from '@/e2e/support/app-driver';

/** A path through the app. It calls `inspectState` in each state to photograph or audit. */
export type Flow = {
  name: string;
  scenario: string;
  visitStates: (
    app: AppDriver,
    inspectState: (stateName: string) => Promise<void>,
  ) => Promise<void>;
};

/** Covers a dialog's fade-in, the search debounce and a chart's layout. */
const SETTLE_DELAY_MS = 450;

export async function runFlow(
  app: AppDriver,
  flow: Flow,
  onState: (stateName: string) => Promise<unknown>,
) {
  await app.page.goto(`/?scenario=${flow.scenario}`);
  await app.page.getByRole('button').first().waitFor();
  await flow.visitStates(app, async (stateName) => {
    await app.page.waitForTimeout(SETTLE_DELAY_MS);
    await onState(`${flow.name}-${stateName}`);
  });
}
