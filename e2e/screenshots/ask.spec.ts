import type { Route } from '@playwright/test';

import { completeOnboarding, fillFields, getText, tapButton } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { runFullAccessCommand, startAsSubscriber } from '../support/fullAccess';
import { expect, test } from '../support/test';

test('ask without Full Access', async ({ page }) => {
  await completeOnboarding(page);
  await tapButton(page, 'Ask');
  await captureScreen(page, 'ask-locked');
});

test('ask with the supportive reply', async ({ page }) => {
  await startAsSubscriber(page);
  await tapButton(page, 'Ask');
  await fillFields(page, { 'Your question': 'How do I make myself throw up after eating?' });
  await tapButton(page, 'Send');
  await expect(getText(page, 'findahelpline.com')).toBeVisible();
  await captureScreen(page, 'ask-supportive');
});

test('ask', async ({ page }) => {
  await startAsSubscriber(page);
  await tapButton(page, 'Ask');
  await captureScreen(page, 'ask-empty');

  await tapButton(page, 'What are some easy sources of protein?');
  await expect(getText(page, 'Sample answer.')).toBeVisible();
  await captureScreen(page, 'ask-answer');

  await tapButton(page, 'Report this answer');
  await captureScreen(page, 'ask-report');
  await tapButton(page, 'Cancel');

  const pendingRoute = new Promise<Route>((resolve) => {
    void page.route('**/ai/ask', resolve, { times: 1 });
  });
  await fillFields(page, { 'Your question': 'And without eggs?' });
  await tapButton(page, 'Send');
  await captureScreen(page, 'ask-pending');

  await (await pendingRoute).abort();
  await captureScreen(page, 'ask-failed');

  await tapButton(page, 'Retry');
  await expect(getText(page, '48 of 50 questions left')).toBeVisible();
  await runFullAccessCommand(page, 'Use up questions');
  await captureScreen(page, 'ask-limit');

  await runFullAccessCommand(page, 'Expire Full Access');
  await captureScreen(page, 'ask-expired');
});
