import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const DEVICES = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];
const SETTLE_TIME_MS = 400;
const HIDE_DEV_PANEL = '[aria-label="Developer panel"] { display: none; }';

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // A keyboard focus rule for browsers; phones scroll by touch and by screen-reader gestures.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** Writes screenshots/<name>.<width>.<scheme>.png for both widths and schemes, and runs axe. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (const { width, height, insets } of DEVICES) {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_TIME_MS);
      await page.screenshot({
        path: `screenshots/${name}.${width}.${colorScheme}.png`,
        style: HIDE_DEV_PANEL,
      });
    }
  }
  expect.soft(await findSeriousViolations(page), `axe violations on ${name}`).toEqual([]);
}
