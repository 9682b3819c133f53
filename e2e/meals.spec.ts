import {
  completeOnboarding,
  fillFields,
  getButton,
  getField,
  getText,
  logManualMeal,
  tapButton,
  tapTab,
} from './support/actions';
import { expect, test } from './support/test';

test.beforeEach(({ page }) => completeOnboarding(page));

test('a saved meal is still there after a restart', async ({ page }) => {
  await logManualMeal(page, 'dinner', { Name: 'Lentil soup', Calories: '410' });

  await page.reload();

  await expect(getButton(page, /^Lentil soup, 410 kcal/)).toBeVisible();
});

test('an unsaved draft reopens in Review after a restart', async ({ page }) => {
  await tapButton(page, 'Add lunch');
  await tapTab(page, 'Manual');
  await fillFields(page, { Name: 'Lentil soup', Calories: '410' });
  await tapButton(page, 'Review');

  await page.reload();

  await expect(getField(page, 'Name')).toHaveValue('Lentil soup');
  await expect(getButton(page, 'Save lunch')).toBeVisible();
});

test('choosing a unit selects the converted amount for typing', async ({ page }) => {
  await tapButton(page, 'Add lunch');
  await fillFields(page, { 'Search foods': 'banana' });
  await tapButton(page, /^Banana 1 medium/);

  await page.getByRole('radio', { name: 'g', exact: true }).click();
  await page.keyboard.type('200');

  await expect(getField(page, 'Calories')).toHaveValue('178');
});

test('an edited meal updates the day', async ({ page }) => {
  await logManualMeal(page, 'dinner', { Name: 'Lentil soup', Calories: '410' });

  await tapButton(page, /^Lentil soup/);
  await fillFields(page, { Quantity: '2' });
  await tapButton(page, 'Save dinner');

  await expect(getText(page, '820 of 2,000 kcal')).toBeVisible();
});
