import type { Page } from '@playwright/test';

import { tapButton } from './actions';

/** Opens the chip titled `title` and enters `value` in the preview's date or time input. */
export async function pickDateTime(page: Page, title: string, value: string): Promise<void> {
  await tapButton(page, new RegExp(`^${title}: `));
  await page.locator(`input[aria-label="${title}"]`).fill(value);
  await tapButton(page, 'Done');
}

/** Starts the journal's first fast from the Fasting screen. */
export async function startFirstFast(page: Page): Promise<void> {
  await tapButton(page, 'Start fast');
  await tapButton(page, 'I understand');
}
