import { Platform } from 'react-native';

import { readBackupContent } from '@/features/backup/infrastructure/createBackup';
import { FIXTURE_PHOTO_NAME, MEAL } from '@dev/fixtures/fixtureJournal';
import { createContent, createStorage, ignoreProgress } from '@dev/testing/backupStorage';

let mockDocumentUri = '';
const mockFiles = new Map<string, Uint8Array>();
const mockExcludeFromBackup = jest.fn();

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('../../../modules/backup-exclusion', () => ({
  excludeFromBackup: mockExcludeFromBackup,
}));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(parent: { uri: string }, name: string) {
      this.uri = `${parent.uri}/${name}`;
    }
    create() {}
    list() {
      return [...mockFiles.keys()]
        .filter((uri) => uri.startsWith(`${this.uri}/`))
        .map((uri) => ({ name: uri.slice(this.uri.length + 1) }));
    }
    async bytes() {
      return mockFiles.get(this.uri);
    }
  }
  return { Directory: Entry, File: Entry, Paths: { document: { uri: mockDocumentUri } } };
});

/** Loads the module as a new launch of the app would, in the container `containerName`. */
function loadDeviceStorage(containerName: string): typeof import('./deviceStorage') {
  mockDocumentUri = `file:///${containerName}/Documents`;
  jest.resetModules();
  return jest.requireActual('./deviceStorage');
}

test('photos still show and back up after the container path changes', async () => {
  const { journal } = await createStorage(createContent({ mealEntries: [MEAL] }));
  const expectedUri = 'file:///updated/Documents/journal/photos/fixture-photo.jpg';
  mockFiles.set(expectedUri, Uint8Array.of(1, 2, 3));
  const photos = loadDeviceStorage('updated').devicePhotoStorage;

  const content = await readBackupContent({ journal, photos }, true, ignoreProgress);

  expect(photos.getPhotoUri(MEAL.photoUri)).toBe(expectedUri);
  expect(content.photos.get(FIXTURE_PHOTO_NAME)).toEqual(Uint8Array.of(1, 2, 3));
});

test('opening the journal excludes its directory from backups on iOS only', async () => {
  await loadDeviceStorage('installed').openDeviceSqlConnection();

  expect(mockExcludeFromBackup.mock.calls).toEqual(
    Platform.OS === 'ios' ? [['file:///installed/Documents/journal']] : [],
  );
});
