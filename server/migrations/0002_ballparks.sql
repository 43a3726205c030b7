-- Up Migration

CREATE EXTENSION IF NOT EXISTS unaccent;

CREATE TYPE state_code AS ENUM (
    'AL', 'AK', 'AZ', 'AR', 'CA', 'CO', 'CT', 'DE', 'DC', 'FL', 'GA', 'HI', 'ID', 'IL', 'IN', 'IA', 'KS', 'KY',
    'LA', 'ME', 'MD', 'MA', 'MI', 'MN', 'MS', 'MO', 'MT', 'NE', 'NV', 'NH', 'NJ', 'NM', 'NY', 'NC', 'ND', 'OH',
    'OK', 'OR', 'PA', 'RI', 'SC', 'SD', 'TN', 'TX', 'UT', 'VT', 'VA', 'WA', 'WV', 'WI', 'WY'
);

-- The function bodies below are SQL-standard, so their names are bound now and a restore does not depend on search_path.

-- Lower-case words without accents, apostrophes or punctuation. Stored text and queries both go through it.
CREATE FUNCTION split_search_words(source text) RETURNS tsvector LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN to_tsvector('simple', regexp_replace(translate(unaccent('unaccent', source), '''`', ''), '[[:punct:]]', ' ', 'g'));

-- The name that the importer gives to a field that has none of its own.
CREATE FUNCTION is_generated_name(name text) RETURNS boolean LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN name = 'Baseball field' OR name LIKE 'Baseball field in %' OR name LIKE 'Baseball field near %';

-- Weight A marks the words of a real name. The state code stays upper case, so that no typed prefix matches it.
CREATE FUNCTION build_search_vector(name text, other_text text, state state_code) RETURNS tsvector
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN setweight(split_search_words(name), CASE WHEN is_generated_name(name) THEN 'D' ELSE 'A' END::"char")
    || split_search_words(other_text)
    || (state::text || ':1')::tsvector;

-- Mercator preserves local shape, so planar nearest-neighbor order equals the order on the ground.
CREATE FUNCTION project_position(lat double precision, lng double precision) RETURNS point LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN point(radians(lng), asinh(tan(radians(lat))));

CREATE TABLE ballparks (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Null for a field that a user added.
    source_id text UNIQUE,
    name text NOT NULL CHECK (name <> ''),
    -- The name of the starter ballpark that this row replaced. Search matches it too.
    alternate_name text NOT NULL DEFAULT '',
    city text NOT NULL,
    state state_code NOT NULL,
    lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    -- Set while a field that a user added is private; cleared when a home run there is approved, and set again
    -- when its last home run is purged.
    owner_account_id uuid REFERENCES accounts ON DELETE CASCADE,
    idempotency_key text,
    search_vector tsvector NOT NULL GENERATED ALWAYS AS (build_search_vector(name, alternate_name || ' ' || city, state)) STORED
);
CREATE UNIQUE INDEX ballparks_owner_index ON ballparks (owner_account_id, idempotency_key) WHERE owner_account_id IS NOT NULL;
-- Every search would scan a pending list, and the table is rarely written.
CREATE INDEX ballparks_search_index ON ballparks USING gin (search_vector) WITH (fastupdate = off);
CREATE INDEX ballparks_position_index ON ballparks USING gist (project_position(lat, lng));

-- The vocabulary of public ballparks. Search reads it to correct typos and to find the rarest word of a query.
-- `ballpark_count` is an estimate: it only selects a query plan.
CREATE TABLE ballpark_words (
    word text COLLATE "C" PRIMARY KEY,
    ballpark_count integer NOT NULL
);

CREATE FUNCTION record_ballpark_words() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO ballpark_words (word, ballpark_count)
    SELECT lexeme, count(*) FROM new_rows, unnest(tsvector_to_array(search_vector)) AS lexeme
    WHERE owner_account_id IS NULL AND (TG_OP = 'INSERT' OR NOT EXISTS (SELECT FROM ballpark_words WHERE word = lexeme))
    GROUP BY lexeme
    -- A fixed lock order keeps concurrent writers from deadlocking.
    ORDER BY lexeme
    ON CONFLICT (word) DO UPDATE SET ballpark_count = ballpark_words.ballpark_count + excluded.ballpark_count;
    RETURN NULL;
END
$$;
CREATE TRIGGER ballparks_insert_trigger AFTER INSERT ON ballparks
    REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION record_ballpark_words();
CREATE TRIGGER ballparks_update_trigger AFTER UPDATE ON ballparks
    REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION record_ballpark_words();

-- The name of a field that a user added can hold a family's name, so its words do not outlive it.
CREATE FUNCTION delete_unused_ballpark_words() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM ballpark_words
    WHERE word = ANY (tsvector_to_array(OLD.search_vector))
        AND NOT EXISTS (SELECT FROM ballparks WHERE search_vector @@ quote_literal(word)::tsquery);
    RETURN NULL;
END
$$;

CREATE TRIGGER ballparks_delete_trigger AFTER DELETE ON ballparks
    FOR EACH ROW EXECUTE FUNCTION delete_unused_ballpark_words();
