import { desc, eq } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import type { Database } from '@/shared/database/journalDatabase';
import { askMessages } from '@/shared/database/schema';
import { getTimestamp, type Timestamp } from '@/shared/utils/dates';

import type { AskMessage } from '../domain/conversation';

const { id, role, text, at } = askMessages;

/** Returns at most `messageCount` of the latest messages, oldest first. */
export async function readLatestMessages(
  database: Database,
  messageCount: number,
): Promise<AskMessage[]> {
  const messages = await database
    .select({ id, role, text })
    .from(askMessages)
    .orderBy(desc(at))
    .limit(messageCount);
  return messages.reverse();
}

/** Later than every stored message, even if the phone's clock was set back. */
async function getNextTimestamp(database: Database): Promise<Timestamp> {
  const latest = await database.select({ at }).from(askMessages).orderBy(desc(at)).limit(1).get();
  const now = getTimestamp();
  return !latest || latest.at < now ? now : new Date(Date.parse(latest.at) + 1).toISOString();
}

async function insertMessage(
  database: Database,
  fields: Omit<AskMessage, 'id'>,
): Promise<AskMessage> {
  const message = { id: randomUUID(), ...fields };
  await database
    .insert(askMessages)
    .values({ ...message, at: await getNextTimestamp(database), updatedAt: getTimestamp() });
  return message;
}

export function addQuestion(database: Database, questionText: string): Promise<AskMessage> {
  return insertMessage(database, { role: 'user', text: questionText });
}

/** Stores nothing if the question was deleted while its request was pending. */
export async function addAnswer(
  database: Database,
  { questionId, answerText }: { questionId: string; answerText: string },
): Promise<void> {
  const question = await database.select({ id }).from(askMessages).where(eq(id, questionId)).get();
  if (question) await insertMessage(database, { role: 'assistant', text: answerText });
}

export async function deleteMessages(database: Database): Promise<void> {
  await database.delete(askMessages);
}
