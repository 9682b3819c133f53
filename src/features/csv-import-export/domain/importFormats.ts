export type CsvField =
  | 'id'
  | 'date'
  | 'time'
  | 'meal'
  | 'name'
  | 'brand'
  | 'quantity'
  | 'unit'
  /** Quantity and unit in one cell, such as `150.00 g`. */
  | 'amount'
  | 'kcal'
  | 'proteinG'
  | 'carbsG'
  | 'fatG'
  | 'fiberG'
  | 'sugarG'
  | 'estimate'
  | 'deleted'
  | 'metric'
  | 'weight';

export interface ImportFormat {
  source: 'Platenote' | 'Cronometer' | 'Lose It' | 'MyFitnessPal';
  kind: 'meals' | 'weights';
  columns: Partial<Record<CsvField, string>>;
  /** The fields whose columns identify the format. */
  requiredFields: CsvField[];
}

export const PLATENOTE_MEAL_COLUMNS = {
  date: 'Date',
  time: 'Time',
  meal: 'Meal',
  name: 'Food',
  brand: 'Brand',
  quantity: 'Quantity',
  unit: 'Unit',
  kcal: 'Calories',
  proteinG: 'Protein (g)',
  carbsG: 'Carbs (g)',
  fatG: 'Fat (g)',
  fiberG: 'Fibre (g)',
  sugarG: 'Sugar (g)',
  estimate: 'Estimate',
  id: 'Meal ID',
};

export const PLATENOTE_WEIGHT_COLUMNS = {
  date: 'Date',
  weight: 'Weight',
  unit: 'Unit',
  id: 'Entry ID',
};

const LOSE_IT_MEAL_COLUMNS = {
  date: 'Date',
  name: 'Name',
  meal: 'Meal',
  quantity: 'Quantity',
  unit: 'Units',
  kcal: 'Calories',
  deleted: 'Deleted',
  fatG: 'Fat (g)',
  proteinG: 'Protein (g)',
  carbsG: 'Carbohydrates (g)',
  sugarG: 'Sugars (g)',
  fiberG: 'Fiber (g)',
};

/** The first match wins, so a format precedes those whose required columns are a subset of its own. */
export const IMPORT_FORMATS: ImportFormat[] = [
  {
    source: 'Platenote',
    kind: 'meals',
    columns: PLATENOTE_MEAL_COLUMNS,
    requiredFields: ['date', 'name', 'kcal'],
  },
  {
    source: 'Cronometer',
    kind: 'meals',
    columns: {
      date: 'Day',
      time: 'Time',
      meal: 'Group',
      name: 'Food Name',
      amount: 'Amount',
      kcal: 'Energy (kcal)',
      proteinG: 'Protein (g)',
      carbsG: 'Carbs (g)',
      fatG: 'Fat (g)',
      fiberG: 'Fiber (g)',
      sugarG: 'Sugars (g)',
    },
    requiredFields: ['date', 'name', 'kcal'],
  },
  {
    source: 'Lose It',
    kind: 'meals',
    columns: LOSE_IT_MEAL_COLUMNS,
    requiredFields: ['date', 'name', 'meal', 'kcal'],
  },
  {
    source: 'Lose It',
    kind: 'meals',
    columns: { ...LOSE_IT_MEAL_COLUMNS, meal: 'Type' },
    requiredFields: ['date', 'name', 'meal', 'kcal'],
  },
  {
    source: 'MyFitnessPal',
    kind: 'meals',
    columns: {
      date: 'Date',
      time: 'Time',
      meal: 'Meal',
      kcal: 'Calories',
      proteinG: 'Protein (g)',
      carbsG: 'Carbohydrates (g)',
      fatG: 'Fat (g)',
      fiberG: 'Fiber',
      sugarG: 'Sugar',
    },
    requiredFields: ['date', 'meal', 'kcal'],
  },
  {
    source: 'Platenote',
    kind: 'weights',
    columns: PLATENOTE_WEIGHT_COLUMNS,
    requiredFields: ['date', 'weight', 'unit'],
  },
  {
    source: 'Cronometer',
    kind: 'weights',
    columns: { date: 'Day', metric: 'Metric', unit: 'Unit', weight: 'Amount' },
    requiredFields: ['date', 'metric', 'unit', 'weight'],
  },
  {
    source: 'Lose It',
    kind: 'weights',
    columns: { date: 'Date', weight: 'Weight', deleted: 'Deleted' },
    requiredFields: ['date', 'weight', 'deleted'],
  },
  {
    source: 'MyFitnessPal',
    kind: 'weights',
    columns: { date: 'Date', weight: 'Weight' },
    requiredFields: ['date', 'weight'],
  },
];
