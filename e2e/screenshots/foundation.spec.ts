import {
  completeOnboarding,
  fillFields,
  getText,
  logManualMeal,
  tapButton,
  tapTab,
  TYPICAL_TARGETS,
} from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { loadSampleJournal } from '../support/sampleJournal';
import { expect, test } from '../support/test';

test('onboarding', async ({ page }) => {
  await page.goto('/');
  await expect(getText(page, 'Welcome to Platenote')).toBeVisible();
  await captureScreen(page, 'onboarding-age');
  await tapButton(page, 'I am 13 or over');
  await fillFields(page, { ...TYPICAL_TARGETS, Calories: '1100' });
  await captureScreen(page, 'onboarding-targets');
  await tapButton(page, 'Continue');
  await captureScreen(page, 'onboarding-unit');
  await tapButton(page, 'Continue');
  await captureScreen(page, 'onboarding-disclaimer');
  await page.reload();
  await tapButton(page, 'I am under 13');
  await captureScreen(page, 'onboarding-blocked');
});

test('today and review', async ({ page }) => {
  await completeOnboarding(page);
  await captureScreen(page, 'today-empty');
  await tapButton(page, 'Add breakfast');
  await fillFields(page, { 'Search foods': 'banana' });
  await tapButton(page, /^Banana 1 medium/);
  await captureScreen(page, 'review-one-food');
  await tapButton(page, 'Add another food');
  await tapTab(page, 'Manual');
  await fillFields(page, { Name: 'Oatmeal', Calories: '385', Protein: '14', Fat: 'x' });
  await tapButton(page, 'Review');
  await captureScreen(page, 'manual-error');
  await fillFields(page, { Fat: '8' });
  await tapButton(page, 'Review');
  await captureScreen(page, 'review-two-foods');
  await tapButton(page, 'Save breakfast');
  await logManualMeal(page, 'lunch', {
    Name: 'Feast',
    Calories: '1640',
    Protein: '68',
    Carbs: '200',
    Fat: '60',
  });
  await tapButton(page, 'Add 250 ml of water');
  await captureScreen(page, 'today-over-target');
  await tapButton(page, /^Feast/);
  await tapButton(page, 'Delete meal');
  await captureScreen(page, 'meal-editor-delete');
});

test('today with a filled journal', async ({ page }) => {
  await page.clock.setFixedTime('2027-01-10T15:00:00Z');
  await completeOnboarding(page);
  await loadSampleJournal(page, 'two months');
  await captureScreen(page, 'today-full');
  await tapButton(page, 'Add food');
  await expect(getText(page, 'What did you have?')).toBeHidden();
  await captureScreen(page, 'search-suggestions');
});
