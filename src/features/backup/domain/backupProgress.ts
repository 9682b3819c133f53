export const CREATE_STEPS = ['readJournal', 'compress', 'deriveKey', 'encrypt'] as const;
export const OPEN_STEPS = ['deriveKey', 'decrypt', 'validate'] as const;

export type BackupStep = (typeof CREATE_STEPS)[number] | (typeof OPEN_STEPS)[number];

export interface BackupProgress {
  step: BackupStep;
  /** The completed part of the step, from 0 to 1. Absent for a step that is one library call. */
  fraction?: number;
}

/** Rejects with the code `cancelled` once the user has cancelled. */
export type ReportProgress = (progress: BackupProgress) => Promise<void>;
