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
import { pickPhoto } from './support/savedMeals';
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

test('"Save breakfast" fits on one line at 320 points', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await tapButton(page, 'Add breakfast');
  await fillFields(page, { 'Search foods': '1450' });

  await tapButton(page, 'Add 1,450 kcal');

  await expect(getText(page, 'Save breakfast')).toHaveCSS('height', '24px');
});

test('a saved meal keeps its photo after a restart', async ({ page }) => {
  await tapButton(page, 'Add lunch');
  await tapTab(page, 'Saved');
  await tapButton(page, 'New saved meal');
  await fillFields(page, { 'Meal name': 'Fruit bowl' });
  await pickPhoto(page, 'assets/icon.png');
  await tapButton(page, 'Add a food');
  await fillFields(page, { 'Search foods': 'banana' });
  await tapButton(page, /^Banana 1 medium/);
  await tapButton(page, 'Save meal');
  await expect(getButton(page, /^Fruit bowl/)).toBeVisible();

  await page.reload();
  await tapButton(page, 'Add lunch');
  await tapTab(page, 'Saved');

  await expect(getButton(page, /^Fruit bowl/).locator('img')).toHaveJSProperty('naturalWidth', 640);
});
