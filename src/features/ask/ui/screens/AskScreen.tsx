import { useState } from 'react';
import { Keyboard, ScrollView } from 'react-native';

import { useUsage } from '@/features/subscription/application/useAccess';
import { useAiGate } from '@/features/subscription/application/useAiGate';
import { formatRemainingUsage } from '@/features/subscription/ui/accessText';
import { AiLockedView } from '@/features/subscription/ui/components/AiLockedView';
import { useDiscardGuard } from '@/shared/navigation/useDiscardGuard';
import { Header } from '@/shared/ui/Header';
import { QueryView } from '@/shared/ui/QueryView';
import { FixedBody, Screen, useContentBottomPadding } from '@/shared/ui/Screen';
import { showToast } from '@/shared/ui/Toast';

import { useAskQuestion } from '../../application/useAskQuestion';
import { useConversation } from '../../application/useConversation';
import type { AskMessage } from '../../domain/conversation';
import { ClearButton } from '../components/ClearButton';
import { Composer } from '../components/Composer';
import { Conversation } from '../components/Conversation';
import { LockedFooter } from '../components/LockedFooter';
import { PendingBubble, UnansweredBubble } from '../components/MessageBubbles';
import { ReportSheet } from '../components/ReportSheet';
import { StarterQuestions } from '../components/StarterQuestions';

export function AskScreen() {
  const gate = useAiGate('asks');
  const usage = useUsage('asks');
  const [text, setText] = useState('');
  const [includesTotals, setIncludesTotals] = useState(false);
  const [reportedText, setReportedText] = useState<string | null>(null);
  const { query, loadEarlierMessages } = useConversation();
  const { askQuestion, isPending, failureCode } = useAskQuestion(includesTotals);
  useDiscardGuard(text.trim() !== '');

  const isLocked = gate.status === 'noAccess' || gate.status === 'disabled';
  // At the limit the server still answers a crisis, so only the server may refuse a question.
  const canSend = !isLocked && gate.status !== 'offline' && !isPending;
  const exchanges = query.data?.exchanges ?? [];
  const hasMessages = exchanges.length > 0;
  const paddingBottom = useContentBottomPadding(!isLocked || hasMessages);

  const sendTypedQuestion = () => {
    Keyboard.dismiss();
    askQuestion({ text: text.trim(), onStored: () => setText('') });
  };

  const sendStarterQuestion = (starterText: string) => {
    if (gate.status === 'offline') showToast('Ask needs an internet connection.');
    else askQuestion({ text: starterText });
  };

  const renderUnanswered = (storedQuestion: AskMessage) =>
    isPending ? (
      <PendingBubble />
    ) : (
      <UnansweredBubble
        failureCode={failureCode}
        onRetry={canSend ? () => askQuestion({ storedQuestion }) : undefined}
      />
    );

  const footer = isLocked ? (
    hasMessages && <LockedFooter gate={gate} />
  ) : (
    <Composer
      gate={gate}
      text={text}
      includesTotals={includesTotals}
      canSend={canSend}
      onChangeText={setText}
      onChangeIncludesTotals={setIncludesTotals}
      onSend={sendTypedQuestion}
    />
  );

  return (
    <Screen>
      <Header
        title="Ask"
        subtitle={isLocked ? 'About food and fitness' : formatRemainingUsage('asks', usage)}
        hasBackButton
        actions={hasMessages && <ClearButton />}
      />
      <FixedBody footer={footer}>
        {hasMessages ? (
          <Conversation
            exchanges={exchanges}
            renderUnanswered={renderUnanswered}
            onLoadEarlier={query.data?.hasEarlierMessages ? loadEarlierMessages : undefined}
            onReport={isLocked ? undefined : setReportedText}
          />
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1, padding: 16, paddingBottom }}
          >
            <QueryView query={query} skeletonRowCount={2}>
              {() =>
                isLocked ? (
                  <AiLockedView gate={gate} />
                ) : (
                  <StarterQuestions onSelect={sendStarterQuestion} />
                )
              }
            </QueryView>
          </ScrollView>
        )}
      </FixedBody>
      {reportedText !== null && (
        <ReportSheet answerText={reportedText} onClose={() => setReportedText(null)} />
      )}
    </Screen>
  );
}
