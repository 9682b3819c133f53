import { createTestJournal } from '@dev/testing/sqlJsConnection';

import { readTargets, replaceTargetsFromDate } from './targetQueries';
import { NO_TARGETS } from '../domain/targets';

test('a change made after the local date moved back still applies the next day', async () => {
  const journal = await createTestJournal();

  const targets = await journal.runTransaction(async (database) => {
    await replaceTargetsFromDate(database, '2027-01-11', { ...NO_TARGETS, kcalTarget: 2000 });
    await replaceTargetsFromDate(database, '2027-01-10', { ...NO_TARGETS, kcalTarget: 1800 });
    return readTargets(database, '2027-01-11');
  });

  expect(targets.kcalTarget).toBe(1800);
});
