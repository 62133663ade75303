import { ALL_FLOWS } from '@/e2e/flows/all-flows';
import { runFlow } from '@/e2e/flows/flow';
import { test } from '@/e2e/support/fixtures';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 360, height: 640 },
  { width: 390, height: 844 },
  { width: 800, height: 1280 },
];

for (const viewport of VIEWPORTS) {
  for (const colorScheme of ['light', 'dark'] as const) {
    const variantName = `${viewport.width}x${viewport.height}-${colorScheme}`;

    test.describe(variantName, () => {
      test.use({ viewport, colorScheme, deviceScaleFactor: 2 });

      for (const flow of ALL_FLOWS) {
        test(flow.name, ({ app, page }) =>
          runFlow(app, flow, (stateName) =>
            page.screenshot({ path: `screenshots/${variantName}/${stateName}.png` }),
          ),
        );
      }
    });
  }
}
