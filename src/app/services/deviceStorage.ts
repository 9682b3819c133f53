import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import type { SqlConnection } from '@/shared/database/sqlConnection';
import { wrapExpoDatabase } from '@/shared/database/wrapExpoDatabase';
import type { PhotoStorage } from '@/shared/services/files';

import { excludeFromBackup } from '../../../modules/backup-exclusion';

const journalDirectory = new Directory(Paths.document, 'journal');
const photoDirectory = new Directory(journalDirectory, 'photos');

export async function openDeviceSqlConnection(): Promise<SqlConnection> {
  photoDirectory.create({ intermediates: true, idempotent: true });
  // Repeated at every start, because file operations can reset the flag. Android's exclusion is
  // declared by plugins/withDataExtractionRules.js.
  if (Platform.OS === 'ios') await excludeFromBackup(journalDirectory.uri);
  return wrapExpoDatabase(await openDatabaseAsync('journal.db', {}, journalDirectory.uri));
}

export const devicePhotoStorage: PhotoStorage = {
  writePhoto: async (fileName, bytes) => new File(photoDirectory, fileName).write(bytes),
  readPhoto: (fileName) => new File(photoDirectory, fileName).bytes(),
  deletePhoto: async (fileName) => new File(photoDirectory, fileName).delete(),
  listPhotos: async () => photoDirectory.list().map((entry) => entry.name),
  getPhotoUri: (fileName) => new File(photoDirectory, fileName).uri,
};
