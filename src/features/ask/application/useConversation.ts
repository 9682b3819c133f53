import { useState } from 'react';

import { useJournalMutation, useJournalQuery } from '@/shared/database/journalHooks';
import { askMessages } from '@/shared/database/schema';

import { groupExchanges } from '../domain/conversation';
import { deleteMessages, readLatestMessages } from '../infrastructure/messageQueries';

const PAGE_SIZE = 20;

/** The latest page of the stored conversation, which `loadEarlierMessages` extends. */
export function useConversation() {
  const [messageCount, setMessageCount] = useState(PAGE_SIZE);
  const query = useJournalQuery({
    queryKey: ['askMessages', messageCount],
    tables: [askMessages],
    async queryFn(database) {
      const messages = await readLatestMessages(database, messageCount + 1);
      const exchanges = groupExchanges(messages);
      const hasEarlierMessages = messages.length > messageCount;
      // The page boundary can separate the oldest answer from its question.
      return { exchanges: hasEarlierMessages ? exchanges.slice(1) : exchanges, hasEarlierMessages };
    },
  });
  return { query, loadEarlierMessages: () => setMessageCount(messageCount + PAGE_SIZE) };
}

export function useClearConversation(): () => void {
  return useJournalMutation({ tables: [askMessages], mutationFn: deleteMessages }).mutate;
}
