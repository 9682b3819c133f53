import type { FailureCode } from '@/shared/api/aiRequests';
import type { IconName } from '@/shared/ui/Icon';

import type { ScanKind } from '../domain/scanInput';

interface ScanFailure {
  icon: IconName;
  title: string;
  message: string;
  /** True when a different input is more likely to succeed than a retry. */
  isCausedByInput?: boolean;
}

const NO_MODEL_MESSAGES: Record<ScanKind, string> = {
  describe: 'Those foods can’t be estimated at the moment. Try naming each one more simply.',
  meal: 'Meal photos can’t be estimated at the moment. You can still describe the meal.',
  label: 'Labels can’t be read at the moment.',
};

export function describeScanFailure(kind: ScanKind, code: FailureCode): ScanFailure {
  switch (code) {
    case 'no_food_found':
      return {
        icon: 'food-off-outline',
        title: 'No food found',
        message:
          kind === 'describe'
            ? 'Name each food and how much you had, such as “two eggs”.'
            : 'Try again in good light, with the whole plate in view.',
        isCausedByInput: true,
      };
    case 'label_unreadable':
      return {
        icon: 'text-box-remove-outline',
        title: 'Couldn’t read the label',
        message: 'Hold the pack flat, avoid glare and fill the frame with the nutrition table.',
        isCausedByInput: true,
      };
    case 'invalid_request':
    case 'payload_too_large':
      return {
        icon: 'alert-circle-outline',
        title: 'Couldn’t use that',
        message: kind === 'describe' ? 'Try describing it another way.' : 'Try another photo.',
        isCausedByInput: true,
      };
    case 'model_not_configured':
      return {
        icon: 'creation-outline',
        title: 'Not available yet',
        message: NO_MODEL_MESSAGES[kind],
        isCausedByInput: kind === 'describe',
      };
    case 'timeout':
      return {
        icon: 'clock-alert-outline',
        title: 'That took too long',
        message: 'The estimate didn’t finish in time. It may be quicker now.',
      };
    case 'rate_limited':
      return {
        icon: 'timer-sand',
        title: 'Too many tries',
        message: 'Wait a minute, then retry.',
      };
    case 'unreachable':
      return {
        icon: 'cloud-off-outline',
        title: 'Couldn’t connect',
        message: 'Check your connection and retry. What you entered is still here.',
      };
    default:
      return {
        icon: 'cloud-alert-outline',
        title: 'AI Scan is unavailable',
        message: 'The problem is on our side. Retry in a moment.',
      };
  }
}
