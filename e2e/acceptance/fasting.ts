import { completeOnboarding, getButton, getText, tapButton } from '../support/actions';
import { expect, test } from '../support/test';
import { startFirstFast } from '../support/wellbeingActions';

export function defineFastingChecks(): void {
  test('8. an open fast ends with its duration, and no second fast starts meanwhile', async ({
    page,
  }) => {
    await page.clock.setFixedTime('2027-01-09T20:00:00Z');
    await completeOnboarding(page);
    await tapButton(page, 'Fasting: Start a fast');
    await startFirstFast(page);
    await expect(getText(page, 'No set end')).toBeVisible();

    await page.clock.setFixedTime('2027-01-10T10:05:00Z');
    await expect(getText(page, '14:05:00')).toBeVisible();
    await page.reload();
    await tapButton(page, 'Fasting: 14 h 05 min, Open fast');
    await expect(getButton(page, 'End fast')).toBeVisible();
    await expect(getButton(page, 'Start fast')).toBeHidden();
    await tapButton(page, 'End fast');

    await expect(getButton(page, '14 h 05 min Sat 9, 20:00 – Sun 10, 10:05 · Open')).toBeVisible();
    await expect(getButton(page, 'Start fast')).toBeVisible();
  });
}
