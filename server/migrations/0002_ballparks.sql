-- Up Migration

CREATE TYPE state_code AS ENUM (
    'AL', 'AK', 'AZ', 'AR', 'CA', 'CO', 'CT', 'DE', 'DC', 'FL', 'GA', 'HI', 'ID', 'IL', 'IN', 'IA', 'KS', 'KY',
    'LA', 'ME', 'MD', 'MA', 'MI', 'MN', 'MS', 'MO', 'MT', 'NE', 'NV', 'NH', 'NJ', 'NM', 'NY', 'NC', 'ND', 'OH',
    'OK', 'OR', 'PA', 'RI', 'SC', 'SD', 'TN', 'TX', 'UT', 'VT', 'VA', 'WA', 'WV', 'WI', 'WY'
);

CREATE TABLE ballparks (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Null for a field that a user added.
    source_id text UNIQUE,
    name text NOT NULL CHECK (name <> ''),
    city text NOT NULL,
    state state_code NOT NULL,
    lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    -- Set while a field that a user added is private; cleared when a home run there is approved.
    owner_account_id uuid REFERENCES accounts ON DELETE CASCADE,
    idempotency_key text
);
CREATE UNIQUE INDEX ballparks_owner_index ON ballparks (owner_account_id, idempotency_key) WHERE owner_account_id IS NOT NULL;
