import {
  completeOnboarding,
  fillFields,
  getButton,
  getField,
  logManualMeal,
  tapButton,
  tapTab,
} from './support/actions';
import { loadSampleJournal } from './support/sampleJournal';
import { expect, test } from './support/test';

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: new Date('2027-01-10T14:00:00Z') });
  await completeOnboarding(page);
});

test('a meal added to a past day appears in the calendar', async ({ page }) => {
  await tapTab(page, 'Journal');
  await tapButton(page, 'Previous month');
  await tapButton(page, '24 December 2026, nothing logged');

  await logManualMeal(page, 'dinner', { Calories: '950' });
  await tapButton(page, 'Back');

  await expect(getButton(page, '24 December 2026, 950 kcal')).toBeVisible();
});

test('a reflection persists across a restart', async ({ page }) => {
  await tapButton(page, /^Reflection/);
  await getField(page, 'Note').pressSequentially('Soup at the café');
  await tapButton(page, 'Done');
  const card = getButton(page, 'Reflection Soup at the café');
  await expect(card).toBeVisible();

  await page.reload();

  await expect(card).toBeVisible();
});

test('search loads older results on scroll', async ({ page }) => {
  await loadSampleJournal(page, 'two months');
  await tapTab(page, 'Journal');
  await tapButton(page, 'Search the journal');
  await fillFields(page, { 'Search meals and reflections': 'e' });
  await getButton(page, /^Today /)
    .first()
    .hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getButton(page, /^\d+ Nov 2026 /).first()).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100], timeout: 60_000 });
});
