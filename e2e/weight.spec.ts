import { completeOnboarding, fillFields, tapButton } from './support/actions';
import { expect, test } from './support/test';
import { pickDateTime } from './support/wellbeingActions';

test('the chart spaces entries by date', async ({ page }) => {
  await page.clock.setFixedTime('2027-01-10T12:00:00Z');
  await completeOnboarding(page);
  await tapButton(page, 'Weight: Add an entry');
  await fillFields(page, { Weight: '66.5' });
  await tapButton(page, 'Save');
  await tapButton(page, 'Weight: 66.5 kg, Today');
  for (const date of ['2026-12-21', '2027-01-08']) {
    await tapButton(page, 'Add weight');
    await fillFields(page, { Weight: '68' });
    await pickDateTime(page, 'Date', date);
    await tapButton(page, 'Save');
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  const dots = page.getByRole('img', { name: /^Weight chart/ }).locator('circle');
  await expect(dots).toHaveCount(3);
  const [first = 0, second = 0, third = 0] = await dots.evaluateAll((elements) =>
    elements.map((element) => element.getBoundingClientRect().x),
  );
  expect((second - first) / (third - second)).toBeCloseTo(9, 1);
});
