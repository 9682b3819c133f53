import { expect, type Page } from '@playwright/test';

import { getButton, tapButton } from './actions';

export async function loadSampleJournal(page: Page, size: 'two months' | 'ten years') {
  await tapButton(page, 'Developer panel');
  await tapButton(page, `Load ${size}`);
  await expect(getButton(page, `Load ${size}`)).toBeHidden({ timeout: 120_000 });
}
