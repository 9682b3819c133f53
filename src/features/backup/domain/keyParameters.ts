export const PBKDF2_OPTIONS = {
  /** The iteration count and the key length in bytes are fixed by format 1. */
  c: 210_000,
  dkLen: 32,
  /** Milliseconds between yields. A yield waits for a frame, so the default of 10 is too short. */
  asyncTick: 100,
};
