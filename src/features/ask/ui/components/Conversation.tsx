import { useRef, type ReactNode } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';

import { Button } from '@/shared/ui/Button';

import { AnswerBubble, QuestionBubble } from './MessageBubbles';
import type { AskMessage, Exchange } from '../../domain/conversation';

const CONTENT_PADDING = 16;

interface ConversationProps {
  exchanges: Exchange[];
  /** Renders the state of the latest question while it has no answer. */
  renderUnanswered: (question: AskMessage) => ReactNode;
  onLoadEarlier?: () => void;
  onReport?: (text: string) => void;
}

/** Scrolls to the start of the latest exchange, so that a long answer is read from its first line. */
export function Conversation({
  exchanges,
  renderUnanswered,
  onLoadEarlier,
  onReport,
}: ConversationProps) {
  const scrollView = useRef<ScrollView>(null);
  const latestLayout = useRef({ id: '', y: 0, height: 0 });
  const latestId = exchanges.at(-1)?.id;

  const scrollToLatest = (animated: boolean) =>
    scrollView.current?.scrollTo({ y: latestLayout.current.y - CONTENT_PADDING, animated });

  const handleExchangeLayout = (id: string, { nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (id !== latestId) return;
    const previous = latestLayout.current;
    latestLayout.current = { id, y: layout.y, height: layout.height };
    // Loading earlier messages changes only `y`, and must not scroll.
    if (id !== previous.id || Math.abs(layout.height - previous.height) > 1) {
      scrollToLatest(previous.id !== '');
    }
  };

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ minIndexForVisible: onLoadEarlier ? 1 : 0 }}
      onLayout={() => scrollToLatest(false)}
      contentContainerStyle={{ gap: 16, padding: CONTENT_PADDING }}
    >
      {onLoadEarlier && <Button label="Earlier messages" variant="text" onPress={onLoadEarlier} />}
      {exchanges.map(({ id, question, answer }) => (
        <View key={id} className="gap-2.5" onLayout={(event) => handleExchangeLayout(id, event)}>
          {question && <QuestionBubble text={question.text} />}
          {answer && <AnswerBubble text={answer.text} onReport={onReport} />}
          {question && !answer && id === latestId && renderUnanswered(question)}
        </View>
      ))}
    </ScrollView>
  );
}
