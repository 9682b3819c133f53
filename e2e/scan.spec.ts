import { fillFields, getButton, getField, getText, tapButton, tapTab } from './support/actions';
import {
  choosePhoto,
  LABEL_PATH,
  LABEL_TIMEOUT_MS,
  openScanTab,
  submitDescription,
} from './support/scan';
import { expect, test } from './support/test';

test.use({ permissions: ['camera'] });

test('a description reaches Today with values from the catalog', async ({ page }) => {
  await openScanTab(page, 'Describe');

  await submitDescription(page, '200 g banana and 100 g of apple');
  await expect(getText(page, 'Estimate — check values')).toBeVisible();
  await tapButton(page, 'Save lunch');

  await expect(getText(page, '230 of 2,000 kcal')).toBeVisible();
  await expect(getButton(page, /Banana.*Apple/)).toBeVisible();
});

test('Review names the part of a description that matched no food', async ({ page }) => {
  await openScanTab(page, 'Describe');

  await submitDescription(page, 'injera, doro wat and an apple');

  await expect(getText(page, 'Not recognised, so not counted: “doro wat”')).toBeVisible();
});

test('a description that was not sent is kept across a restart', async ({ page }) => {
  await openScanTab(page, 'Describe');
  await fillFields(page, { 'What did you eat?': 'lentil soup' });

  await page.reload();
  await tapTab(page, 'Describe');

  await expect(getField(page, 'What did you eat?')).toHaveValue('lentil soup');
});

test('a label picture reaches Today with the values that Tesseract read', async ({ page }) => {
  test.slow();
  await openScanTab(page, 'Label');
  await choosePhoto(page, LABEL_PATH);
  await fillFields(page, { 'Product name (optional)': 'Granola' });

  await tapButton(page, 'Read label');
  await expect(getField(page, 'Calories')).toHaveValue('230', { timeout: LABEL_TIMEOUT_MS });
  await tapButton(page, 'Save lunch');

  await expect(getText(page, '230 of 2,000 kcal')).toBeVisible();
  await expect(getButton(page, /Granola/)).toBeVisible();
});

test('a meal from the camera keeps its photo on Today', async ({ page }) => {
  await openScanTab(page, 'Photo');
  await tapButton(page, 'Take photo');

  await tapButton(page, 'Estimate');
  await tapButton(page, 'Save lunch');

  await expect(getButton(page, /Sample grilled chicken/).locator('img')).toBeVisible();
});
