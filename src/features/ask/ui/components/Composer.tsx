import { Pressable, View } from 'react-native';

import type { AiGate } from '@/features/subscription/domain/aiGate';
import { formatLimitReached } from '@/features/subscription/ui/accessText';
import { Icon } from '@/shared/ui/Icon';
import { SwitchRow } from '@/shared/ui/ListRow';
import { Notice } from '@/shared/ui/Notice';
import { FieldError, TextField } from '@/shared/ui/TextField';
import { getLengthError } from '@/shared/utils/textLength';

import { MAX_QUESTION_LENGTH } from '../../domain/conversation';

interface ComposerProps {
  gate: AiGate;
  text: string;
  includesTotals: boolean;
  canSend: boolean;
  onChangeText: (text: string) => void;
  onChangeIncludesTotals: (includesTotals: boolean) => void;
  onSend: () => void;
}

export function Composer({
  gate,
  text,
  includesTotals,
  canSend,
  onChangeText,
  onChangeIncludesTotals,
  onSend,
}: ComposerProps) {
  const error = getLengthError(text, MAX_QUESTION_LENGTH);
  const isDisabled = !canSend || text.trim() === '' || error !== undefined;
  return (
    <>
      {gate.status === 'offline' && (
        <Notice icon="wifi-off" accent="blue">
          Needs internet
        </Notice>
      )}
      {gate.status === 'limitReached' && (
        <Notice icon="timer-sand" accent="violet">
          {formatLimitReached(gate.resetsOn)}
        </Notice>
      )}
      <View className="-my-3">
        <SwitchRow
          title="Include today’s totals"
          value={includesTotals}
          onChange={onChangeIncludesTotals}
        />
      </View>
      <View className="flex-row items-end gap-2">
        <TextField
          label="Your question"
          isLabelHidden
          placeholder="Ask about food or fitness"
          multiline
          maxHeight={112}
          value={text}
          onChangeText={onChangeText}
          isInvalid={error !== undefined}
          className="flex-1"
        />
        <Pressable
          role="button"
          aria-label="Send"
          disabled={isDisabled}
          onPress={() => onSend()}
          className={`h-[52px] w-[52px] items-center justify-center rounded-full bg-primary active:opacity-70 ${isDisabled ? 'opacity-40' : ''}`}
        >
          <Icon name="arrow-up" color="onPrimary" />
        </Pressable>
      </View>
      {error ? <FieldError>{error}</FieldError> : null}
    </>
  );
}
