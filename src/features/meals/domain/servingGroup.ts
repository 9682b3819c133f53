import { formatInputNumber } from '@/shared/utils/formatNumber';
import { getRangeError, parseNumberField, type NumberRule } from '@/shared/utils/numberField';

import { scaleQuantity, type DraftItem } from './draftItem';
import { getNextMultiple } from './units';

export const SERVINGS_RULE: NumberRule = {
  label: 'Servings',
  min: 0,
  max: 100,
  isMinExclusive: true,
};

/** The items of a draft that came from one saved meal, and scale together. */
export interface ServingGroup {
  key: string;
  name: string;
  itemKeys: string[];
  /** The last valid value of `servingsText`. */
  servingCount: number;
  servingsText: string;
}

interface GroupedItems {
  items: DraftItem[];
  servingGroups: ServingGroup[];
}

export function getServingsError(servingsText: string): string | undefined {
  return parseNumberField(servingsText, SERVINGS_RULE).error;
}

/** Omits the groups whose items have all been removed. */
export function getActiveServingGroups({ items, servingGroups }: GroupedItems): ServingGroup[] {
  return servingGroups.filter(({ itemKeys }) => items.some(({ key }) => itemKeys.includes(key)));
}

/** Sets a group's servings and rescales its items. Invalid text leaves the items unchanged. */
export function setServingsText(
  draft: GroupedItems,
  groupKey: string,
  servingsText: string,
): GroupedItems {
  const group = draft.servingGroups.find(({ key }) => key === groupKey);
  if (!group) throw new Error(`draft has no serving group with key ${groupKey}`);
  const servingCount = parseNumberField(servingsText, SERVINGS_RULE).value ?? group.servingCount;
  const factor = servingCount / group.servingCount;
  return {
    items: draft.items.map((item) =>
      factor !== 1 && group.itemKeys.includes(item.key) ? scaleQuantity(item, factor) : item,
    ),
    servingGroups: draft.servingGroups.map((other) =>
      other === group ? { ...group, servingCount, servingsText } : other,
    ),
  };
}

/** Steps by whole servings, and by a half below one. A step out of range changes nothing. */
export function stepServingsText(servingsText: string, direction: 1 | -1): string {
  const servingCount = parseNumberField(servingsText, SERVINGS_RULE).value;
  if (servingCount === undefined) return '1';
  const isBelowOne = direction > 0 ? servingCount < 1 : servingCount <= 1;
  const nextCount = getNextMultiple(servingCount, isBelowOne ? 0.5 : 1, direction);
  return getRangeError(nextCount, SERVINGS_RULE) ? servingsText : formatInputNumber(nextCount, 2);
}
