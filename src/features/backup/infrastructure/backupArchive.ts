import { getTableName } from 'drizzle-orm';
import JSZip from 'jszip';
import { z } from 'zod';

import { MIGRATIONS } from '@/shared/database/migrations';
import * as schema from '@/shared/database/schema';

import type { Bytes } from '../domain/backupCipher';
import type { BackupContent } from '../domain/backupContent';
import { BackupError } from '../domain/backupError';
import type { ReportProgress } from '../domain/backupProgress';
import {
  getReferencedPhotoNames,
  parseContent,
  parseJournalTables,
  PHOTO_NAME_PATTERN,
  TABLE_NAMES,
  timestampSchema,
  type TableName,
} from '../domain/journalTables';
import { createContentCounter } from '../domain/sizeLimits';

const SCHEMA_VERSION = MIGRATIONS.length;
const MANIFEST_ENTRY_NAME = 'manifest.json';
const PHOTO_DIRECTORY = 'photos/';
/** The fastest level. Higher ones save little on this JSON and take several times as long. */
const JSON_COMPRESSION = { compression: 'DEFLATE', compressionOptions: { level: 1 } } as const;

const versionSchema = z.object({ schemaVersion: z.int().min(1) });
const manifestSchema = versionSchema.extend({ createdAt: timestampSchema });

const getTableEntryName = (name: TableName) => `${getTableName(schema[name])}.json`;
const JSON_ENTRY_NAMES = [MANIFEST_ENTRY_NAME, ...TABLE_NAMES.map(getTableEntryName)];

/**
 * Pauses `stream` until `onChunk` resolves, and abandons it if that rejects. JSZip schedules its
 * work with setImmediate, a microtask in React Native, so it would otherwise never yield.
 */
function collectStream<Data extends Uint8Array>(
  stream: JSZip.JSZipStreamHelper<Data>,
  onChunk: (byteCount: number, fraction: number) => Promise<void>,
): Promise<Data> {
  return new Promise((resolve, reject) => {
    stream.on('data', (chunk, { percent }) => {
      stream.pause();
      onChunk(chunk.length, percent / 100).then(() => stream.resume(), reject);
    });
    stream.accumulate().then(resolve, reject);
  });
}

export async function writeArchive(
  { createdAt, tables, photos }: BackupContent,
  reportProgress: ReportProgress,
): Promise<Uint8Array> {
  const zip = new JSZip();
  const countEntryBytes = createContentCounter();
  const addEntry = (name: string, bytes: Uint8Array, options?: JSZip.JSZipFileOptions) => {
    countEntryBytes(name, bytes.length);
    zip.file(name, bytes, { ...options, createFolders: false });
  };
  const addJsonEntry = (name: string, value: unknown) =>
    addEntry(name, new TextEncoder().encode(JSON.stringify(value)), JSON_COMPRESSION);

  addJsonEntry(MANIFEST_ENTRY_NAME, { schemaVersion: SCHEMA_VERSION, createdAt });
  for (const name of TABLE_NAMES) {
    await reportProgress({ step: 'compress', fraction: 0 });
    addJsonEntry(getTableEntryName(name), tables[name]);
  }
  for (const [name, bytes] of photos) addEntry(PHOTO_DIRECTORY + name, bytes);

  // Without streamFiles, JSZip emits nothing until it has compressed a whole entry.
  const stream = zip.generateInternalStream({ type: 'uint8array', streamFiles: true });
  return collectStream(stream, (_, fraction) => reportProgress({ step: 'compress', fraction }));
}

function isKnownEntryName(name: string): boolean {
  if (name === PHOTO_DIRECTORY || JSON_ENTRY_NAMES.includes(name)) return true;
  return (
    name.startsWith(PHOTO_DIRECTORY) && PHOTO_NAME_PATTERN.test(name.slice(PHOTO_DIRECTORY.length))
  );
}

function assertEntryNames(zip: JSZip): void {
  for (const entry of Object.values(zip.files)) {
    // JSZip resolves `..` in `name`, which would hide a path traversal.
    const name = entry.unsafeOriginalName ?? entry.name;
    if (!isKnownEntryName(name)) {
      throw new BackupError('invalidContent', `unexpected zip entry ${JSON.stringify(name)}`);
    }
  }
}

async function parseArchive(zip: JSZip, reportProgress: ReportProgress): Promise<BackupContent> {
  const countEntryBytes = createContentCounter();
  const entryCount = Object.keys(zip.files).length;
  let readEntryCount = 0;

  // Counts inflated bytes as they arrive, because the sizes that a zip declares can be false.
  const readEntry = async (name: string): Promise<Bytes> => {
    const entry = zip.file(name);
    if (!entry) throw new BackupError('invalidContent', `zip entry ${name} is missing`);
    const entryIndex = readEntryCount++;
    return collectStream(entry.internalStream('uint8array'), async (byteCount, fraction) => {
      countEntryBytes(name, byteCount);
      await reportProgress({ step: 'validate', fraction: (entryIndex + fraction) / entryCount });
    });
  };
  const readJsonEntry = async (name: string): Promise<unknown> =>
    JSON.parse(new TextDecoder().decode(await readEntry(name)));

  const manifest = await readJsonEntry(MANIFEST_ENTRY_NAME);
  const { schemaVersion } = parseContent('manifest', versionSchema, manifest);
  if (schemaVersion > SCHEMA_VERSION) {
    throw new BackupError(
      'newerVersion',
      `schemaVersion ${schemaVersion} is newer than the supported version ${SCHEMA_VERSION}`,
    );
  }
  const { createdAt } = parseContent('manifest', manifestSchema, manifest);
  assertEntryNames(zip);

  const tables = await parseJournalTables((name) => readJsonEntry(getTableEntryName(name)));
  const photos = new Map<string, Bytes>();
  for (const name of getReferencedPhotoNames(tables)) {
    const entryName = PHOTO_DIRECTORY + name;
    if (zip.file(entryName)) photos.set(name, await readEntry(entryName));
  }
  return { createdAt, tables, photos };
}

/** Validates every entry name, size and row. It writes nothing. */
export async function readArchive(
  archive: Uint8Array,
  reportProgress: ReportProgress,
): Promise<BackupContent> {
  try {
    return await parseArchive(await JSZip.loadAsync(archive), reportProgress);
  } catch (cause) {
    if (cause instanceof BackupError) throw cause;
    throw new BackupError('invalidContent', 'the archive has invalid zip or JSON data', { cause });
  }
}
