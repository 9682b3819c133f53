import { completeOnboarding, getButton, getText, tapButton, tapTab } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { runFullAccessCommand, startAsSubscriber } from '../support/fullAccess';
import { expect, test } from '../support/test';

test('paywall', async ({ page, context }) => {
  await completeOnboarding(page);
  await tapButton(page, 'Add lunch');
  await tapTab(page, 'Photo');
  await expect(getButton(page, 'Subscribe')).toBeVisible();
  await captureScreen(page, 'paywall');

  await context.setOffline(true);
  await captureScreen(page, 'paywall-offline');
  await context.setOffline(false);

  await page.route('**/dev/subscriptions', (route) => route.abort(), { times: 1 });
  await tapButton(page, 'Subscribe');
  await expect(getText(page, /^The purchase didn’t go through/)).toBeVisible();
  await captureScreen(page, 'paywall-failed');

  await page.route('**/installs/token', (route) => route.abort());
  await tapButton(page, 'Subscribe');
  await expect(getText(page, /^The store has your purchase/)).toBeVisible();
  await captureScreen(page, 'paywall-unverified');

  await page.unrouteAll();
  await tapButton(page, 'Try again');
  await expect(getButton(page, 'Turn on AI features')).toBeVisible();
  await captureScreen(page, 'ai-settings-prompt');
});

test('free plan, terms and privacy', async ({ page }) => {
  await completeOnboarding(page);
  await tapTab(page, 'Settings');
  await tapButton(page, /^Subscription/);
  await captureScreen(page, 'subscription-free');

  for (const [button, name] of Object.entries({
    'AI settings AI features are off': 'ai-settings-free',
    Terms: 'terms',
    Privacy: 'privacy',
  })) {
    await tapButton(page, button);
    await captureScreen(page, name);
    await getButton(page, 'Back').last().click();
  }
});

test('subscription', async ({ page }) => {
  await startAsSubscriber(page);
  await runFullAccessCommand(page, 'Use up scans');
  await tapTab(page, 'Settings');
  await tapButton(page, /^Subscription/);
  await captureScreen(page, 'subscription-active');

  await runFullAccessCommand(page, 'Expire Full Access');
  await expect(getButton(page, 'See Full Access')).toBeVisible();
  await captureScreen(page, 'subscription-expired');
});
