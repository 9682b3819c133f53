import { expect, type Page } from '@playwright/test';

import { getButton, tapButton } from './actions';

/** Attaches the image at `path` in the saved meal editor. */
export async function pickPhoto(page: Page, path: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Add a photo');
  await (await fileChooser).setFiles(path);
  await expect(getButton(page, 'Replace photo')).toBeVisible();
}
