import { completeOnboarding, tapButton } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { chooseCsvFile, openImportExport } from '../support/csv';
import { test } from '../support/test';

test('import and export', async ({ page }) => {
  await completeOnboarding(page);
  await openImportExport(page);
  await captureScreen(page, 'csv');
  await chooseCsvFile(page, 'a,b\n1,2');
  await captureScreen(page, 'csv-error');
  await chooseCsvFile(page, 'Date,Weight\n3/4/2025,70\n5/6/2026,69\nsoon,68\n7/6/2026,6');
  await captureScreen(page, 'csv-date-question');
  await tapButton(page, '3 April 2025');
  await captureScreen(page, 'csv-unit-question');
  await tapButton(page, 'Kilograms');
  await captureScreen(page, 'csv-preview');
});
