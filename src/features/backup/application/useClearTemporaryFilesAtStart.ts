import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/shared/services/services';

/**
 * A shared file cannot be deleted when the share sheet closes, because the receiving app may still
 * be reading it. A failure is not displayed, because the next start repeats the cleanup.
 */
export function useClearTemporaryFilesAtStart(): void {
  const { files } = useServices();
  const { mutate: clearTemporaryFiles } = useMutation({
    mutationFn: () => files.clearTemporaryFiles(),
    meta: { errorToast: false },
  });
  useEffect(() => clearTemporaryFiles(), [clearTemporaryFiles]);
}
