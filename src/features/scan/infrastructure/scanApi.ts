import type { ApiSession } from '@/features/subscription/infrastructure/apiSession';
import { AI_REQUEST_TIMEOUT_MS } from '@/shared/api/aiRequests';
import { addTimeout, type ApiSchemas } from '@/shared/api/apiClient';

import type { ScanKind } from '../domain/scanInput';

interface ScanRequest {
  kind: ScanKind;
  text: string;
  photo: Blob | null;
}

function createScanForm({ kind, text, photo }: ScanRequest): FormData {
  const form = new FormData();
  form.append('kind', kind);
  // A label's text is the product name, which stays on the phone.
  if (kind !== 'label') form.append('text', text.trim());
  if (photo) form.append('photo', photo);
  return form;
}

export function requestScan(
  session: ApiSession,
  request: ScanRequest,
  signal: AbortSignal,
): Promise<ApiSchemas['ScanResponse']> {
  return session.sendMeteredRequest('scans', (client) =>
    client.POST('/ai/scan', {
      // The generated type declares `photo` as a string, so the serializer supplies the parts.
      body: { kind: request.kind },
      bodySerializer: () => createScanForm(request),
      signal: addTimeout(signal, AI_REQUEST_TIMEOUT_MS),
    }),
  );
}
