import { readFile } from 'node:fs/promises';

import { completeOnboarding, getText, logManualMeal, tapButton, tapTab } from './support/actions';
import { chooseCsvFile, openImportExport } from './support/csv';
import { expect, test } from './support/test';

test('an imported meal appears on Today', async ({ page }) => {
  await page.clock.setFixedTime('2027-01-14T13:00:00Z');
  await completeOnboarding(page);
  await openImportExport(page);

  await chooseCsvFile(
    page,
    'Date,Name,Meal,Quantity,Units,Calories\n01/14/2027,Pizza,Dinner,1,Each,"1,200"',
  );
  await tapButton(page, 'Import 1 food');
  await expect(getText(page, 'Imported 1 food')).toBeVisible();
  await tapButton(page, 'Back');
  await tapTab(page, 'Today');

  await expect(getText(page, '1,200 of 2,000 kcal')).toBeVisible();
});

test('an exported file imports as already present', async ({ page }) => {
  await completeOnboarding(page);
  await logManualMeal(page, 'lunch', { Name: 'Soup', Calories: '300' });
  await openImportExport(page);
  const download = page.waitForEvent('download');

  await tapButton(page, 'Export meals');
  await chooseCsvFile(page, await readFile(await (await download).path(), 'utf8'));

  await expect(getText(page, 'Nothing new to import')).toBeVisible();
});
