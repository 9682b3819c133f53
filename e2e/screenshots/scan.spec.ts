import type { Page } from '@playwright/test';

import { fillFields, getButton, getText, tapButton, tapTab } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { runFullAccessCommand } from '../support/fullAccess';
import { choosePhoto, LABEL_PATH, openScanTab, submitDescription } from '../support/scan';
import { expect, test } from '../support/test';

test.use({ permissions: ['camera'] });

async function failScans(page: Page, status: number, code: string): Promise<void> {
  await page.route('**/ai/scan', (route) => route.fulfill({ status, json: { code, message: '' } }));
}

async function suspendScans(page: Page): Promise<void> {
  await page.route('**/ai/scan', () => undefined);
}

test('describe', async ({ page, context }) => {
  await openScanTab(page, 'Describe');
  await captureScreen(page, 'describe');

  await suspendScans(page);
  await submitDescription(page, 'Injera, doro wat and an apple');
  await captureScreen(page, 'describe-estimating');
  await tapButton(page, 'Cancel');

  await failScans(page, 422, 'no_food_found');
  await tapButton(page, 'Estimate');
  await captureScreen(page, 'describe-no-food');

  await context.setOffline(true);
  await captureScreen(page, 'scan-offline');
  await context.setOffline(false);

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await tapButton(page, 'Retry');
  await expect(getText(page, 'Estimate — check values')).toBeVisible();
  await captureScreen(page, 'review-estimate');

  await tapButton(page, 'Back');
  await runFullAccessCommand(page, 'Use up scans');
  await captureScreen(page, 'scan-limit');
});

test('review of a photo', async ({ page }) => {
  await openScanTab(page, 'Photo');
  await tapButton(page, 'Take photo');
  await tapButton(page, 'Estimate');
  await getButton(page, 'Remove photo').scrollIntoViewIfNeeded();
  await captureScreen(page, 'review-photo');
});

test('photo and label', async ({ page }) => {
  await openScanTab(page, 'Photo');
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  await captureScreen(page, 'photo-camera');

  await tapButton(page, 'Take photo');
  await fillFields(page, { 'Note (optional)': 'Ate half of the rice' });
  await captureScreen(page, 'photo-preview');

  await failScans(page, 504, 'timeout');
  await tapButton(page, 'Estimate');
  await captureScreen(page, 'photo-timeout');

  await tapTab(page, 'Label');
  await captureScreen(page, 'label-camera');

  await choosePhoto(page, LABEL_PATH);
  await expect(page.getByRole('img', { name: 'Your photo' })).toHaveJSProperty('complete', true);
  await captureScreen(page, 'label-preview');

  await suspendScans(page);
  await tapButton(page, 'Read label');
  await captureScreen(page, 'label-estimating');
  await tapButton(page, 'Cancel');

  await failScans(page, 422, 'label_unreadable');
  await tapButton(page, 'Read label');
  await captureScreen(page, 'label-unreadable');
});
