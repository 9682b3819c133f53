import { z } from 'zod';

export const MIN_PASSPHRASE_LENGTH = 8;
export const DELETE_KEYWORD = 'DELETE';

const normalizePassphrase = (passphrase: string) => passphrase.normalize('NFC');

export const createBackupFormSchema = z
  .object({
    passphrase: z
      .string()
      .refine(
        (passphrase) => [...normalizePassphrase(passphrase)].length >= MIN_PASSPHRASE_LENGTH,
        `Use at least ${MIN_PASSPHRASE_LENGTH} characters`,
      ),
    repeatedPassphrase: z.string(),
  })
  .refine(
    (values) =>
      normalizePassphrase(values.passphrase) === normalizePassphrase(values.repeatedPassphrase),
    { path: ['repeatedPassphrase'], error: 'The two passphrases don’t match' },
  );

export const restoreFormSchema = z.object({
  passphrase: z.string().min(1, 'Enter this backup’s passphrase'),
});

export function isDeleteKeyword(text: string): boolean {
  return text.trim().toUpperCase() === DELETE_KEYWORD;
}
