import {
  completeOnboarding,
  fillFields,
  getButton,
  getField,
  getText,
  tapButton,
  tapTab,
} from './support/actions';
import { denyCameraPermission, test } from './support/barcodeCamera';
import { expect } from './support/test';

for (const [format, code, name] of [
  ['EAN8', '20000035', 'Seeded crispbread'],
  ['UPCA', '400000000046', 'Sparkling lemonade'],
] as const) {
  test(`the camera finds a product by its ${format} code`, async ({ openCameraPage }) => {
    const page = await openCameraPage(code, format);
    await completeOnboarding(page);
    await tapButton(page, 'Add lunch');

    await tapTab(page, 'Barcode');

    await expect(getField(page, 'Name')).toHaveValue(name);
  });
}

test('a UPC-E product entered after "No match" is found offline on the next scan', async ({
  openCameraPage,
}) => {
  const page = await openCameraPage('04963406', 'UPCE');
  await completeOnboarding(page);
  await tapButton(page, 'Add lunch');
  await tapTab(page, 'Barcode');
  await expect(getText(page, '049000006346')).toBeVisible();
  await tapButton(page, 'Enter manually');
  await fillFields(page, { Name: 'Cola', Calories: '140' });
  await tapButton(page, 'Review');
  await tapButton(page, 'Save lunch');
  await expect(getButton(page, /^Cola, 140 kcal/)).toBeVisible();

  await page.context().setOffline(true);
  await tapButton(page, 'Add dinner');
  await tapTab(page, 'Barcode');

  await expect(getField(page, 'Name')).toHaveValue('Cola');
});

test('a code with a wrong check digit can be typed without the camera', async ({ page }) => {
  await denyCameraPermission(page);
  await completeOnboarding(page);
  await tapButton(page, 'Add lunch');
  await tapTab(page, 'Barcode');

  await tapButton(page, 'Type a code');
  await fillFields(page, { 'Barcode number': '7310865001234' });
  await tapButton(page, 'Look up');

  await expect(getField(page, 'Calories')).toHaveValue('112.5');
});
