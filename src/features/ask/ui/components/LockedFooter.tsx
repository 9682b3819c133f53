import { useAiUnlock } from '@/features/subscription/application/useAiUnlock';
import type { AiGate } from '@/features/subscription/domain/aiGate';
import { ConfirmSubscriptionButton } from '@/features/subscription/ui/components/ConfirmSubscriptionButton';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';

type LockedGate = Extract<AiGate, { status: 'noAccess' | 'disabled' }>;

/** Replaces the composer below a conversation that can be read but not continued. */
export function LockedFooter({ gate }: { gate: LockedGate }) {
  const openUnlockScreen = useAiUnlock();
  const isDisabled = gate.status === 'disabled';
  return (
    <>
      <Notice icon="lock-outline" accent="violet">
        {isDisabled ? 'AI features are off' : 'New questions need Full Access'}
      </Notice>
      {!isDisabled && gate.accessStatus === 'unverified' ? (
        <ConfirmSubscriptionButton />
      ) : (
        <Button
          label={isDisabled ? 'Open AI settings' : 'See Full Access'}
          onPress={openUnlockScreen}
        />
      )}
    </>
  );
}
