import {
  completeOnboarding,
  fillFields,
  getButton,
  getField,
  getText,
  logManualMeal,
  tapButton,
} from '../support/actions';
import { expect, test } from '../support/test';

export function defineLoggingChecks(): void {
  test('1. declining the age check blocks the app and stores nothing', async ({ page }) => {
    await page.goto('/');

    await tapButton(page, 'I am under 13');

    await expect(getText(page, 'Platenote is for ages 13 and over')).toBeVisible();
    await expect(getButton(page, 'I am 13 or over')).toBeHidden();
    expect(await page.evaluate(() => localStorage.length)).toBe(0);
    await page.reload();
    await expect(getText(page, 'Welcome to Platenote')).toBeVisible();
  });

  test('2. a manual lunch appears in the totals and macro bars', async ({ page }) => {
    await completeOnboarding(page);

    await logManualMeal(page, 'lunch', { Calories: '300', Protein: '20', Carbs: '30', Fat: '10' });

    await expect(getText(page, '300 of 2,000 kcal')).toBeVisible();
    for (const name of ['Protein: 20 of 110 g', 'Carbs: 30 of 230 g', 'Fat: 10 of 70 g']) {
      await expect(page.getByRole('progressbar', { name })).toBeVisible();
    }
  });

  test('3. doubling the quantity in Review doubles every nutrient', async ({ page }) => {
    await completeOnboarding(page);
    await tapButton(page, 'Add lunch');
    await fillFields(page, { 'Search foods': 'banana' });
    await tapButton(page, /^Banana 1 medium/);
    await expect(getField(page, 'Calories')).toHaveValue('105');

    await fillFields(page, { Quantity: '2' });

    const expectedValues = {
      Calories: '210',
      Protein: '2.6',
      Carbs: '53.8',
      Fat: '0.71',
      Fibre: '6.1',
      Sugar: '28.8',
    };
    for (const [name, value] of Object.entries(expectedValues))
      await expect(getField(page, name)).toHaveValue(value);
  });
}
