-- Provides levenshtein_less_equal. It is a trusted extension, so the database owner can create it.
CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;

-- In ascending priority: of two foods with one barcode, the greater source is kept.
CREATE TYPE food_source AS ENUM (
    'open_food_facts', 'usda_branded', 'usda_sr_legacy', 'usda_foundation', 'usda_survey', 'operator'
);

CREATE TABLE foods (
    id text COLLATE "C" PRIMARY KEY,
    source food_source NOT NULL,
    name text NOT NULL,
    brand text,
    barcode text COLLATE "C" UNIQUE,
    unit text NOT NULL CHECK (unit IN ('g', 'ml')),
    kcal double precision NOT NULL,
    protein_g double precision NOT NULL,
    carbs_g double precision NOT NULL,
    fat_g double precision NOT NULL,
    fiber_g double precision,
    sugar_g double precision,
    -- The first element is the default serving.
    portions jsonb NOT NULL,
    -- Other names that find the food, separated by semicolons.
    aliases text,
    -- The terms of name, brand and aliases, normalized by the server and not by PostgreSQL.
    search_terms tsvector NOT NULL,
    -- 0 for a generic food; 1, 2 or 3 for a product with a short, medium or long name.
    search_tier smallint NOT NULL,
    -- How often survey participants reported the food.
    report_count integer NOT NULL DEFAULT 0
);

-- One index a tier lets a search stop reading tiers once it has enough candidates.
CREATE INDEX foods_search_tier_0_index ON foods USING gin (search_terms) WHERE search_tier = 0;
CREATE INDEX foods_search_tier_1_index ON foods USING gin (search_terms) WHERE search_tier = 1;
CREATE INDEX foods_search_tier_2_index ON foods USING gin (search_terms) WHERE search_tier = 2;
CREATE INDEX foods_search_tier_3_index ON foods USING gin (search_terms) WHERE search_tier = 3;

-- Every search term of the catalog, for prefix completion and typo correction.
CREATE TABLE food_terms (
    term text COLLATE "C" NOT NULL,
    -- The number of foods with the term, weighted towards generic and often reported ones.
    weight integer NOT NULL,
    is_generic boolean NOT NULL,
    PRIMARY KEY (term) INCLUDE (weight, is_generic)
);

-- Finds the terms that differ from a typed word in the first letter only.
CREATE INDEX food_terms_suffix_index ON food_terms (substr(term, 2));

-- The COPY target of a running import; empty otherwise.
CREATE UNLOGGED TABLE staged_foods (LIKE foods INCLUDING DEFAULTS, row_index integer NOT NULL);
