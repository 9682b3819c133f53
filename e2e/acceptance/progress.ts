import { completeOnboarding, getText, logManualMeal, tapButton, tapTab } from '../support/actions';
import { expect, test } from '../support/test';

const KCAL_BY_DAY = {
  'Monday 4 January': '1900',
  'Tuesday 5 January': '2100',
  'Wednesday 6 January': '1800',
  'Thursday 7 January': '2000',
  'Friday 8 January': '2200',
  'Saturday 9 January': '1700',
  'Sunday 10 January': '400',
};

export function defineProgressChecks(): void {
  test('12. Progress shows the averages of a week of logs, and no streak or score', async ({
    page,
  }) => {
    await page.clock.install({ time: new Date('2027-01-10T14:00:00Z') });
    await completeOnboarding(page, { Calories: '2000', Water: '250' });
    for (const [day, Calories] of Object.entries(KCAL_BY_DAY)) {
      await page.getByRole('radio', { name: day }).click();
      const macros: Record<string, string> =
        day === 'Sunday 10 January' ? {} : { Protein: '100', Carbs: '220', Fat: '70' };
      await logManualMeal(page, 'lunch', { Calories, ...macros });
    }
    await tapButton(page, 'Add 250 ml of water');

    await tapTab(page, 'Progress');

    const expectedTexts = [
      'kcal over 6 days',
      '1,950 of 2,000 kcal a day',
      '100 g',
      '220 g',
      '70 g',
      '1 day',
    ];
    for (const text of expectedTexts) await expect(getText(page, text)).toBeVisible();
    for (const tab of ['Progress', 'Journal', 'Settings', 'Today']) {
      await tapTab(page, tab);
      expect(await page.locator('body').ariaSnapshot()).not.toMatch(/streak|score/i);
    }
  });
}
