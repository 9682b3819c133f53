import { eq } from 'drizzle-orm';

import type { Database } from '@/shared/database/journalDatabase';
import { userProducts } from '@/shared/database/schema';
import { getTimestamp } from '@/shared/utils/dates';

import { foodItemSchema, type FoodItem } from '../domain/foodItem';

export async function readUserProduct(
  database: Database,
  barcode: string,
): Promise<FoodItem | null> {
  const [row] = await database.select().from(userProducts).where(eq(userProducts.barcode, barcode));
  return row ? foodItemSchema.parse(row.item) : null;
}

/** Stores each item that has a barcode as the user's version of that product. */
export async function saveUserProducts(database: Database, items: FoodItem[]): Promise<void> {
  for (const item of items) {
    if (item.barcode === null) continue;
    const values = { item, updatedAt: getTimestamp() };
    await database
      .insert(userProducts)
      .values({ ...values, barcode: item.barcode })
      .onConflictDoUpdate({ target: userProducts.barcode, set: values });
  }
}
