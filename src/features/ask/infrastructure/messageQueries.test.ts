import { openJournalDatabase } from '@/shared/database/journalDatabase';
import { createSqlJsConnection } from '@dev/testing/sqlJsConnection';

import { addAnswer, addQuestion, deleteMessages, readLatestMessages } from './messageQueries';

afterEach(() => jest.useRealTimers());

async function openJournal() {
  return openJournalDatabase(await createSqlJsConnection());
}

test('keeps the order of messages when the clock is set back', async () => {
  const journal = await openJournal();

  const messages = await journal.runTransaction(async (database) => {
    jest.useFakeTimers({ now: new Date('2027-01-10T12:00Z') });
    await addQuestion(database, 'first');
    jest.setSystemTime(new Date('2027-01-09T12:00Z'));
    await addQuestion(database, 'second');
    return readLatestMessages(database, 10);
  });

  expect(messages.map(({ text }) => text)).toEqual(['first', 'second']);
});

test('does not store the answer to a deleted question', async () => {
  const journal = await openJournal();

  const messages = await journal.runTransaction(async (database) => {
    const question = await addQuestion(database, 'question');
    await deleteMessages(database);
    await addAnswer(database, { questionId: question.id, answerText: 'answer' });
    return readLatestMessages(database, 10);
  });

  expect(messages).toEqual([]);
});
