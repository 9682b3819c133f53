import type { FoodItem } from '@/features/meals/domain/foodItem';
import type { MealSlot } from '@/features/meals/domain/meal';

/** A usual portion, then kcal, protein, carbs and fat per 100 of its unit. */
type FoodValues = [qty: number, unit: 'g' | 'ml', number, number, number, number];

const FOODS = {
  Oatmeal: [250, 'g', 71, 2.5, 12, 1.5],
  Banana: [118, 'g', 89, 1.1, 22.8, 0.3],
  Latte: [240, 'ml', 54, 3, 4.6, 2.7],
  'Greek yogurt': [170, 'g', 97, 9, 4, 5],
  Granola: [45, 'g', 471, 10, 64, 20],
  Blueberries: [80, 'g', 57, 0.7, 14.5, 0.3],
  'Scrambled eggs': [120, 'g', 149, 10, 1.6, 11],
  'Wholemeal toast': [70, 'g', 252, 12.4, 43, 3.5],
  'Orange juice': [200, 'ml', 45, 0.7, 10.4, 0.2],
  'Chicken breast': [140, 'g', 165, 31, 0, 3.6],
  'Rice, white, cooked': [180, 'g', 130, 2.7, 28, 0.3],
  Broccoli: [120, 'g', 35, 2.4, 7.2, 0.4],
  'Olive oil': [8, 'g', 884, 0, 0, 100],
  'Lentil soup': [380, 'g', 68, 4.2, 10, 1.2],
  'Sourdough bread': [70, 'g', 272, 10.8, 52, 2.4],
  Cheddar: [25, 'g', 403, 23, 3.4, 33],
  'Tuna salad': [170, 'g', 140, 16, 3, 7],
  'Baked potato': [230, 'g', 93, 2.5, 21, 0.1],
  'Side salad': [110, 'g', 45, 1.2, 4, 2.8],
  Salmon: [140, 'g', 206, 22, 0, 12.4],
  'Green beans': [120, 'g', 35, 1.9, 7.9, 0.3],
  Spaghetti: [200, 'g', 158, 5.8, 31, 0.9],
  'Bolognese sauce': [190, 'g', 110, 8, 5.5, 6.2],
  Parmesan: [10, 'g', 420, 29, 13, 28],
  'Chickpea curry': [280, 'g', 115, 5, 14, 4.4],
  'Tofu stir-fry': [320, 'g', 95, 7, 6, 5],
  'Egg noodles': [170, 'g', 138, 4.5, 25, 2.1],
  Edamame: [60, 'g', 121, 12, 9, 5],
  Apple: [182, 'g', 52, 0.3, 13.8, 0.2],
  Almonds: [20, 'g', 579, 21, 22, 50],
  Hummus: [50, 'g', 237, 7.8, 15, 17.8],
  Carrots: [100, 'g', 41, 0.9, 9.6, 0.2],
  'Dark chocolate': [20, 'g', 598, 7.8, 46, 43],
  'Tea with milk': [250, 'ml', 8, 0.5, 0.7, 0.3],
  'Crème brûlée': [80, 'g', 275, 4, 18, 21],
} satisfies Record<string, FoodValues>;

export type FoodName = keyof typeof FOODS;

export const MENUS: Record<MealSlot, FoodName[][]> = {
  breakfast: [
    ['Oatmeal', 'Banana', 'Latte'],
    ['Greek yogurt', 'Granola', 'Blueberries'],
    ['Scrambled eggs', 'Wholemeal toast', 'Orange juice'],
  ],
  lunch: [
    ['Chicken breast', 'Rice, white, cooked', 'Broccoli', 'Olive oil'],
    ['Lentil soup', 'Sourdough bread', 'Cheddar'],
    ['Tuna salad', 'Baked potato', 'Side salad'],
  ],
  dinner: [
    ['Salmon', 'Baked potato', 'Green beans', 'Olive oil'],
    ['Spaghetti', 'Bolognese sauce', 'Parmesan', 'Side salad'],
    ['Chickpea curry', 'Rice, white, cooked', 'Green beans', 'Side salad'],
    ['Tofu stir-fry', 'Egg noodles', 'Edamame', 'Broccoli'],
  ],
  snack: [
    ['Apple', 'Almonds'],
    ['Hummus', 'Carrots'],
    ['Dark chocolate', 'Tea with milk'],
    ['Crème brûlée', 'Blueberries'],
  ],
};

export const SAVED_MENUS: Record<string, FoodName[]> = {
  'Weekday breakfast': ['Oatmeal', 'Banana', 'Latte'],
  'Soup and bread': ['Lentil soup', 'Sourdough bread', 'Cheddar'],
  'Spaghetti night': ['Spaghetti', 'Bolognese sauce', 'Parmesan', 'Side salad'],
};

export const REFLECTIONS = [
  { mood: 'content', text: 'Cooked a big pot of soup. Enough left for two more dinners.' },
  { mood: 'calm', text: 'Took a proper break for lunch and had far more energy all afternoon.' },
  { mood: 'energetic', text: 'Long walk by the river before breakfast. Want to do that again.' },
  { mood: 'tired', text: 'Slept badly, so dinner was whatever was quickest.' },
  { mood: 'stressed', text: 'Meetings all day and I ate at my desk. Tomorrow I will go outside.' },
  { mood: 'hungry', text: 'Breakfast was too small for a swimming day.' },
  { mood: null, text: 'Dinner with friends at the café on the corner. The salmon was lovely.' },
] as const;

/** `portionFactor` scales the usual portion, which is then rounded to a whole unit. */
export function createSampleItem(
  name: FoodName,
  portionFactor = 1,
  brand: string | null = null,
): FoodItem {
  const [usualQty, unit, kcal, proteinG, carbsG, fatG] = FOODS[name];
  const qty = Math.round(usualQty * portionFactor);
  return {
    name,
    brand,
    qty,
    unit,
    gramsPerUnit: unit === 'g' ? 1 : null,
    unitOptions: [{ unit, baseAmount: 1 }],
    kcal: (kcal * qty) / 100,
    proteinG: (proteinG * qty) / 100,
    carbsG: (carbsG * qty) / 100,
    fatG: (fatG * qty) / 100,
    fiberG: null,
    sugarG: null,
    barcode: null,
    externalId: null,
    isEstimate: false,
  };
}
