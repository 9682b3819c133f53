import { ApiError, type ApiSchemas } from './apiClient';

/** Longer than the server's 90 s, so that its `timeout` error, which costs no quota, arrives first. */
export const AI_REQUEST_TIMEOUT_MS = 100_000;

/** `unreachable` covers every failure without a response from the server itself. */
export type FailureCode = ApiSchemas['ErrorCode'] | 'unreachable';

export function getFailureCode(error: unknown): FailureCode {
  return (error instanceof ApiError ? error.body?.code : undefined) ?? 'unreachable';
}
