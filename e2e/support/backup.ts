import { expect, test, type Page } from '@playwright/test';

import { fillFields, getText, tapButton, tapTab } from './actions';

export const PASSPHRASE = 'plum otter kettle';

type ChosenFile = string | { name: string; mimeType: string; buffer: Buffer };

export async function openBackupScreen(page: Page): Promise<void> {
  await tapTab(page, 'Settings');
  await tapButton(page, /^Backup & Restore/);
}

/** Starts on Create backup, stops at "Did you save the file?", and returns the file's path. */
export async function downloadBackup(page: Page): Promise<string> {
  await fillFields(page, { Passphrase: PASSPHRASE, 'Repeat passphrase': PASSPHRASE });
  const download = page.waitForEvent('download', { timeout: 60_000 });
  await tapButton(page, 'Encrypt and share');
  const file = await download;
  const filePath = test.info().outputPath(file.suggestedFilename());
  await file.saveAs(filePath);
  return filePath;
}

/** Ends on Backup & Restore. */
export async function confirmBackupSaved(page: Page): Promise<void> {
  await tapButton(page, 'Yes, it’s saved');
  await expect(getText(page, 'No meals logged since')).toBeVisible();
}

/** Starts on Restore. */
export async function chooseFile(page: Page, file: ChosenFile): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await tapButton(page, /^Choose a(nother)? file$/);
  await (await chooser).setFiles(file);
}

export async function enterPassphrase(page: Page, passphrase: string): Promise<void> {
  await fillFields(page, { Passphrase: passphrase });
  await tapButton(page, 'Open backup');
}

/** Starts on Settings and ends on the age check. */
export async function deleteAllData(page: Page): Promise<void> {
  await tapButton(page, 'Delete all data');
  await fillFields(page, { 'Type DELETE to confirm': 'DELETE' });
  await tapButton(page, 'Delete everything');
  await expect(getText(page, 'Welcome to Platenote')).toBeVisible();
}

/** Starts on the age check. */
export async function openRestoreFromOnboarding(page: Page): Promise<void> {
  await tapButton(page, 'I am 13 or over');
  await tapButton(page, 'Restore from a backup');
}
