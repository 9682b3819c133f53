import type { FoodItem } from './foodItem';

const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'’]/g;
const SPACES_AND_PUNCTUATION = /[\s!-/:-@[-`{-~]+/;

/** Splits `text` into lowercase words without accents or ASCII punctuation. */
export function getSearchWords(text: string): string[] {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .split(SPACES_AND_PUNCTUATION)
    .filter(Boolean);
}

/** Identifies a food by name and brand. Words are separated by one space, for prefix matching. */
export function getFoodKey({ name, brand }: Pick<FoodItem, 'name' | 'brand'>): string {
  return [...getSearchWords(name), '|', ...getSearchWords(brand ?? '')].join(' ');
}

type FoodIdentity = Pick<FoodItem, 'name' | 'brand' | 'externalId'>;

export function isSameFood(first: FoodIdentity, second: FoodIdentity): boolean {
  return first.externalId !== null && second.externalId !== null
    ? first.externalId === second.externalId
    : getFoodKey(first) === getFoodKey(second);
}
