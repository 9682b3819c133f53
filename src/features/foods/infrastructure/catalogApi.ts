import { addTimeout, unwrapResponse, type ApiClient } from '@/shared/api/apiClient';

import type { CatalogFood } from '../domain/catalogFood';

const REQUEST_TIMEOUT_MS = 8000;

export async function searchCatalog(
  client: ApiClient,
  text: string,
  signal: AbortSignal,
): Promise<CatalogFood[]> {
  return unwrapResponse(
    await client.GET('/foods/search', {
      params: { query: { q: text } },
      signal: addTimeout(signal, REQUEST_TIMEOUT_MS),
    }),
  );
}
