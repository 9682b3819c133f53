import { useEffect, useId } from 'react';
import { create } from 'zustand';

import { ConfirmDialogHost } from './ConfirmDialog';
import { ToastHost } from './Toast';

const useHostStack = create<{ hostIds: string[] }>(() => ({ hostIds: [] }));

/**
 * The app root and each open sheet mount one, and only the newest renders: a modal covers the
 * root's toast and dialog.
 */
export function OverlayHost() {
  const hostId = useId();
  const isTopHost = useHostStack((state) => state.hostIds.at(-1) === hostId);

  useEffect(() => {
    useHostStack.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () =>
      useHostStack.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);

  if (!isTopHost) return null;
  return (
    <>
      <ToastHost />
      <ConfirmDialogHost />
    </>
  );
}
