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

/** Resolves to null when the catalog has no product with the 14-digit `barcode`. */
export async function fetchCatalogProduct(
  client: ApiClient,
  barcode: string,
): Promise<CatalogFood | null> {
  const result = await client.GET('/foods/barcode/{ean}', {
    params: { path: { ean: barcode } },
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  // A proxy can answer 404 while the server is down, so the status alone is not enough.
  return result.error?.code === 'not_found' ? null : unwrapResponse(result);
}
