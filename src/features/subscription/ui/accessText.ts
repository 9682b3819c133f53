import { toLocalDate, type Timestamp } from '@/shared/utils/dates';
import { formatDate } from '@/shared/utils/formatDate';

import type { Access } from '../application/useAccess';
import {
  FAIR_USE_LIMITS,
  getRemainingCount,
  USAGE_NOUNS,
  type MeteredFeature,
  type Usage,
} from '../domain/usage';

function formatTimestampDate(timestamp: Timestamp): string {
  return formatDate(toLocalDate(new Date(timestamp)), 'medium');
}

/** A title passes a line break as `separator`, so that the date is not split between lines. */
export function formatLimitReached(resetsOn: Timestamp, separator: ' ' | '\n' = ' '): string {
  return `Limit reached,${separator}resets on ${formatTimestampDate(resetsOn)}`;
}

/** `47 of 50 questions left`. */
export function formatRemainingUsage(feature: MeteredFeature, usage: Usage): string {
  return `${getRemainingCount(usage)} of ${usage.limit} ${USAGE_NOUNS[feature]} left`;
}

export function formatAccessSummary({ status, entitlement }: Access): string {
  if (status === 'pending') return 'Waiting for payment or approval';
  if (status === 'unverified') return 'Waiting to be confirmed';
  if (!entitlement?.expiresAt) return 'Free plan';
  const date = formatTimestampDate(entitlement.expiresAt);
  if (status === 'expired') return `Ended on ${date}`;
  if (entitlement.willRenew === null) return `Active until ${date}`;
  return entitlement.willRenew ? `Renews on ${date}` : `Ends on ${date}`;
}

export const FAIR_USE_TEXT = `${FAIR_USE_LIMITS.scans} scans and ${FAIR_USE_LIMITS.asks} questions in any 7 days`;

export const BILLING_MESSAGES = {
  pending: 'Purchase pending. Full Access starts as soon as the payment is approved.',
  unverified:
    'The store has your purchase, but we couldn’t confirm it yet. You won’t be charged twice.',
  purchaseCancelled: 'Purchase cancelled. You haven’t been charged.',
  purchaseFailed: 'The purchase didn’t go through. Check your payment method and try again.',
  restoreFailed: 'Couldn’t restore purchases. Check your connection and try again.',
  notFound: 'No active subscription was found for this store account.',
};
