import {
  completeOnboarding,
  fillFields,
  getButton,
  getText,
  tapButton,
  tapTab,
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
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/test';

const PDF_FILE = { name: 'menu.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7') };

test('backup, restore and delete', async ({ page }) => {
  await completeOnboarding(page);
  await tapButton(page, 'Developer panel');
  await tapButton(page, 'Load two months');
  await openBackupScreen(page);
  await captureScreen(page, 'backup-none');

  await tapButton(page, 'Create backup');
  await captureScreen(page, 'backup-create');
  await fillFields(page, { Passphrase: 'plum', 'Repeat passphrase': 'plums' });
  await tapButton(page, 'Encrypt and share');
  await captureScreen(page, 'backup-create-errors');
  const backupPath = await downloadBackup(page);
  await captureScreen(page, 'backup-share');
  await confirmBackupSaved(page);
  await expect(getText(page, 'Backup saved')).toBeHidden();
  await captureScreen(page, 'backup-recent');

  await tapButton(page, /^Restore from a backup/);
  await captureScreen(page, 'restore-choose');
  await chooseFile(page, PDF_FILE);
  await captureScreen(page, 'restore-not-a-backup');
  await chooseFile(page, backupPath);
  await enterPassphrase(page, 'a wrong passphrase');
  await expect(getText(page, 'Could not decrypt')).toBeVisible();
  await captureScreen(page, 'restore-wrong-passphrase');
  await enterPassphrase(page, PASSPHRASE);
  await expect(getButton(page, 'Merge with this phone')).toBeVisible();
  await captureScreen(page, 'restore-preview');
  await tapButton(page, 'Replace this phone’s journal');
  await captureScreen(page, 'restore-confirm-replace');
  await tapButton(page, 'Replace');

  await expect(getText(page, 'Journal restored')).toBeVisible();
  await tapTab(page, 'Settings');
  await tapButton(page, 'Delete all data');
  await expect(getText(page, 'Journal restored')).toBeHidden();
  await captureScreen(page, 'delete-data');
  await tapButton(page, 'Back');
  await deleteAllData(page);

  await openRestoreFromOnboarding(page);
  await chooseFile(page, backupPath);
  await enterPassphrase(page, PASSPHRASE);
  await expect(getText(page, 'Restore this backup?')).toBeVisible();
  await captureScreen(page, 'restore-preview-new-phone');
});

test('backup progress', async ({ page }) => {
  await completeOnboarding(page);
  await openBackupScreen(page);
  await tapButton(page, 'Create backup');
  await fillFields(page, { Passphrase: PASSPHRASE, 'Repeat passphrase': PASSPHRASE });
  // noble yields through this function, so a yield that never resolves holds the key derivation.
  await page.evaluate(() => {
    Object.assign(window, { scheduler: { yield: () => new Promise(() => undefined) } });
  });
  await tapButton(page, 'Encrypt and share');
  await captureScreen(page, 'backup-progress');
});
