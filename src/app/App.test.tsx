import { screen } from '@testing-library/react-native';

import { saveMeal } from '@/features/meals/infrastructure/mealQueries';
import * as energyBalance from '@/features/today/domain/energyBalance';
import { createTestMeal } from '@dev/testing/createTestMeal';
import { pressButton, renderApp } from '@dev/testing/renderApp';
import { createSqlJsConnection } from '@dev/testing/sqlJsConnection';

async function renderWithConnection(prepareConnection) {
  jest.useRealTimers();
  const connection = await createSqlJsConnection();
  await prepareConnection(connection);
  await renderApp({ services: { openSqlConnection: async () => connection } });
  return connection;
}

test('a failed migration shows an error screen and keeps the data', async () => {
  const conflictingTable = "CREATE TABLE fasts (note); INSERT INTO fasts VALUES ('kept');";

  const connection = await renderWithConnection((created) =>
    created.executeScript(conflictingTable),
  );

  expect(screen.getByText('Couldn’t open your journal')).toBeOnTheScreen();
  expect(await connection.executeStatement('SELECT note FROM fasts', [])).toEqual([['kept']]);
});

test('a full disk at start names the cause', async () => {
  await renderWithConnection((created) => created.executeScript('PRAGMA max_page_count = 2'));

  expect(screen.getByText(/Your phone is out of storage/)).toBeOnTheScreen();
});

test('Retry opens the journal once the disk has space', async () => {
  const connection = await renderWithConnection((created) =>
    created.executeScript('PRAGMA max_page_count = 2'),
  );
  await connection.executeScript('PRAGMA max_page_count = 10000');

  await pressButton('Retry');

  expect(await screen.findByText('Welcome to Platenote')).toBeOnTheScreen();
});

test('a journal from a newer release asks for an update', async () => {
  await renderWithConnection((created) => created.executeScript('PRAGMA user_version = 999'));

  expect(screen.getByText(/Update the app to open it/)).toBeOnTheScreen();
});

test('Retry after a render error shows the journal again', async () => {
  // React logs the error that the boundary catches.
  jest.mocked(console.error).mockImplementation(() => undefined);
  const failingRule = jest.spyOn(energyBalance, 'getEnergyBalance').mockImplementation(() => {
    throw new Error('injected failure');
  });
  await renderApp({ seedJournal: (database) => saveMeal(database, createTestMeal()) });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  failingRule.mockRestore();

  await pressButton('Retry');

  expect(await screen.findByLabelText('300 kcal eaten')).toBeOnTheScreen();
});
