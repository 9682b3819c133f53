import {
  completeOnboarding,
  fillFields,
  getButton,
  getText,
  tapButton,
  tapTab,
} from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { loadSampleJournal } from '../support/sampleJournal';
import { expect, test } from '../support/test';
import { pickDateTime, startFirstFast } from '../support/wellbeingActions';

test.beforeEach(async ({ page }) => {
  await page.clock.setFixedTime('2027-01-10T09:41:08Z');
  await completeOnboarding(page);
});

test('fasting', async ({ page }) => {
  await tapButton(page, 'Fasting: Start a fast');
  await captureScreen(page, 'fasting-empty');
  await pickDateTime(page, 'Start', '2027-01-08T20:10');
  await tapButton(page, 'Start fast');
  await captureScreen(page, 'fasting-first-use');
  await tapButton(page, 'Not now');
  await startFirstFast(page);
  await expect(getButton(page, 'End fast')).toBeVisible();
  await captureScreen(page, 'fasting-open');
  await tapButton(page, 'End fast');
  await tapButton(page, /^37 h/);
  await pickDateTime(page, 'End', '2027-01-09T10:15');
  await page.getByRole('dialog').getByRole('radio', { name: '14 h' }).click();
  await tapButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('radio', { name: 'Custom' }).click();
  await fillFields(page, { Target: '80' });
  await tapButton(page, 'Set target');
  await captureScreen(page, 'fasting-custom-target');
  await fillFields(page, { Target: '16' });
  await tapButton(page, 'Set target');
  await pickDateTime(page, 'Start', '2027-01-09T20:00');
  await tapButton(page, 'Start fast');
  await expect(getButton(page, 'End fast')).toBeVisible();
  await captureScreen(page, 'fasting-target');
  await tapButton(page, /^14 h 05 min/);
  await pickDateTime(page, 'End', '2027-01-09T21:00');
  await tapButton(page, 'Save');
  await captureScreen(page, 'fasting-overlap');
  await page.reload();
  await expect(getButton(page, /^Fasting: 13 h 41 min/)).toBeVisible();
  await captureScreen(page, 'fasting-tile');
});

test('weight with few entries', async ({ page }) => {
  await tapButton(page, 'Weight: Add an entry');
  await fillFields(page, { Weight: '6' });
  await tapButton(page, 'Save');
  await captureScreen(page, 'weight-add-error');
  await fillFields(page, { Weight: '66.5' });
  await tapButton(page, 'Save');
  await tapButton(page, 'Weight: 66.5 kg, Today');
  await captureScreen(page, 'weight-one-entry');
  await tapButton(page, 'Today 66.5 kg');
  await captureScreen(page, 'weight-edit');
  await tapButton(page, 'Delete entry');
  await captureScreen(page, 'weight-empty');
});

test('weight and fasting over ten years', async ({ page }) => {
  await loadSampleJournal(page, 'ten years');
  await tapButton(page, /^Weight: .* kg/);
  await captureScreen(page, 'weight-month');
  await page.getByRole('radio', { name: 'All' }).click();
  await captureScreen(page, 'weight-all');
  await page.mouse.move(195, 600);
  // The previous year is beyond the first page of entries.
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(getText(page, /^\w+ 2025$/).first()).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50], timeout: 90_000 });
  await captureScreen(page, 'weight-history');
  await getButton(page, 'Back').last().click();
  await tapButton(page, /^Fasting: /);
  await page.mouse.move(195, 600);
  await page.mouse.wheel(0, 600);
  await captureScreen(page, 'fasting-history');
});

test('reminders', async ({ page }) => {
  await tapTab(page, 'Settings');
  await tapButton(page, /^Reminders/);
  await captureScreen(page, 'reminders-off');
  await page.getByRole('switch', { name: 'Meals' }).click();
  await page.getByRole('switch', { name: 'Fast end' }).click();
  await captureScreen(page, 'reminders-on');
  // The preview's permission is in memory, so a reload resets it.
  await page.reload();
  await tapTab(page, 'Settings');
  await tapButton(page, /^Reminders/);
  await captureScreen(page, 'reminders-blocked');
});
