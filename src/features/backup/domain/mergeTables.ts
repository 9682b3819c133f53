import { getPrimaryKey, type JournalTables, type RecordTableName, type Row } from './journalTables';

type VersionedTableName = Exclude<RecordTableName, 'foodItems'>;
type Reflection = Row<'reflections'>;

/** On equal times the phone's record stays. */
function selectNewer<Versioned extends { updatedAt: string }>(
  phoneRow: Versioned,
  backupRow: Versioned,
): Versioned {
  return backupRow.updatedAt > phoneRow.updatedAt ? backupRow : phoneRow;
}

function mergeRows<MergedRow>(
  phoneRows: MergedRow[],
  backupRows: MergedRow[],
  getKey: (row: MergedRow) => string,
  resolveConflict: (phoneRow: MergedRow, backupRow: MergedRow) => MergedRow,
): MergedRow[] {
  const rowsByKey = new Map(phoneRows.map((row) => [getKey(row), row]));
  for (const backupRow of backupRows) {
    const phoneRow = rowsByKey.get(getKey(backupRow));
    rowsByKey.set(getKey(backupRow), phoneRow ? resolveConflict(phoneRow, backupRow) : backupRow);
  }
  return [...rowsByKey.values()];
}

function joinTexts(olderText: string, newerText: string): string {
  if (newerText.includes(olderText)) return newerText;
  return olderText.includes(newerText) ? olderText : `${olderText}\n\n${newerText}`;
}

/** Different ids mean that the two were written independently, so neither text is dropped. */
function resolveReflections(phoneRow: Reflection, backupRow: Reflection): Reflection {
  const newer = selectNewer(phoneRow, backupRow);
  if (phoneRow.id === backupRow.id) return newer;
  const older = newer === phoneRow ? backupRow : phoneRow;
  const text = joinTexts(older.text, newer.text);
  const mood = newer.mood ?? older.mood;
  const isUnchanged = newer === phoneRow && text === phoneRow.text && mood === phoneRow.mood;
  return isUnchanged ? phoneRow : { ...newer, id: phoneRow.id, text, mood };
}

/** Leaves `updatedAt` unchanged, so the result does not depend on either phone's clock. */
function cancelEarlierActiveFast(fasts: Row<'fasts'>[]): Row<'fasts'>[] {
  const [first, second] = fasts.filter((fast) => fast.state === 'active');
  if (!first || !second) return fasts;
  const earlierFast = second.startAt > first.startAt ? first : second;
  return fasts.map((fast) => (fast === earlierFast ? { ...fast, state: 'cancelled' } : fast));
}

/** An unchanged row of `phone` is the same object in the result, which lets a caller skip it. */
export function mergeTables(phone: JournalTables, backup: JournalTables): JournalTables {
  const mergeByPrimaryKey = <Name extends VersionedTableName>(name: Name) =>
    mergeRows<JournalTables[Name][number]>(
      phone[name],
      backup[name],
      (row) => getPrimaryKey(name, row),
      selectNewer,
    );

  const mealEntries = mergeByPrimaryKey('mealEntries');
  const mergedMeals = new Set(mealEntries);
  const selectItemsOfMergedMeals = (source: JournalTables) => {
    const meals = source.mealEntries.filter((meal) => mergedMeals.has(meal));
    const mealIds = new Set(meals.map((meal) => meal.id));
    return source.foodItems.filter((item) => mealIds.has(item.mealEntryId));
  };

  return {
    settings: phone.settings,
    targetVersions: mergeByPrimaryKey('targetVersions'),
    mealEntries,
    foodItems: [phone, backup].flatMap(selectItemsOfMergedMeals),
    savedMeals: mergeByPrimaryKey('savedMeals'),
    loggedFoods: mergeByPrimaryKey('loggedFoods'),
    userProducts: mergeByPrimaryKey('userProducts'),
    waterLogs: mergeByPrimaryKey('waterLogs'),
    fasts: cancelEarlierActiveFast(mergeByPrimaryKey('fasts')),
    weightEntries: mergeByPrimaryKey('weightEntries'),
    reflections: mergeRows(
      phone.reflections,
      backup.reflections,
      (reflection) => reflection.date,
      resolveReflections,
    ),
    askMessages: mergeByPrimaryKey('askMessages'),
  };
}
