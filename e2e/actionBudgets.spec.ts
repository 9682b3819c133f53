import type { Locator, Page } from '@playwright/test';

import { completeOnboarding, getButton, getText, logManualMeal } from './support/actions';
import { test } from './support/barcodeCamera';
import { expect } from './support/test';

/** Counts each tap and each text entry. Text goes to the focused field, so focusing is never free. */
function createUser(page: Page) {
  const user = {
    actionCount: 0,
    async tapControl(control: Locator) {
      await control.click();
      user.actionCount++;
    },
    tapButton: (name: string | RegExp) => user.tapControl(getButton(page, name)),
    tapUnit: (foodName: string, unit: string) =>
      user.tapControl(
        page.getByRole('group', { name: foodName }).getByRole('radio', { name: unit, exact: true }),
      ),
    async typeText(text: string) {
      await expect(page.locator('input:focus')).toBeVisible();
      await page.keyboard.type(text);
      user.actionCount++;
    },
  };
  return user;
}

async function logYesterday(page: Page, foods: Record<string, string>[]): Promise<void> {
  await page.clock.setFixedTime('2027-01-09T12:30');
  await completeOnboarding(page);
  for (const food of foods) await logManualMeal(page, 'lunch', food);
  await page.clock.setFixedTime('2027-01-10T12:30');
  await page.reload();
}

const SOUP = { Name: 'Lentil soup', Calories: '410' };
const BREAD = { Name: 'Bread', Calories: '90' };

test('two searched foods with gram amounts take 10 actions', async ({ page }) => {
  await completeOnboarding(page);
  const user = createUser(page);

  await user.tapButton('Add lunch');
  await user.typeText('white rice');
  await user.tapButton('Add Rice, white, cooked');
  await user.typeText('chicken breast');
  await user.tapButton(/^Chicken breast, grilled/);
  await user.tapUnit('Rice, white, cooked', 'g');
  await user.typeText('200');
  await user.tapUnit('Chicken breast, grilled', 'g');
  await user.typeText('120');
  await user.tapButton('Save lunch');

  await expect(getText(page, '458 of 2,000 kcal')).toBeVisible();
  expect(user.actionCount).toBe(10);
});

test('two foods logged before take 4 actions', async ({ page }) => {
  await logYesterday(page, [SOUP, BREAD]);
  const user = createUser(page);

  await user.tapButton('Add lunch');
  await user.tapButton('Add Lentil soup');
  await user.tapButton(/^Bread 1 serving/);
  await user.tapButton('Save lunch');

  await expect(getText(page, '500 of 2,000 kcal')).toBeVisible();
  expect(user.actionCount).toBe(4);
});

test('a barcode with an amount takes 5 actions', async ({ openCameraPage }) => {
  const page = await openCameraPage('7310865001238');
  await completeOnboarding(page);
  const user = createUser(page);

  await user.tapButton('Add lunch');
  await user.tapControl(page.getByRole('tab', { name: 'Barcode' }));
  await user.tapUnit('Oat drink, barista', 'ml');
  await user.typeText('200');
  await user.tapButton('Save lunch');

  await expect(getText(page, '118 of 2,000 kcal')).toBeVisible();
  expect(user.actionCount).toBe(5);
});

test('calories only take 4 actions', async ({ page }) => {
  await completeOnboarding(page);
  const user = createUser(page);

  await user.tapButton('Add lunch');
  await user.typeText('450');
  await user.tapButton('Add 450 kcal');
  await user.tapButton('Save lunch');

  await expect(getText(page, '450 of 2,000 kcal')).toBeVisible();
  expect(user.actionCount).toBe(4);
});

test('yesterday’s meal again takes 2 actions', async ({ page }) => {
  await logYesterday(page, [SOUP]);
  const user = createUser(page);

  await user.tapButton('Same as yesterday: Lentil soup');
  await user.tapButton('Save lunch');

  await expect(getText(page, '410 of 2,000 kcal')).toBeVisible();
  expect(user.actionCount).toBe(2);
});
