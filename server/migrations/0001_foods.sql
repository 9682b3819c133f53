CREATE TABLE foods (
    id text PRIMARY KEY,
    source text NOT NULL,
    name text NOT NULL,
    brand text,
    barcode text UNIQUE,
    unit text NOT NULL CHECK (unit IN ('g', 'ml')),
    grams_per_unit double precision,
    kcal double precision NOT NULL,
    protein_g double precision NOT NULL,
    carbs_g double precision NOT NULL,
    fat_g double precision NOT NULL,
    fiber_g double precision,
    sugar_g double precision,
    -- The first element is the default serving.
    portions jsonb NOT NULL,
    search_vector tsvector NOT NULL
        GENERATED ALWAYS AS (to_tsvector('simple', name || ' ' || coalesce(brand, ''))) STORED
);

CREATE INDEX foods_search_vector_index ON foods USING gin (search_vector);
