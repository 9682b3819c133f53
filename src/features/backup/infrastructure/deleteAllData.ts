import AsyncStorage from '@react-native-async-storage/async-storage';
import { sql } from 'drizzle-orm';

import type { JournalDatabase } from '@/shared/database/journalDatabase';
import { settings } from '@/shared/database/schema';
import type { Services } from '@/shared/services/services';

import { deleteAllRecords } from './tableQueries';

/** Deleted rows stay readable in free pages and in the write-ahead log until both are rewritten. */
export async function eraseDatabase(journal: JournalDatabase): Promise<void> {
  await journal.runTransaction(async (database) => {
    await deleteAllRecords(database);
    await database.delete(settings);
  });
  await journal.runQuery(async (database) => {
    await database.run(sql`VACUUM`);
    await database.run(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
  });
}

/** Every step can be repeated, so a retry after a failure completes the deletion. */
export async function deleteAllData(
  journal: JournalDatabase,
  services: Pick<Services, 'photos' | 'files' | 'tokenStorage' | 'notifications'>,
): Promise<void> {
  // These go first: they free space for the database's writes on a full phone, and if the app is
  // killed here, it still opens on the journal and not on an onboarding that hides leftovers.
  await services.files.clearTemporaryFiles();
  await services.tokenStorage.deleteToken();
  // On iOS, clear() deletes the storage directory, and with it the exclusion from iCloud backups.
  const keys = await AsyncStorage.getAllKeys();
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  for (const name of await services.photos.listPhotos()) await services.photos.deletePhoto(name);

  await eraseDatabase(journal);
  await services.notifications.cancelAll();
}
