import type { ReactNode } from 'react';

import { useAppNavigation } from '@/shared/navigation/routes';
import { Button } from '@/shared/ui/Button';
import { StateView } from '@/shared/ui/StateView';

import { ConfirmSubscriptionButton } from './ConfirmSubscriptionButton';
import type { ClosedAiGate } from '../../domain/aiGate';
import { USAGE_NOUNS } from '../../domain/usage';
import { formatLimitReached } from '../accessText';

const NO_ACCESS_TEXT = {
  none: {
    title: 'Part of Full Access',
    message: 'Log a meal from a photo, a label or a sentence, and ask questions about food.',
  },
  expired: {
    title: 'Full Access has ended',
    message: 'Everything in your journal is still here, and you can keep logging and editing.',
  },
  pending: {
    title: 'Purchase pending',
    message: 'Full Access starts as soon as the payment is approved.',
  },
  unverified: {
    title: 'Subscription not confirmed yet',
    message: 'Check your connection and try again. You won’t be charged twice.',
  },
};

interface AiLockedViewProps {
  gate: ClosedAiGate;
  /** Other next steps, such as manual entry. They follow the view's own button, if it has one. */
  children?: ReactNode;
}

/** Says why an AI feature cannot run. It has its own button for `noAccess` and `disabled`. */
export function AiLockedView({ gate, children }: AiLockedViewProps) {
  const navigation = useAppNavigation();
  switch (gate.status) {
    case 'noAccess':
      return (
        <StateView icon="lock-outline" accent="violet" {...NO_ACCESS_TEXT[gate.accessStatus]}>
          {gate.accessStatus === 'unverified' ? (
            <ConfirmSubscriptionButton />
          ) : (
            <Button label="See Full Access" onPress={() => navigation.navigate('Paywall')} />
          )}
          {children}
        </StateView>
      );
    case 'disabled':
      return (
        <StateView
          icon="creation-outline"
          accent="violet"
          title="AI features are off"
          message="No photo or question leaves your phone until you turn them on."
        >
          <Button label="Open AI settings" onPress={() => navigation.navigate('AiSettings')} />
          {children}
        </StateView>
      );
    case 'offline':
      return (
        <StateView
          icon="wifi-off"
          accent="blue"
          title="Needs internet"
          message="AI features work only while you are online. You can still enter foods by hand."
        >
          {children}
        </StateView>
      );
    case 'limitReached':
      return (
        <StateView
          icon="timer-sand"
          accent="violet"
          title={formatLimitReached(gate.resetsOn, '\n')}
          message={`You have used ${gate.limit} ${USAGE_NOUNS[gate.feature]} in the last 7 days. You can still search, scan barcodes and enter foods by hand.`}
        >
          {children}
        </StateView>
      );
  }
}
