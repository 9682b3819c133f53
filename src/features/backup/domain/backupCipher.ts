import { gcm } from '@noble/ciphers/aes.js';
import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import { BackupError } from './backupError';
import { PBKDF2_OPTIONS } from './keyParameters';

export type Bytes = Uint8Array<ArrayBuffer>;

export const SALT_BYTES = 16;
export const IV_BYTES = 12;

const FORMAT = 1;
const MAX_HEADER_BYTES = 1024;
const NEWLINE = 0x0a;

export interface EncryptedBackup {
  salt: Uint8Array;
  iv: Uint8Array;
  /** The header line without its newline, which is the associated data. */
  header: Uint8Array;
  /** Ends with the authentication tag. */
  ciphertext: Uint8Array;
}

const encodeBase64 = (bytes: Uint8Array) => btoa(String.fromCharCode(...bytes));
const decodeBase64 = (text: string) => Uint8Array.from(atob(text), (char) => char.charCodeAt(0));

const createBytesSchema = (byteCount: number) =>
  z
    .base64()
    .transform(decodeBase64)
    .refine((bytes) => bytes.length === byteCount);

const headerSchema = z.object({
  format: z.literal(FORMAT),
  salt: createBytesSchema(SALT_BYTES),
  iv: createBytesSchema(IV_BYTES),
});
const newerHeaderSchema = z.object({ format: z.int().gt(FORMAT) });
/** The start or the end of a header: one damaged byte cannot destroy both. */
const HEADER_FRAGMENT_PATTERN = /^\{"format":1,|,"iv":"[\w+/]{16}"\}/;

function parseJsonOrNull(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Splits a file into its parts. It needs no passphrase, so a wrong file is refused at once. */
export function parseBackupFile(file: Uint8Array): EncryptedBackup {
  const prefix = file.subarray(0, MAX_HEADER_BYTES);
  const newlineIndex = prefix.indexOf(NEWLINE);
  const header = newlineIndex === -1 ? prefix : prefix.subarray(0, newlineIndex);
  const headerText = new TextDecoder().decode(header);
  const headerJson = parseJsonOrNull(headerText);

  const { data: fields } = headerSchema.safeParse(headerJson);
  if (fields) {
    const ciphertext = file.subarray(header.length + 1);
    return { salt: fields.salt, iv: fields.iv, header, ciphertext };
  }
  if (newerHeaderSchema.safeParse(headerJson).success) {
    throw new BackupError('newerVersion', `header format is greater than ${FORMAT}`);
  }
  throw HEADER_FRAGMENT_PATTERN.test(headerText)
    ? new BackupError('undecryptable', 'the header line is damaged')
    : new BackupError('notBackup', 'the first line is not a backup header');
}

/** Normalizes to NFC, because keyboards encode the same accented letter in different ways. */
export function deriveKey(passphrase: string, salt: Uint8Array): Promise<Uint8Array> {
  return pbkdf2Async(sha256, passphrase.normalize('NFC'), salt, PBKDF2_OPTIONS);
}

/** Returns the whole file. Blocks the JavaScript thread. */
export function encryptArchive(
  archive: Uint8Array,
  key: Uint8Array,
  { salt, iv }: Pick<EncryptedBackup, 'salt' | 'iv'>,
): Bytes {
  const header = new TextEncoder().encode(
    JSON.stringify({ format: FORMAT, salt: encodeBase64(salt), iv: encodeBase64(iv) }),
  );
  return concatBytes(header, Uint8Array.of(NEWLINE), gcm(key, iv, header).encrypt(archive));
}

/** Blocks the JavaScript thread. */
export function decryptArchive(
  { iv, header, ciphertext }: EncryptedBackup,
  key: Uint8Array,
): Uint8Array {
  try {
    return gcm(key, iv, header).decrypt(ciphertext);
  } catch (cause) {
    throw new BackupError('undecryptable', 'AES-GCM authentication failed', { cause });
  }
}
