// Renders every PNG in assets/ from assets/mark.svg.

import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { COLORS } from '@/constants/colors';
import { findChromium } from '@/scripts/find-chromium';

const BLUE = COLORS.light.primary;
const AMBER = COLORS.dark.tertiary;

// Android masks an adaptive icon to a circle of 61% of its width, so that mark is smaller.
const IMAGES = [
  { name: 'icon', size: 1024, markPct: 64, background: BLUE, radiusPct: 0, accent: AMBER },
  {
    name: 'adaptive-icon',
    size: 1024,
    markPct: 46,
    background: 'none',
    radiusPct: 0,
    accent: AMBER,
  },
  {
    name: 'monochrome-icon',
    size: 1024,
    markPct: 46,
    background: 'none',
    radiusPct: 0,
    accent: '#fff',
  },
  { name: 'splash-icon', size: 640, markPct: 72, background: 'none', radiusPct: 0, accent: AMBER },
  { name: 'logo', size: 240, markPct: 64, background: BLUE, radiusPct: 28, accent: AMBER },
];

async function renderIcons() {
  const markSvg = readFileSync('assets/mark.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });

  for (const { name, size, markPct, background, radiusPct, accent } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <style>
        div { position: fixed; inset: 0; display: grid; place-items: center; }
        div { background: ${background}; border-radius: ${radiusPct}%; color: ${accent}; }
        svg { width: ${markPct}%; }
      </style>
      <div>${markSvg}</div>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
