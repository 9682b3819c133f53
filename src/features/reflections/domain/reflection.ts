import type { LocalDate } from '@/shared/utils/dates';

/** The order is not a ranking. */
export const MOODS = [
  'calm',
  'content',
  'energetic',
  'tired',
  'stressed',
  'low',
  'hungry',
  'unwell',
] as const;
export type Mood = (typeof MOODS)[number];

export const MOOD_LABELS: Record<Mood, string> = {
  calm: 'Calm',
  content: 'Content',
  energetic: 'Energetic',
  tired: 'Tired',
  stressed: 'Stressed',
  low: 'Low',
  hungry: 'Hungry',
  unwell: 'Unwell',
};

/** Limits typing only: merging a backup can join two texts into a longer one. */
export const MAX_REFLECTION_LENGTH = 5000;

export interface Reflection {
  date: LocalDate;
  text: string;
  mood: Mood | null;
}

export function isReflectionEmpty({ text, mood }: Reflection): boolean {
  return text.trim() === '' && mood === null;
}
