export const initialMigration = `
CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  age_confirmed INTEGER NOT NULL,
  disclaimer_accepted_at TEXT,
  glass_ml INTEGER NOT NULL,
  weight_unit TEXT NOT NULL,
  theme TEXT NOT NULL,
  ai_enabled INTEGER NOT NULL,
  reminders TEXT NOT NULL,
  fasting_note_accepted_at TEXT,
  last_backup_at TEXT,
  updated_at TEXT NOT NULL
) STRICT;

CREATE TABLE target_versions (
  effective_date TEXT PRIMARY KEY,
  kcal_target INTEGER,
  protein_g INTEGER,
  carbs_g INTEGER,
  fat_g INTEGER,
  water_target_ml INTEGER,
  updated_at TEXT NOT NULL
) STRICT;

CREATE TABLE meal_entries (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL,
  time TEXT NOT NULL,
  slot TEXT NOT NULL,
  source TEXT NOT NULL,
  photo_uri TEXT,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;
CREATE INDEX meal_entries_date ON meal_entries (date, time);
CREATE INDEX meal_entries_photo_uri ON meal_entries (photo_uri) WHERE photo_uri IS NOT NULL;

CREATE TABLE food_items (
  id TEXT PRIMARY KEY,
  meal_entry_id TEXT NOT NULL REFERENCES meal_entries (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  name TEXT NOT NULL,
  brand TEXT,
  qty REAL NOT NULL,
  unit TEXT NOT NULL,
  grams_per_unit REAL,
  unit_options TEXT NOT NULL,
  kcal REAL NOT NULL,
  protein_g REAL,
  carbs_g REAL,
  fat_g REAL,
  fiber_g REAL,
  sugar_g REAL,
  barcode TEXT,
  external_id TEXT,
  is_estimate INTEGER NOT NULL
) STRICT;
CREATE INDEX food_items_meal_entry_id ON food_items (meal_entry_id, position);
CREATE INDEX food_items_name ON food_items (name, brand);

CREATE TABLE saved_meals (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  photo_uri TEXT,
  serving_count REAL NOT NULL,
  items TEXT NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;

CREATE TABLE logged_foods (
  key TEXT PRIMARY KEY,
  item TEXT NOT NULL,
  last_logged_at TEXT NOT NULL,
  is_hidden INTEGER NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;
CREATE INDEX logged_foods_last_logged_at ON logged_foods (last_logged_at);

CREATE TABLE user_products (
  barcode TEXT PRIMARY KEY,
  item TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;

CREATE TABLE water_logs (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL,
  ml INTEGER NOT NULL,
  at TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;
CREATE INDEX water_logs_date ON water_logs (date, at);

CREATE TABLE fasts (
  id TEXT PRIMARY KEY,
  start_at TEXT NOT NULL,
  end_at TEXT CHECK (end_at > start_at OR state = 'cancelled'),
  target_hours REAL,
  state TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;
CREATE UNIQUE INDEX fasts_one_active ON fasts (state) WHERE state = 'active';
CREATE INDEX fasts_start_at ON fasts (start_at);
CREATE INDEX fasts_end_at ON fasts (end_at);

CREATE TABLE weight_entries (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL,
  kg REAL NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;
CREATE INDEX weight_entries_date ON weight_entries (date, created_at);

CREATE TABLE reflections (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL UNIQUE,
  text TEXT NOT NULL,
  mood TEXT,
  updated_at TEXT NOT NULL
) STRICT;

CREATE TABLE ask_messages (
  id TEXT PRIMARY KEY,
  role TEXT NOT NULL,
  text TEXT NOT NULL,
  at TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;
CREATE INDEX ask_messages_at ON ask_messages (at);
`;
