import type { Accent } from '@/shared/styles/colors';
import type { IconName } from '@/shared/ui/Icon';

import type { MealSlot } from '../domain/meal';

export const SLOT_ICONS: Record<MealSlot, { name: IconName; accent: Accent }> = {
  breakfast: { name: 'coffee-outline', accent: 'orange' },
  lunch: { name: 'white-balance-sunny', accent: 'yellow' },
  dinner: { name: 'weather-night', accent: 'violet' },
  snack: { name: 'cookie-outline', accent: 'pink' },
};

export const MACROS = [
  { key: 'proteinG', label: 'Protein', accent: 'blue' },
  { key: 'carbsG', label: 'Carbs', accent: 'orange' },
  { key: 'fatG', label: 'Fat', accent: 'yellow' },
] as const;
