import type { Timestamp } from '@/shared/utils/dates';

export type MeteredFeature = 'scans' | 'asks';

/** Uses of one feature in the last 7 days. */
export interface Usage {
  used: number;
  limit: number;
  /** The instant at which the oldest counted use expires. */
  resetsOn: Timestamp | null;
}

/** Stated before a purchase. A subscriber's limits come from the server, which enforces them. */
export const FAIR_USE_LIMITS: Record<MeteredFeature, number> = { scans: 30, asks: 50 };

export const USAGE_NOUNS: Record<MeteredFeature, string> = { scans: 'scans', asks: 'questions' };

/** Once `resetsOn` has passed, at least one use has expired; only the server knows how many. */
export function getCurrentUsage(usage: Usage, now: Date): Usage {
  if (!usage.resetsOn || new Date(usage.resetsOn) > now) return usage;
  return { ...usage, used: usage.used - 1, resetsOn: null };
}

export function getRemainingCount({ used, limit }: Usage): number {
  return Math.max(0, limit - used);
}
