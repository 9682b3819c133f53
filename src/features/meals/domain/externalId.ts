import type { ApiSchemas } from '@/shared/api/apiClient';

import type { FoodItem } from './foodItem';

/** `source:id`, so that a logged copy of a catalog food still identifies its source. */
export function createExternalId({
  source,
  id,
}: Pick<ApiSchemas['Food'], 'source' | 'id'>): string {
  return `${source}:${id}`;
}

export function isFromOpenFoodFacts({ externalId }: Pick<FoodItem, 'externalId'>): boolean {
  return externalId?.startsWith('open_food_facts:') ?? false;
}
