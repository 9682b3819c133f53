import { fireEvent, screen } from '@testing-library/react-native';

import { readSettings } from '@/features/preferences/infrastructure/settingsQueries';
import { advanceTime, pressButton, pressControl } from '@dev/testing/renderApp';
import { renderSubscriberApp } from '@dev/testing/renderSubscriberApp';

async function openDescribeTab() {
  await pressButton('Add lunch');
  await pressControl('tab', 'Describe, AI');
}

test('an AI tab opens AI settings for a subscriber with AI off', async () => {
  await renderSubscriberApp({ isAiEnabled: false });

  await openDescribeTab();

  expect(screen.getByText('You have Full Access. Turn on AI features to use it.')).toBeVisible();
});

test('an AI tab opens no other screen for a subscriber with AI on', async () => {
  await renderSubscriberApp();

  await openDescribeTab();

  expect(screen.getByRole('tab', { name: 'Describe, AI' })).toBeSelected();
});

test('turning AI on returns to the tab that asked for it', async () => {
  const { journal } = await renderSubscriberApp({ isAiEnabled: false });
  await openDescribeTab();

  await pressButton('Turn on AI features');
  await advanceTime();

  expect(await journal.runQuery(readSettings)).toMatchObject({ aiEnabled: true });
  expect(screen.getByRole('tab', { name: 'Describe, AI' })).toBeSelected();
});

test('the Settings switch shows what is sent before AI turns on', async () => {
  const { journal } = await renderSubscriberApp({ isAiEnabled: false });
  await pressControl('tab', 'Settings');

  fireEvent(screen.getByLabelText('AI features'), 'valueChange', true);
  await advanceTime();

  expect(screen.getByText('What is sent when you use them')).toBeVisible();
  expect(await journal.runQuery(readSettings)).toMatchObject({ aiEnabled: false });
});

test('the Settings switch turns AI off at once', async () => {
  const { journal } = await renderSubscriberApp();
  await pressControl('tab', 'Settings');

  fireEvent(screen.getByLabelText('AI features'), 'valueChange', false);
  await advanceTime();

  expect(await journal.runQuery(readSettings)).toMatchObject({ aiEnabled: false });
});
