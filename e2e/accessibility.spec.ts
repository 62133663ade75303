import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { ALL_FLOWS } from '@/e2e/flows/all-flows';
import { runFlow } from '@/e2e/flows/flow';
import { test } from '@/e2e/support/fixtures';

async function listSevereFindings(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes: [node] }) => `${id}: ${node.html} ${node.failureSummary}`);
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });

    for (const flow of ALL_FLOWS) {
      test(`${flow.name} has no serious or critical axe finding`, ({ app, page }) =>
        runFlow(app, flow, async (stateName) => {
          expect.soft(await listSevereFindings(page), stateName).toEqual([]);
        }));
    }
  });
}
