import { test as baseTest, expect } from '@playwright/test';

import { createAppDriver, type AppDriver } from '@/e2e/support/app-driver';

/** Every test gets `app`, and fails on a console error or a request to another origin. */
export const test = baseTest.extend<{ app: AppDriver }>({
  async app({ page, baseURL }, runTest) {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.message}`));
    page.on('console', (message) => {
      if (message.type() === 'error') problems.push(`Console error: ${message.text()}`);
    });
    await page.context().route(
      (url) => url.origin !== baseURL,
      (route) => {
        problems.push(`Request to another origin: ${route.request().url()}`);
        return route.abort();
      },
    );
    await page.clock.setSystemTime('2027-01-08T18:42:00+05:30');

    await runTest(createAppDriver(page));

    expect(problems).toEqual([]);
  },
});
