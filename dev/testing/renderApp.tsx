import { App } from '@/app/App';
import { updateSettings } from '@/features/preferences/infrastructure/settingsQueries';
import { openJournalDatabase, type Database } from '@/shared/database/journalDatabase';
import type { Services } from '@/shared/services/services';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createTestServices } from './createTestServices';
import { createSqlJsConnection } from './sqlJsConnection';

interface RenderOptions {
  /** Local time. Defaults to Sunday 10 January 2027, 12:30. */
  now?: string;
  isOnboarded?: boolean;
  services?: Partial<Services>;
  seedJournal?: (database: Database) => Promise<unknown>;
}

/** Runs the timers and promises that are due within `durationMs`. */
export async function advanceTime(durationMs = 50): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on an in-memory SQLite database, with fake timers. */
export async function renderApp({
  now = '2027-01-10T12:30',
  isOnboarded = true,
  services: overrides,
  seedJournal,
}: RenderOptions = {}) {
  jest.useRealTimers();
  const connection = await createSqlJsConnection();
  jest.useFakeTimers({ now: new Date(now) });
  const journal = await openJournalDatabase(connection);
  await journal.runTransaction(async (database) => {
    if (isOnboarded)
      await updateSettings(database, {
        ageConfirmed: true,
        disclaimerAcceptedAt: '2027-01-01T00:00:00.000Z',
      });
    await seedJournal?.(database);
  });

  const services = { ...createTestServices(connection), ...overrides };
  render(<App services={services} />);
  // Each pass commits one dependent query: the database, the settings, then the screen's data.
  for (let pass = 0; pass < 4; pass++) await advanceTime();
  return { connection, journal, services };
}

export async function pressControl(
  role: 'button' | 'tab' | 'radio' | 'checkbox',
  name: string | RegExp,
): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** Types into the fields whose labels are the keys of `values`. */
export async function fillFields(values: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(values))
    fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}
