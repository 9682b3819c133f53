import { completeOnboarding, getButton, getText, tapButton, tapTab } from './support/actions';
import { deleteAllData } from './support/backup';
import { runFullAccessCommand, startAsSubscriber } from './support/fullAccess';
import { expect, test } from './support/test';

test('the app of a free user sends no install id', async ({ page }) => {
  const requestPaths: string[] = [];
  page.on('request', (request) => requestPaths.push(new URL(request.url()).pathname));
  await completeOnboarding(page);
  await tapButton(page, 'Add lunch');

  await tapTab(page, 'Photo');
  await tapButton(page, 'Restore purchases');

  await expect(getText(page, /^No active subscription was found/)).toBeVisible();
  expect(requestPaths).not.toContain('/installs/token');
});

test('the subscription and its used quota outlive "Delete all data"', async ({ page }) => {
  await startAsSubscriber(page);
  await runFullAccessCommand(page, 'Use up scans');
  await runFullAccessCommand(page, 'Use up questions');

  await tapTab(page, 'Settings');
  await deleteAllData(page);
  await completeOnboarding(page);

  await tapTab(page, 'Settings');
  await tapButton(page, /^Subscription Renews on/);
  await expect(getText(page, '0 of 30 scans left')).toBeVisible();
  await expect(getText(page, '0 of 50 questions left')).toBeVisible();
  await expect(getButton(page, 'Manage subscription')).toBeVisible();
});
