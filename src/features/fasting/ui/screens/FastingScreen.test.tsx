import { screen } from '@testing-library/react-native';

import { updateSettings } from '@/features/preferences/infrastructure/settingsQueries';
import * as textModule from '@/shared/ui/Text';
import { createTestFast } from '@dev/testing/createTestFast';
import { mockAppState, pickDateTime } from '@dev/testing/deviceEvents';
import { getPickerProps } from '@dev/testing/getPickerProps';
import {
  advanceTime,
  fillFields,
  pressButton,
  pressControl,
  renderApp,
} from '@dev/testing/renderApp';

import type { Fast } from '../../domain/fast';
import { readActiveFast, saveFast } from '../../infrastructure/fastQueries';

const FIRST_USE_NOTE =
  /not advised if you are under 18, are pregnant, have diabetes or have had an eating disorder/;

function renderWithFasts(...fasts: Fast[]) {
  return renderApp({
    async seedJournal(database) {
      await updateSettings(database, { fastingNoteAcceptedAt: '2027-01-01T00:00:00.000Z' });
      for (const fast of fasts) await saveFast(database, fast);
    },
  });
}

async function openFasting(...fasts: Fast[]) {
  const app = await renderWithFasts(...fasts);
  await pressButton(/^Fasting: /);
  return app;
}

test('declining the first-use note starts no fast', async () => {
  const { journal } = await renderApp();
  await pressButton('Fasting: Start a fast');
  await pressButton('Start fast');
  expect(screen.getByText(FIRST_USE_NOTE)).toBeOnTheScreen();

  await pressButton('Not now');

  expect(await journal.runQuery(readActiveFast)).toBeNull();
});

test('the first-use note does not appear for the second fast', async () => {
  await renderApp();
  await pressButton('Fasting: Start a fast');
  await pressButton('Start fast');
  await pressButton('I understand');
  await pressButton('End fast');

  await pressButton('Start fast');

  expect(await screen.findByRole('button', { name: 'End fast' })).toBeOnTheScreen();
  expect(screen.queryByText(FIRST_USE_NOTE)).toBeNull();
});

test('starts a fast with a custom target at an earlier time', async () => {
  await openFasting();
  await pressControl('radio', 'Custom');
  await fillFields({ Target: '20' });
  await pressButton('Set target');
  await pickDateTime('Start: Now', '2027-01-09T20:00');

  await pressButton('Start fast');

  expect(await screen.findByLabelText('16 h 30 min elapsed. 3 h 30 min to go')).toBeOnTheScreen();
});

test('refuses a custom target over 72 hours', async () => {
  await openFasting();
  await pressControl('radio', 'Custom');
  await fillFields({ Target: '73' });

  await pressButton('Set target');

  expect(screen.getByText('Target can be at most 72 hours')).toBeOnTheScreen();
});

test('undo resumes an ended fast', async () => {
  const fast = createTestFast('2027-01-09T20:00');
  const { journal } = await openFasting(fast);
  await pressButton('End fast');
  expect(screen.getByText('Fast ended after 16 h 30 min')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(await journal.runQuery(readActiveFast)).toMatchObject(fast);
});

test('a cancelled fast is listed without a duration', async () => {
  await openFasting(createTestFast('2027-01-09T20:00'));

  await pressButton('Cancel fast');
  await pressButton('Yes, cancel it');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  expect(screen.queryByText('16 h 30 min')).toBeNull();
});

test('editing the end changes the duration in the history', async () => {
  await openFasting(createTestFast('2027-01-08T20:00', '2027-01-09T10:00'));
  await pressButton(/^14 h/);

  await pickDateTime(/^End: /, '2027-01-09T12:15');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^16 h 15 min/ })).toBeOnTheScreen();
});

test('editing a fast to overlap another is refused, naming the other', async () => {
  await openFasting(
    createTestFast('2027-01-05T20:00', '2027-01-06T10:00'),
    createTestFast('2027-01-06T20:00', '2027-01-07T12:00'),
  );
  await pressButton(/^14 h/);

  await pickDateTime(/^End: /, '2027-01-06T21:00');
  await pressButton('Save');

  expect(
    screen.getByText('This overlaps your fast from 6 Jan, 20:00 to 7 Jan, 12:00.'),
  ).toBeOnTheScreen();
});

test('deletes a fast from the history', async () => {
  await openFasting(createTestFast('2027-01-08T20:00', '2027-01-09T10:00'));
  await pressButton(/^14 h/);

  await pressButton('Delete fast');
  await pressButton('Delete');

  expect(await screen.findByText('Fasts that you end will be listed here.')).toBeOnTheScreen();
});

test('a tick renders only the timer', async () => {
  // Every component on both screens renders Text, so its calls reveal which ones rendered.
  const textSpy = jest.spyOn(textModule, 'Text');
  await openFasting(
    createTestFast('2027-01-08T20:00', '2027-01-09T10:00'),
    createTestFast('2027-01-09T20:00'),
  );
  await advanceTime(new Date('2027-01-10T12:30:59.500').getTime() - Date.now());
  textSpy.mockClear();

  await advanceTime(1000);

  const renderedTexts = textSpy.mock.calls.map(([props]) => props.children);
  textSpy.mockRestore();
  expect(renderedTexts).toEqual(['Elapsed', '16:31:', '00', 'No set end']);
});

test('the timer includes the time spent in the background', async () => {
  const setAppState = mockAppState();
  await openFasting(createTestFast('2027-01-10T12:00'));
  await setAppState('background');

  jest.setSystemTime(new Date('2027-01-10T18:00'));
  await setAppState('active');

  expect(screen.getByLabelText('6 h elapsed. No set end')).toHaveTextContent(/06:00:00/);
});

test('the tile on Today advances each minute', async () => {
  await renderWithFasts(createTestFast('2027-01-10T09:18', undefined, { targetHours: 16 }));

  await advanceTime(60_000);

  expect(screen.getByLabelText('Fasting: 3 h 13 min, 16-hour target')).toBeOnTheScreen();
});

test('the tile on an earlier day shows the fast that ended on it', async () => {
  await renderWithFasts(
    createTestFast('2027-01-08T20:00', '2027-01-09T10:00'),
    createTestFast('2027-01-09T20:00'),
  );

  await pressControl('radio', 'Saturday 9 January');

  expect(await screen.findByLabelText('Fasting: 14 h, Ended 10:00')).toBeOnTheScreen();
});

test('the start picker opens at the current time after a night in the background', async () => {
  const setAppState = mockAppState();
  await openFasting();
  await setAppState('background');
  jest.setSystemTime(new Date('2027-01-11T08:00'));
  await setAppState('active');

  await pressButton('Start: Now');

  expect(getPickerProps()).toMatchObject({
    value: new Date('2027-01-11T08:00'),
    maximumDate: new Date('2027-01-11T23:59:59.999'),
  });
});

test('dismissing the custom target asks before discarding a typed value', async () => {
  await openFasting();
  await pressControl('radio', 'Custom');
  await fillFields({ Target: '20' });

  await pressButton('Dismiss');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
