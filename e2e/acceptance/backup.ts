import {
  completeOnboarding,
  getButton,
  getText,
  logManualMeal,
  tapButton,
} from '../support/actions';
import {
  chooseFile,
  confirmBackupSaved,
  deleteAllData,
  downloadBackup,
  enterPassphrase,
  openBackupScreen,
  openRestoreFromOnboarding,
  PASSPHRASE,
} from '../support/backup';
import { expect, test } from '../support/test';

const MEALS = [
  { slot: 'breakfast', name: 'Porridge' },
  { slot: 'lunch', name: 'Soup' },
  { slot: 'dinner', name: 'Curry' },
  { slot: 'snack', name: 'Apple' },
  { slot: 'snack', name: 'Walnuts' },
];

export function defineBackupChecks(): void {
  test('9. five meals return from a backup, and a wrong passphrase is refused', async ({
    page,
  }) => {
    test.slow();
    await completeOnboarding(page);
    for (const { slot, name } of MEALS) {
      await logManualMeal(page, slot, { Name: name, Calories: '300' });
    }
    await openBackupScreen(page);
    await tapButton(page, 'Create backup');
    const backupPath = await downloadBackup(page);
    await confirmBackupSaved(page);
    await tapButton(page, 'Back');
    await deleteAllData(page);
    await page.reload();
    await openRestoreFromOnboarding(page);
    await chooseFile(page, backupPath);

    await enterPassphrase(page, 'a wrong passphrase');
    await expect(getText(page, 'Could not decrypt')).toBeVisible();

    await enterPassphrase(page, PASSPHRASE);
    await expect(page.getByRole('group', { name: 'Meals: 5 in the backup' })).toBeVisible();
    await tapButton(page, 'Restore');

    await expect(getText(page, '1,500 of 2,000 kcal')).toBeVisible();
    for (const { name } of MEALS)
      await expect(getButton(page, new RegExp(`^${name}`))).toBeVisible();
  });
}
