// Draws every icon in assets/ from assets/mark.svg: `npx tsx scripts/icons.ts`.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { colors } from '@/theme/colors';

import { ensureChromium, launchOptions } from './support/chromium';

const WHITE_ONLY = 'svg * { fill: white }';

/** `mark` is the mark's share of the width. Android crops an adaptive icon to its middle 61%. */
const ICONS = [
  { name: 'icon', size: 1024, mark: 0.68, css: `html { background: ${colors.navy} }` },
  { name: 'adaptive-icon', size: 1024, mark: 0.46, css: '' },
  { name: 'monochrome-icon', size: 1024, mark: 0.46, css: WHITE_ONLY },
  { name: 'notification-icon', size: 96, mark: 0.92, css: WHITE_ONLY },
  { name: 'splash', size: 512, mark: 1, css: '' },
  { name: 'favicon', size: 96, mark: 0.8, css: `div { background: ${colors.navy} }` },
];

async function drawIcons() {
  ensureChromium();
  const browser = await chromium.launch(launchOptions());
  const svg = readFileSync('assets/mark.svg', 'utf8');
  for (const { name, size, mark, css } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>
      div { position: fixed; inset: 0; display: grid; place-items: center; border-radius: 22% }
      svg { width: ${size * mark}px }
      ${css}
    </style><div>${svg}</div>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
