import type { Page } from '@playwright/test';

/** Makes every later SQL statement fail, or never finish, in expo-sqlite's web worker. */
export async function injectDatabaseFault(page: Page, fault: 'error' | 'stall'): Promise<void> {
  await page.evaluate((fault) => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message: { type: string; data: { source: string } }) {
      if (message.type === 'prepare') {
        if (fault === 'stall') return;
        message.data.source = 'INVALID';
      }
      postMessage.call(this, message);
    };
  }, fault);
}
