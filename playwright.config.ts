import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/find-chromium';

const PREVIEW_PORT = 4173;
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 30_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `sirv dev/dist --quiet --dev --host 127.0.0.1 --port ${PREVIEW_PORT}`,
    url: PREVIEW_URL,
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e', testMatch: 'capture-screenshots.ts' },
    { name: 'benchmark', testDir: 'benchmarks', testMatch: 'run-screens.ts' },
  ],
});
