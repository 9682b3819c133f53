import { toLocalDate, type Timestamp } from '@/shared/utils/dates';
import { formatDate } from '@/shared/utils/formatDate';

import type { Access } from '../application/useAccess';
import { getRemainingCount, USAGE_NOUNS, type MeteredFeature, type Usage } from '../domain/usage';

export function formatTimestampDate(timestamp: Timestamp): string {
  return formatDate(toLocalDate(new Date(timestamp)), 'medium');
}

export function formatLimitReached(resetsOn: Timestamp): string {
  return `Limit reached, resets on ${formatTimestampDate(resetsOn)}`;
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
