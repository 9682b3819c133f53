import { completeOnboarding, getText } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/test';

test('a journal that fails to open', async ({ page, context }) => {
  await completeOnboarding(page);

  // The first tab holds the database's file lock.
  const secondPage = await context.newPage();
  await secondPage.goto('/');

  await expect(getText(secondPage, 'Couldn’t open your journal')).toBeVisible();
  await captureScreen(secondPage, 'fault-open-journal');
});
