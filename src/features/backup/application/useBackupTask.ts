import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { BackupError } from '../domain/backupError';
import type { BackupProgress, ReportProgress } from '../domain/backupProgress';

const REPORT_INTERVAL_MS = 100;
/** Long enough for React to commit the step, and its native spinner, before a blocking call. */
const RENDER_DELAY_MS = 20;

function createProgressReporter(
  signal: AbortSignal,
  onProgress: (progress: BackupProgress) => void,
): ReportProgress {
  let lastReport: { step: string; timeMs: number } | undefined;
  const assertNotCancelled = () => {
    if (signal.aborted) throw new BackupError('cancelled', 'the task was aborted');
  };
  return async (progress) => {
    assertNotCancelled();
    const isSameStep = progress.step === lastReport?.step;
    if (isSameStep && Date.now() - (lastReport?.timeMs ?? 0) < REPORT_INTERVAL_MS) return;
    onProgress(progress);
    await new Promise((resolve) => setTimeout(resolve, RENDER_DELAY_MS));
    lastReport = { step: progress.step, timeMs: Date.now() };
    assertNotCancelled();
  };
}

/** A mutation that reports progress and stops at its next report after `cancel` or unmount. */
export function useBackupTask<Input, Result>(
  runTask: (input: Input, reportProgress: ReportProgress) => Promise<Result>,
) {
  const [progress, setProgress] = useState<BackupProgress | null>(null);
  const controller = useRef<AbortController>(null);
  const mutation = useMutation({
    mutationFn(input: Input) {
      controller.current?.abort();
      controller.current = new AbortController();
      setProgress(null);
      return runTask(input, createProgressReporter(controller.current.signal, setProgress));
    },
    // The cache must not retain the passphrase or the journal after the screen has closed.
    gcTime: 0,
    meta: { errorToast: false },
  });
  useEffect(() => () => controller.current?.abort(), []);

  const cancel = () => {
    controller.current?.abort();
    mutation.reset();
  };
  return { ...mutation, progress, cancel };
}
