import type { ApiSession } from '@/features/subscription/infrastructure/apiSession';
import { AI_REQUEST_TIMEOUT_MS } from '@/shared/api/aiRequests';
import { ApiError, type ApiSchemas } from '@/shared/api/apiClient';

const REPORT_TIMEOUT_MS = 20_000;

export function requestAnswer(
  session: ApiSession,
  body: ApiSchemas['AskRequest'],
): Promise<ApiSchemas['AskResponse']> {
  return session.sendMeteredRequest('asks', (client) =>
    client.POST('/ai/ask', { body, signal: AbortSignal.timeout(AI_REQUEST_TIMEOUT_MS) }),
  );
}

export async function sendReport(
  session: ApiSession,
  body: ApiSchemas['ReportRequest'],
): Promise<void> {
  const { response, error } = await session.sendRequest((client) =>
    client.POST('/ai/reports', { body, signal: AbortSignal.timeout(REPORT_TIMEOUT_MS) }),
  );
  if (!response.ok) throw new ApiError(response.status, error);
}
