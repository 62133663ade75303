import { expect } from '@playwright/test';

import { test } from '@/e2e/support/fixtures';

test('a bill and an expense are still there after a reload', async ({ app, page }) => {
  await page.goto('/');
  await app.pressKeys('340+65×14');
  await app.pressButton('Add to ledger');
  await app.pressButton('Save');
  await app.openTab('Business');
  await app.pressButton('Add transaction');
  await app.selectOption('Expense');
  await app.fillFields({ Amount: '300' });
  await app.pressButton('Save');
  await app.waitForText('Expense of ₹300.00 saved');

  await page.reload();

  await expect(app.findText('340 + 65 × 14 = 1,250')).toBeVisible();
  await app.openTab('Business');
  await expect(app.findByRole('group', 'Profit today ₹950.00')).toBeVisible();
});

test('a backup brings a year of records back after Delete all data', async ({ app, page }) => {
  await page.goto('/?scenario=demo');
  await app.pressButton('Settings');
  await app.pressButton(/^Back up/);
  const backup = await app.downloadFile('Save to a folder');
  await app.waitForText('Today');
  await app.pressButton('Back');
  await app.pressButton('Delete all data');
  await app.fillFields({ 'Type DELETE to confirm': 'DELETE' });
  await app.pressButton('Delete everything');

  await app.pressButton('Restore a backup');
  await app.chooseFile('Choose backup file', backup.content);
  await app.pressButton('Replace and restore');

  await app.pressButton('Done');
  await app.pressButton('Back');
  await app.openTab('Business');
  await app.openTab('Ledger');
  await expect(app.findText('2,920 transactions')).toBeVisible();
});

test('importing an export adds nothing', async ({ app, page }) => {
  await page.goto('/?scenario=demo');
  await app.openTab('Business');
  await app.pressButton('Export');
  await app.selectOption('All');
  const csvFile = await app.downloadFile('Export CSV');
  await app.pressButton('Back');
  await app.pressButton('Settings');
  await app.pressButton('Import from CSV');

  await app.chooseFile('Choose CSV file', csvFile.content);

  await expect(app.findText('Nothing new to import')).toBeVisible();
});

test('a swipe deletes a history entry and leaves the other rows closed', async ({ app, page }) => {
  await page.goto('/?scenario=demo');
  await app.openTab('History');
  await app.openTab('Calculations history');

  await app.dragRowLeft(/^12 \+ 7/);
  await page.mouse.up();

  const listLeftEdges = () =>
    app
      .findByRole('button', /[ap]m$/)
      .evaluateAll((rows) => rows.map((row) => row.getBoundingClientRect().x));
  await expect.poll(listLeftEdges).toEqual([16, 16, 16, 16]);
});

test('an entry opens after it was swiped away and brought back', async ({ app, page }) => {
  await page.goto('/?scenario=demo');
  await app.openTab('History');
  await app.dragRowLeft(/^12 \+ 7/);
  await page.mouse.up();
  await app.findText('Undo').click();

  await app.pressButton(/^12 \+ 7/);

  await expect(app.findByRole('button', 'Expression 12 + 7 × 3')).toBeVisible();
});

test('a finance entry reopens with the hub behind it', async ({ app, page }) => {
  await page.goto('/?scenario=demo');
  await app.openTab('History');
  await app.pressButton(/^EMI/);
  await expect(app.findByRole('group', 'Monthly EMI ₹8,791.59')).toBeInViewport();

  await app.pressButton('Back');

  await expect(app.findByRole('button', 'Loan Comparison')).toBeVisible();
});

test('a toast does not block the key beneath it', async ({ app, page }) => {
  await page.goto('/?scenario=empty');
  await app.pressKeys('5');
  await app.pressButton('Copy result');
  const toast = await app.findText('Copied').boundingBox();

  await page.mouse.click(toast.x, toast.y);

  await expect(app.findByRole('button', 'Expression 50')).toBeVisible();
});

test('the profit line runs from the centre of the first period to that of the last', async ({
  app,
  page,
}) => {
  await page.goto('/?scenario=demo');
  await app.openTab('Business');
  await app.openTab('Summaries');

  const plot = await app.findByRole('radiogroup', 'Sales and costs by period').boundingBox();
  const line = await page
    .locator('svg path[d^="M"]')
    .evaluate((path) => path.getBoundingClientRect());

  const halfPeriodWidth = plot.width / 14 / 2;
  expect(line.left).toBeCloseTo(plot.x + halfPeriodWidth, 0);
  expect(line.right).toBeCloseTo(plot.x + plot.width - halfPeriodWidth, 0);
});
