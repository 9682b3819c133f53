import { readFileSync } from 'node:fs';

import { lightColors } from '@/shared/styles/colors';
import { chromium } from '@playwright/test';

import { findChromium } from './chromium';

const { headerStart, headerEnd, onPrimary, primary } = lightColors;
const GRADIENT = `linear-gradient(160deg, ${headerStart}, ${headerEnd})`;
const ICONS = [
  { name: 'icon', size: 1024, markPercent: 64, color: onPrimary, background: GRADIENT },
  { name: 'icon-background', size: 1024, markPercent: 0, color: onPrimary, background: GRADIENT },
  { name: 'icon-foreground', size: 1024, markPercent: 46, color: onPrimary, background: 'none' },
  { name: 'splash-dark', size: 1024, markPercent: 46, color: primary, background: 'none' },
  { name: 'notification-icon', size: 96, markPercent: 84, color: 'white', background: 'none' },
];

/** Renders every PNG in assets/ from assets/mark.svg. */
async function renderIcons(): Promise<void> {
  const mark = readFileSync('assets/mark.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, markPercent, color, background } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
         <div style="display:flex;width:${markPercent}%;color:${color}">${mark}</div>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
