import type { MealSlot } from '@/features/meals/domain/meal';
import type { Reflection } from '@/features/reflections/domain/reflection';
import type { LocalDate } from '@/shared/utils/dates';

export const SEARCH_PAGE_SIZE = 50;

export type SearchScope = 'all' | 'meals' | 'reflections';

export interface MealResult {
  kind: 'meal';
  id: string;
  date: LocalDate;
  slot: MealSlot;
  items: { name: string; brand: string | null; kcal: number }[];
}

export interface ReflectionResult extends Reflection {
  kind: 'reflection';
  id: string;
}

export type SearchResult = MealResult | ReflectionResult;
