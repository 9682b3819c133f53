import { screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { weightEntries } from '@/shared/database/schema';
import { advanceTime, pressButton, pressControl, renderApp } from '@dev/testing/renderApp';

async function pickFile(text: string, size = text.length) {
  const app = await renderApp();
  const readBytes = jest.fn(async () => new TextEncoder().encode(text));
  jest
    .spyOn(app.services.files, 'pickFile')
    .mockResolvedValue({ name: 'export.csv', size, readBytes });
  await pressControl('tab', 'Settings');
  await pressButton(/Import and export/);
  await pressButton('Choose a CSV file');
  return {
    connection: app.connection,
    readBytes,
    readWeights: () => app.journal.runQuery((database) => database.select().from(weightEntries)),
  };
}

test('imports with the answers to both questions', async () => {
  const { readWeights } = await pickFile('Date,Weight\n3/4/2026,70');

  await pressButton('3 April 2026');
  await pressButton('Kilograms');
  await pressButton('Import 1 weight');

  expect(await readWeights()).toMatchObject([{ date: '2026-04-03', kg: 70 }]);
});

test('the questions and the preview share one modal', async () => {
  await pickFile('Date,Weight\n3/4/2026,70');
  const questionModal = screen.UNSAFE_getByType(Modal);

  await pressButton('3 April 2026');
  await pressButton('Kilograms');

  expect(screen.UNSAFE_getByType(Modal) === questionModal).toBe(true);
});

test('the preview cannot be dismissed while it is saving', async () => {
  const { connection } = await pickFile('Date,Weight,Unit\n2026-04-03,70,kg');
  jest
    .spyOn(connection, 'executeStatement')
    .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 1000, [])));
  await pressButton('Import 1 weight');

  await pressButton('Dismiss');
  await advanceTime(1000);

  expect(await screen.findByText('Imported 1 weight')).toBeOnTheScreen();
});

test('an error after an answer is displayed in place of the sheet', async () => {
  await pickFile('Date;Weight\n2026-04-03;70,125');

  await pressButton('Kilograms');

  expect(screen.getByText(/could be a decimal or a number in the thousands/)).toBeOnTheScreen();
  expect(screen.queryByText('Kilograms or pounds?')).toBeNull();
});

test('cancelling the preview saves nothing', async () => {
  const { readWeights } = await pickFile('Date,Weight,Unit\n2026-04-03,70,kg');

  await pressButton('Cancel');

  expect(await readWeights()).toEqual([]);
});

test('refuses an oversized file without reading it', async () => {
  const { readBytes } = await pickFile('', 25_000_001);

  expect(screen.getByText(/larger than 25 MB/)).toBeOnTheScreen();
  expect(readBytes).not.toHaveBeenCalled();
});
