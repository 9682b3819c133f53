import type { Page } from '@playwright/test';

import {
  completeOnboarding,
  fillFields,
  getButton,
  getText,
  logManualMeal,
  tapButton,
  tapTab,
} from '../support/actions';
import { denyCameraPermission, test } from '../support/barcodeCamera';
import { captureScreen } from '../support/captureScreen';
import { pickPhoto } from '../support/savedMeals';
import { expect } from '../support/test';

const LONG_PORTION_PRODUCT = {
  id: 'off-2000000000039',
  name: 'Slow-roasted tomato and red pepper soup with smoked paprika, basil and olive oil',
  brand: 'Example',
  barcode: null,
  unit: 'g',
  gramsPerUnit: 1,
  kcal: 48,
  proteinG: 1.2,
  carbsG: 6,
  fatG: 2,
  fiberG: 1,
  sugarG: 4,
  serving: { label: '1 microwaveable container, drained', amount: 300 },
  portions: [
    { label: '1 cup', amount: 245 },
    { label: '1 can (10.75 oz), prepared with water', amount: 590 },
    { label: '1 tablespoon', amount: 15 },
  ],
  source: 'open_food_facts',
};

async function searchAndAdd(page: Page, text: string, name: string): Promise<void> {
  await fillFields(page, { 'Search foods': text });
  await tapButton(page, `Add ${name}`);
}

test('search', async ({ page }) => {
  await page.clock.setFixedTime('2027-01-09T12:30');
  await completeOnboarding(page);
  await tapButton(page, 'Add lunch');
  await captureScreen(page, 'search-first-use');
  await searchAndAdd(page, 'white rice', 'Rice, white, cooked');
  await searchAndAdd(page, 'chicken breast', 'Chicken breast, grilled');
  await tapButton(page, 'Review');
  await tapButton(page, 'Save lunch');
  await logManualMeal(page, 'dinner', { Name: 'Lentil soup', Calories: '410' });
  await page.clock.setFixedTime('2027-01-10T12:30');
  await page.reload();
  await getButton(page, 'Same as yesterday: Lentil soup').scrollIntoViewIfNeeded();
  await captureScreen(page, 'today-same-as-yesterday');
  await tapButton(page, 'Add lunch');
  await tapButton(page, 'Edit suggestions');
  await captureScreen(page, 'search-edit-suggestions');
  await tapButton(page, 'Done editing suggestions');
  await searchAndAdd(page, 'rice', 'Rice, white, cooked');
  await expect(getText(page, 'All foods')).toBeVisible();
  await captureScreen(page, 'search-results');
  await fillFields(page, { 'Search foods': '450' });
  await captureScreen(page, 'search-calories');
  await fillFields(page, { 'Search foods': 'qqqq' });
  await captureScreen(page, 'search-no-results');
  await page.context().setOffline(true);
  await fillFields(page, { 'Search foods': 'brown' });
  await captureScreen(page, 'search-offline');
});

test('long portions', async ({ page }) => {
  await page.route('**/foods/search?*', (route) => route.fulfill({ json: [LONG_PORTION_PRODUCT] }));
  await completeOnboarding(page);
  await tapButton(page, 'Add breakfast');
  await fillFields(page, { 'Search foods': 'soup' });
  await expect(getText(page, 'All foods')).toBeVisible();
  await captureScreen(page, 'search-credit');
  await tapButton(page, /^Slow-roasted/);
  await captureScreen(page, 'review-long-portion');
  await tapButton(page, 'More units');
  await captureScreen(page, 'review-units');
});

test('barcode', async ({ openCameraPage }) => {
  const page = await openCameraPage('7310865001238');
  await completeOnboarding(page);
  await tapButton(page, 'Add lunch');
  await tapTab(page, 'Barcode');
  await tapButton(page, 'Add another food');
  await captureScreen(page, 'barcode-scanner');
  await tapButton(page, 'Type a code');
  await fillFields(page, { 'Barcode number': '400638' });
  await tapButton(page, 'Look up');
  await captureScreen(page, 'barcode-type-code');
  await page.context().setOffline(true);
  await fillFields(page, { 'Barcode number': '4006381333931' });
  await tapButton(page, 'Look up');
  await captureScreen(page, 'barcode-offline');
  await page.context().setOffline(false);
  await tapButton(page, 'Retry');
  await expect(getText(page, 'No match')).toBeVisible();
  await captureScreen(page, 'barcode-no-match');
  await tapButton(page, 'Enter manually');
  await captureScreen(page, 'manual-with-barcode');
});

test('camera denied', async ({ page }) => {
  await denyCameraPermission(page);
  await completeOnboarding(page);
  await tapButton(page, 'Add lunch');
  await tapTab(page, 'Barcode');
  await captureScreen(page, 'barcode-denied');
});

test('saved meals', async ({ page }) => {
  await completeOnboarding(page);
  await tapButton(page, 'Add lunch');
  await tapTab(page, 'Saved');
  await captureScreen(page, 'saved-meals-empty');
  await tapButton(page, 'New saved meal');
  await captureScreen(page, 'saved-meal-new');
  await fillFields(page, { 'Meal name': 'Chicken and rice', Servings: '2' });
  await pickPhoto(page, 'assets/icon.png');
  await tapButton(page, 'Add a food');
  await searchAndAdd(page, 'white rice', 'Rice, white, cooked');
  await searchAndAdd(page, 'chicken breast', 'Chicken breast, grilled');
  await captureScreen(page, 'saved-meal-add-food');
  await tapButton(page, 'Done');
  await captureScreen(page, 'saved-meal-editor');
  await tapButton(page, 'Save meal');
  await tapButton(page, /^Chicken and rice/);
  await page.getByRole('checkbox', { name: 'Save as meal' }).click();
  await fillFields(page, { 'Meal name': 'Sunday lunch at home, small plate' });
  await captureScreen(page, 'review-servings');
  await tapButton(page, 'Save lunch');
  await tapButton(page, 'Add dinner');
  await tapTab(page, 'Saved');
  await expect(getText(page, 'Lunch saved')).toBeHidden();
  await captureScreen(page, 'saved-meals');
  await tapButton(page, 'Options for Chicken and rice');
  await captureScreen(page, 'saved-meal-menu');
});
