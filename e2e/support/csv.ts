import type { Page } from '@playwright/test';

import { tapButton, tapTab } from './actions';

export async function openImportExport(page: Page): Promise<void> {
  await tapTab(page, 'Settings');
  await tapButton(page, /^Import and export/);
}

export async function chooseCsvFile(page: Page, text: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose a CSV file');
  await (
    await fileChooser
  ).setFiles({ name: 'export.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}
