import {
  completeOnboarding,
  fillFields,
  getButton,
  getText,
  tapButton,
  tapTab,
} from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { injectDatabaseFault } from '../support/databaseFaults';
import { loadSampleJournal } from '../support/sampleJournal';
import { test } from '../support/test';

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: new Date('2027-01-10T14:00:00Z') });
  await completeOnboarding(page);
});

test('journal and search', async ({ page }) => {
  await tapTab(page, 'Journal');
  await captureScreen(page, 'journal-empty');
  await loadSampleJournal(page, 'two months');
  await captureScreen(page, 'journal');
  await tapButton(page, 'Previous month');
  await captureScreen(page, 'journal-past-month');
  await getText(page, 'Tuesday 29').scrollIntoViewIfNeeded();
  await captureScreen(page, 'journal-days');
  await tapButton(page, 'Search the journal');
  await captureScreen(page, 'journal-search-empty');
  await fillFields(page, { 'Search meals and reflections': 'soup' });
  await captureScreen(page, 'journal-search');
  await fillFields(page, { 'Search meals and reflections': 'pizza' });
  await captureScreen(page, 'journal-search-no-matches');
});

test('progress', async ({ page }) => {
  await tapTab(page, 'Progress');
  await captureScreen(page, 'progress-empty');
  await loadSampleJournal(page, 'two months');
  await captureScreen(page, 'progress');
  await tapButton(page, 'Previous week');
  await captureScreen(page, 'progress-past-week');
  await page.getByRole('figure', { name: /^Water by day/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'progress-water');
});

for (const tab of ['Journal', 'Progress']) {
  test(`${tab} while loading`, async ({ page }) => {
    await injectDatabaseFault(page, 'stall');
    await tapTab(page, tab);
    await page.getByRole('progressbar', { name: 'Loading' }).last().waitFor();
    await captureScreen(page, `${tab.toLowerCase()}-loading`);
  });

  test(`${tab} after a failed read`, async ({ page }) => {
    await injectDatabaseFault(page, 'error');
    await tapTab(page, tab);
    await getButton(page, 'Retry').waitFor();
    await captureScreen(page, `${tab.toLowerCase()}-error`);
  });
}

test('reflection', async ({ page }) => {
  await tapButton(page, /^Reflection/);
  await captureScreen(page, 'reflection-empty');
  await fillFields(page, { Note: 'Took a proper break for lunch and had far more energy.' });
  await page.getByRole('radio', { name: 'Calm' }).click();
  await captureScreen(page, 'reflection');
  await tapButton(page, 'Done');
  await getButton(page, /^Reflection Calm/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'reflection-card');
});

test('settings', async ({ page }) => {
  await tapTab(page, 'Settings');
  await captureScreen(page, 'settings');
  await tapButton(page, /^Targets/);
  await captureScreen(page, 'settings-targets');
  await tapButton(page, 'Back');
  await tapButton(page, /^Units and appearance/);
  await captureScreen(page, 'settings-appearance');
  await page.getByRole('radio', { name: 'Other size' }).click();
  await fillFields(page, { 'Glass size': '9000' });
  await tapButton(page, 'Save');
  await captureScreen(page, 'settings-glass-error');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Back');
  await tapButton(page, /^About/);
  await captureScreen(page, 'settings-about');
  await getText(page, 'Terms of use').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-about-credits');
});
