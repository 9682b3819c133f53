import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';

import { useApiSession } from '@/features/subscription/application/useApiSession';
import { getFailureCode } from '@/shared/api/aiRequests';
import { useJournalDatabase, useJournalMutation } from '@/shared/database/journalHooks';
import { askMessages } from '@/shared/database/schema';
import { getToday } from '@/shared/utils/dates';

import type { AskMessage } from '../domain/conversation';
import { requestAnswer } from '../infrastructure/askApi';
import { readAskRequest } from '../infrastructure/askRequestQueries';
import { addAnswer, addQuestion } from '../infrastructure/messageQueries';

const mutationKey = ['askQuestion'];

type QuestionInput = { text: string; onStored?: () => void } | { storedQuestion: AskMessage };

/**
 * A question is stored before it is sent, so a failure or a restart loses nothing. The request
 * outlives the screen, which is why its status is read from the mutation cache.
 */
export function useAskQuestion(includesTotals: boolean) {
  const journal = useJournalDatabase();
  const session = useApiSession();
  const queryClient = useQueryClient();
  const storeQuestion = useJournalMutation({ tables: [askMessages], mutationFn: addQuestion });
  const storeAnswer = useJournalMutation({ tables: [askMessages], mutationFn: addAnswer });

  async function getStoredQuestion(input: QuestionInput): Promise<AskMessage> {
    if ('storedQuestion' in input) return input.storedQuestion;
    const question = await storeQuestion.mutateAsync(input.text);
    input.onStored?.();
    return question;
  }

  const { mutate } = useMutation({
    mutationKey,
    async mutationFn(input: QuestionInput) {
      const question = await getStoredQuestion(input);
      const request = await journal.runQuery((database) =>
        readAskRequest(database, question, includesTotals ? getToday() : null),
      );
      const { text } = await requestAnswer(session, request);
      await storeAnswer.mutateAsync({ questionId: question.id, answerText: text });
    },
    onSuccess: () => AccessibilityInfo.announceForAccessibility('Answer received'),
    onError: () => AccessibilityInfo.announceForAccessibility('No answer'),
    meta: { errorToast: false },
  });
  const latestRequest = useMutationState({ filters: { mutationKey } }).at(-1);

  return {
    isPending: latestRequest?.status === 'pending',
    failureCode: latestRequest?.error ? getFailureCode(latestRequest.error) : null,
    askQuestion(input: QuestionInput) {
      if (queryClient.isMutating({ mutationKey }) === 0) mutate(input);
    },
  };
}
