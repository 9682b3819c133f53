import type { ApiSchemas } from '@/shared/api/apiClient';

export const MAX_QUESTION_LENGTH = 1000;
export const MAX_REPORT_COMMENT_LENGTH = 500;
/** The number of earlier messages that the server accepts with a question. */
export const MAX_HISTORY_LENGTH = 6;

export interface AskMessage extends Readonly<ApiSchemas['HistoryMessage']> {
  id: string;
}

/** A question and its answer, or one of them alone. Never empty. */
export interface Exchange {
  id: string;
  question?: AskMessage;
  answer?: AskMessage;
}

/** `messages` is in chronological order. */
export function groupExchanges(messages: AskMessage[]): Exchange[] {
  const exchanges: Exchange[] = [];
  for (const message of messages) {
    const lastExchange = exchanges.at(-1);
    if (message.role === 'user') exchanges.push({ id: message.id, question: message });
    else if (lastExchange && !lastExchange.answer) lastExchange.answer = message;
    else exchanges.push({ id: message.id, answer: message });
  }
  return exchanges;
}
