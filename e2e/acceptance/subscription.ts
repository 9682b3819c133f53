import {
  completeOnboarding,
  fillFields,
  getButton,
  getText,
  logManualMeal,
  tapButton,
  tapTab,
} from '../support/actions';
import { runFullAccessCommand, startAsSubscriber } from '../support/fullAccess';
import { expect, test } from '../support/test';

export function defineSubscriptionChecks(): void {
  test('6. Photo opens the paywall, and subscribing prompts to enable AI', async ({ page }) => {
    await completeOnboarding(page);
    await tapButton(page, 'Add lunch');

    await tapTab(page, 'Photo');
    await expect(getText(page, '£9.99 every 3 months')).toBeVisible();
    await tapButton(page, 'Subscribe');

    await expect(
      getText(page, 'You have Full Access. Turn on AI features to use it.'),
    ).toBeVisible();
    await expect(page.getByRole('switch', { name: 'AI features' })).not.toBeChecked();
    await tapButton(page, 'Turn on AI features');
    await expect(page.getByRole('tab', { name: 'Photo' })).toHaveAttribute('aria-selected', 'true');
  });

  test('10. an expired subscription locks AI and leaves meals editable', async ({ page }) => {
    await startAsSubscriber(page);
    await logManualMeal(page, 'lunch', { Name: 'Lentil soup', Calories: '300' });

    await runFullAccessCommand(page, 'Expire Full Access');

    await tapButton(page, 'Add dinner');
    await tapTab(page, 'Describe');
    await expect(getButton(page, 'Subscribe')).toBeVisible();
    await tapButton(page, 'Close');
    await expect(getText(page, 'Full Access has ended')).toBeVisible();
    await tapButton(page, 'Close');
    await tapButton(page, /Lentil soup/);
    await fillFields(page, { Calories: '350' });
    await tapButton(page, /^Save/);
    await expect(getText(page, '350 of 2,000 kcal')).toBeVisible();
  });
}
