import { fillFields, getButton, getField, getText, tapButton, tapTab } from '../support/actions';
import { runFullAccessCommand, startAsSubscriber } from '../support/fullAccess';
import { expect, test } from '../support/test';

export function defineScanChecks(): void {
  test('7. AI Scan offline shows "Needs internet" and offers Manual', async ({ page, context }) => {
    await startAsSubscriber(page);
    await context.setOffline(true);
    await tapButton(page, 'Add lunch');

    await tapTab(page, 'Photo');

    await expect(getText(page, 'Needs internet')).toBeVisible();
    await tapButton(page, 'Enter manually');
    await fillFields(page, { Calories: '300' });
    await tapButton(page, 'Review');
    await tapButton(page, 'Save lunch');
    await expect(getText(page, '300 of 2,000 kcal')).toBeVisible();
  });

  test('11. after 30 scans the limit message shows the reset date', async ({ page }) => {
    await startAsSubscriber(page);
    await runFullAccessCommand(page, 'Use up scans');
    const expectedDate = new Intl.DateTimeFormat('en-GB', {
      day: 'numeric',
      month: 'long',
      timeZone: 'Europe/London',
    }).format(Date.now() + 7 * 24 * 60 * 60 * 1000);
    await tapButton(page, 'Add lunch');

    await tapTab(page, 'Describe');

    await expect(
      getText(page, new RegExp(`^Limit reached,\\sresets on ${expectedDate}`)),
    ).toBeVisible();
    await expect(getField(page, 'What did you eat?')).toBeHidden();
    await expect(getButton(page, 'Enter manually')).toBeVisible();
  });
}
