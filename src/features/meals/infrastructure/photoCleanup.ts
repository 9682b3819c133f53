import { isNotNull } from 'drizzle-orm';

import type { Database } from '@/shared/database/journalDatabase';
import { mealEntries, savedMeals } from '@/shared/database/schema';
import type { PhotoStorage } from '@/shared/services/files';

export async function readReferencedPhotoNames(database: Database): Promise<string[]> {
  const selectNames = (table: typeof mealEntries | typeof savedMeals) =>
    database.select({ name: table.photoUri }).from(table).where(isNotNull(table.photoUri));
  const rows = await selectNames(mealEntries).union(selectNames(savedMeals));
  return rows.flatMap(({ name }) => name ?? []);
}

/** Deletes every photo that no record refers to, except `draftPhotoNames`. */
export async function removeUnreferencedPhotos(
  database: Database,
  photos: PhotoStorage,
  ...draftPhotoNames: (string | null)[]
): Promise<void> {
  const referencedNames = new Set([
    ...(await readReferencedPhotoNames(database)),
    ...draftPhotoNames,
  ]);
  for (const name of await photos.listPhotos()) {
    if (!referencedNames.has(name)) await photos.deletePhoto(name);
  }
}
