import { expect, type Page } from '@playwright/test';

import { completeOnboarding, getButton, getText, tapButton, tapTab } from './actions';

type FullAccessCommand =
  'Grant Full Access' | 'Expire Full Access' | 'Use up scans' | 'Use up questions';

/** Runs a command of the developer panel, which closes once the server has confirmed it. */
export async function runFullAccessCommand(page: Page, command: FullAccessCommand): Promise<void> {
  await tapButton(page, 'Developer panel');
  await tapButton(page, command);
  await expect(getText(page, 'Not part of release builds')).toBeHidden({ timeout: 60_000 });
}

/** Starts on a fresh install and ends on Today, with Full Access and AI turned on. */
export async function startAsSubscriber(page: Page): Promise<void> {
  await completeOnboarding(page);
  await runFullAccessCommand(page, 'Grant Full Access');
  await tapButton(page, 'Add lunch');
  await tapTab(page, 'Describe');
  await tapButton(page, 'Turn on AI features');
  await tapButton(page, 'Close');
  await expect(getButton(page, 'Add lunch')).toBeVisible();
}
