import { completeOnboarding, getText, logManualMeal, tapButton, tapTab } from './support/actions';
import {
  chooseFile,
  confirmBackupSaved,
  deleteAllData,
  downloadBackup,
  enterPassphrase,
  openBackupScreen,
  PASSPHRASE,
} from './support/backup';
import { expect, test } from './support/test';

test('merging keeps a meal logged since the backup, and replacing removes it', async ({ page }) => {
  test.slow();
  const restoreBackup = async (path: string, buttonName: string) => {
    await openBackupScreen(page);
    await tapButton(page, /^Restore from a backup/);
    await chooseFile(page, path);
    await enterPassphrase(page, PASSPHRASE);
    await tapButton(page, buttonName);
  };
  await completeOnboarding(page);
  await logManualMeal(page, 'lunch', { Name: 'Soup', Calories: '300' });
  await openBackupScreen(page);
  await tapButton(page, 'Create backup');
  const backupPath = await downloadBackup(page);
  await confirmBackupSaved(page);
  await tapButton(page, 'Back');
  await tapTab(page, 'Today');
  await logManualMeal(page, 'dinner', { Name: 'Curry', Calories: '500' });

  await restoreBackup(backupPath, 'Merge with this phone');
  await expect(getText(page, '800 of 2,000 kcal')).toBeVisible();

  await restoreBackup(backupPath, 'Replace this phone’s journal');
  await tapButton(page, 'Replace');
  await expect(getText(page, '300 of 2,000 kcal')).toBeVisible();
});

test('after deleting all data, a new journal starts empty', async ({ page }) => {
  await completeOnboarding(page);
  await logManualMeal(page, 'lunch', { Name: 'Soup', Calories: '300' });
  await tapTab(page, 'Settings');

  await deleteAllData(page);

  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  await completeOnboarding(page);
  await expect(getText(page, '0 of 2,000 kcal')).toBeVisible();
});
