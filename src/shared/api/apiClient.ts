import createClient, { type Client } from 'openapi-fetch';
import { useMemo } from 'react';

import type { components, paths } from './schema.generated';
import { useServices } from '../services/services';

export type ApiClient = Client<paths>;
export type ApiSchemas = components['schemas'];

/** A response with an error status. `body` is undefined when a proxy answered, not the server. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly body: ApiSchemas['ErrorBody'] | undefined,
  ) {
    super(`API request failed with status ${status} and code ${body?.code}`);
  }
}

/** A client that sends no token. */
export function useApiClient(): ApiClient {
  const { api } = useServices();
  return useMemo(() => createClient<paths>(api), [api]);
}

interface ApiResult<Data> {
  data?: Data;
  error?: ApiSchemas['ErrorBody'];
  response: Response;
}

/** Returns the body of a successful response, or throws an ApiError. */
export function unwrapResponse<Data>({ data, error, response }: ApiResult<Data>): Data {
  if (data === undefined) {
    throw new ApiError(response.status, typeof error === 'object' ? error : undefined);
  }
  return data;
}

export function addTimeout(signal: AbortSignal, timeoutMs: number): AbortSignal {
  return AbortSignal.any([signal, AbortSignal.timeout(timeoutMs)]);
}
