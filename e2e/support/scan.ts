import path from 'node:path';

import type { Page } from '@playwright/test';

import { fillFields, tapButton, tapTab } from './actions';
import { startAsSubscriber } from './fullAccess';

/** A nutrition table of 230 kcal a serving. */
export const LABEL_PATH = path.resolve('server/tests/fixtures/labels/us-label.png');
/** Tesseract makes several passes over a label. */
export const LABEL_TIMEOUT_MS = 60_000;

export async function openScanTab(page: Page, tab: 'Describe' | 'Photo' | 'Label'): Promise<void> {
  await startAsSubscriber(page);
  await tapButton(page, 'Add lunch');
  await tapTab(page, tab);
}

export async function submitDescription(page: Page, text: string): Promise<void> {
  await fillFields(page, { 'What did you eat?': text });
  await tapButton(page, 'Estimate');
}

export async function choosePhoto(page: Page, filePath: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose a photo');
  await (await fileChooser).setFiles(filePath);
}
