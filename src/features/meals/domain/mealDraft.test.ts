import { createMealDraft } from './mealDraft';

const NOW = new Date('2027-01-10T13:15');

test('presets the slot from the time of day', () => {
  expect(createMealDraft('id', { date: '2027-01-10' }, NOW)).toMatchObject({
    slot: 'lunch',
    time: '13:15',
  });
});

test('presets the usual time of another slot', () => {
  expect(createMealDraft('id', { date: '2027-01-10', slot: 'breakfast' }, NOW).time).toBe('08:00');
});
