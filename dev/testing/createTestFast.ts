import type { Fast } from '@/features/fasting/domain/fast';

/** An open fast between two local times. Without `end` it is active. */
export function createTestFast(start: string, end?: string, fields: Partial<Fast> = {}): Fast {
  return {
    id: crypto.randomUUID(),
    startAt: new Date(start).toISOString(),
    endAt: end === undefined ? null : new Date(end).toISOString(),
    targetHours: null,
    state: end === undefined ? 'active' : 'completed',
    ...fields,
  };
}
