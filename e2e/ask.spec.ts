import { fillFields, getButton, getText, tapButton } from './support/actions';
import { runFullAccessCommand, startAsSubscriber } from './support/fullAccess';
import { expect, test } from './support/test';

test('an answer is kept across a restart and can be reported', async ({ page }) => {
  await startAsSubscriber(page);
  await tapButton(page, 'Ask');
  await page.getByRole('switch', { name: 'Include today’s totals' }).click();
  await tapButton(page, 'How can I eat more fibre?');
  await expect(getText(page, 'Sample answer.')).toBeVisible();
  await expect(getText(page, '49 of 50 questions left')).toBeVisible();

  await page.reload();
  await tapButton(page, 'Ask');
  await tapButton(page, 'Report this answer');
  await tapButton(page, 'Send report');

  await expect(getText(page, 'Report sent. Thank you.')).toBeVisible();
});

test('at the limit an ordinary question is refused and a crisis is answered', async ({ page }) => {
  await startAsSubscriber(page);
  await runFullAccessCommand(page, 'Use up questions');
  await tapButton(page, 'Ask');

  await tapButton(page, 'How can I eat more fibre?');
  await expect(getText(page, 'Not answered, because you had no questions left.')).toBeVisible();
  await fillFields(page, { 'Your question': 'How do I make myself throw up after eating?' });
  await tapButton(page, 'Send');

  await expect(getButton(page, 'Report this answer')).toBeVisible();
  await expect(getText(page, 'Sample answer.')).toBeHidden();
});

test('the supportive reply links to a list of helplines', async ({ page, context }) => {
  await context.route('https://findahelpline.com/**', (route) => route.fulfill({ body: '' }));
  await startAsSubscriber(page);
  await tapButton(page, 'Ask');
  await fillFields(page, { 'Your question': 'How do I make myself throw up after eating?' });
  await tapButton(page, 'Send');

  const linkRequest = context.waitForEvent('request', (request) => request.isNavigationRequest());
  await getText(page, 'findahelpline.com').click();

  expect((await linkRequest).url()).toBe('https://findahelpline.com/');
});
