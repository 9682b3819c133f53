import { memo, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { FailureCode } from '@/shared/api/aiRequests';
import { useTheme } from '@/shared/styles/theme';
import { Card, Divider } from '@/shared/ui/Card';
import { Chip } from '@/shared/ui/Chip';
import { Icon } from '@/shared/ui/Icon';
import { IconButton } from '@/shared/ui/IconButton';
import { MarkdownText } from '@/shared/ui/MarkdownText';
import { Text } from '@/shared/ui/Text';

const FAILURE_MESSAGES: Partial<Record<FailureCode, string>> = {
  unreachable: 'Couldn’t connect. Check your connection and retry.',
  timeout: 'That took too long. It didn’t use a question.',
  unavailable: 'Ask is unavailable right now. This didn’t use a question.',
  model_not_configured: 'Ask isn’t available yet. This didn’t use a question.',
  rate_limited: 'Too many tries. Wait a minute, then retry.',
  quota_exceeded: 'Not answered, because you had no questions left.',
};

export function QuestionBubble({ text }: { text: string }) {
  return (
    <View className="max-w-[86%] self-end rounded-card rounded-br-md bg-primary px-4 py-3">
      <Text selectable variant="label" weight="regular" color="onPrimary">
        {text}
      </Text>
    </View>
  );
}

function ReplyCard({ children }: { children: ReactNode }) {
  return <Card className="mr-6 rounded-bl-md px-4 py-3">{children}</Card>;
}

interface AnswerBubbleProps {
  text: string;
  /** Omitted while AI is locked, when nothing may be sent. */
  onReport?: (text: string) => void;
}

/** Memoized, because each render parses the Markdown again. */
export const AnswerBubble = memo(function AnswerBubble({ text, onReport }: AnswerBubbleProps) {
  return (
    <ReplyCard>
      <MarkdownText>{text}</MarkdownText>
      <View className="py-2">
        <Divider />
      </View>
      <View className="flex-row items-center gap-2">
        <Text variant="caption" color="textMuted" className="flex-1">
          AI answers can be wrong. General information, not medical advice.
        </Text>
        {onReport && (
          <IconButton
            icon="flag-outline"
            label="Report this answer"
            tone="plain"
            onPress={() => onReport(text)}
          />
        )}
      </View>
    </ReplyCard>
  );
});

export function PendingBubble() {
  const { colors } = useTheme();
  return (
    <View className="self-start">
      <ReplyCard>
        <View className="flex-row items-center gap-2.5">
          <ActivityIndicator aria-hidden color={colors.violetText} />
          <Text color="textSecondary">Thinking…</Text>
        </View>
      </ReplyCard>
    </View>
  );
}

interface UnansweredBubbleProps {
  /** Null when the request was made before the app last started. */
  failureCode: FailureCode | null;
  onRetry?: () => void;
}

export function UnansweredBubble({ failureCode, onRetry }: UnansweredBubbleProps) {
  return (
    <ReplyCard>
      <View className="flex-row items-center gap-2.5">
        <Icon name="alert-circle-outline" color="yellowText" />
        <Text color="textSecondary" className="flex-1">
          {(failureCode && FAILURE_MESSAGES[failureCode]) ?? 'This question wasn’t answered.'}
        </Text>
      </View>
      {onRetry && <Chip label="Retry" icon="refresh" onPress={onRetry} className="mt-1 self-end" />}
    </ReplyCard>
  );
}
