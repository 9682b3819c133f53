import AsyncStorage from '@react-native-async-storage/async-storage';

import { createTestFood } from '@dev/testing/createTestFood';

import { cacheFoods, findCachedProduct, searchCachedFoods } from './foodCache';

async function cacheSearches(count: number): Promise<void> {
  for (let index = 1; index <= count; index++)
    await cacheFoods('search', `tea ${index}`, [createTestFood({ name: `Tea ${index}` })]);
}

test('keeps only the twelve latest searches', async () => {
  await cacheSearches(13);

  const names = (await searchCachedFoods('tea')).map(({ name }) => name);

  expect([names.length, names[0], names.at(-1)]).toEqual([12, 'Tea 13', 'Tea 2']);
});

test('evicts the oldest product after 200 others', async () => {
  for (let index = 0; index <= 200; index++)
    await cacheFoods('barcode', String(index), [createTestFood()]);

  expect(await findCachedProduct('0')).toBeUndefined();
  expect(await findCachedProduct('1')).toMatchObject({ name: 'Rice' });
});

test('searches do not evict a scanned product', async () => {
  await cacheFoods('barcode', '07310865001238', [createTestFood({ name: 'Oat drink' })]);

  await cacheSearches(13);

  expect(await findCachedProduct('07310865001238')).toMatchObject({ name: 'Oat drink' });
});

test('replaces a corrupt cache', async () => {
  await AsyncStorage.setItem('foodCache', '{"search":');

  await cacheSearches(1);

  expect(await searchCachedFoods('tea')).toMatchObject([{ name: 'Tea 1' }]);
});
