-- +goose Up
CREATE TABLE listings (
    id              uuid PRIMARY KEY,
    owner_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    status          text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected', 'closed')),
    content_version integer NOT NULL,
    reject_reason   text,
    submitted_at    timestamptz NOT NULL,
    -- The sort key of public lists: the first approval, or the last renewal that moved the listing up.
    published_at    timestamptz,
    expires_at      timestamptz,
    taken_down_at   timestamptz,
    created_at      timestamptz NOT NULL,
    updated_at      timestamptz NOT NULL,
    category        text NOT NULL,
    title           text NOT NULL,
    contact_phone   text NOT NULL,
    price_fen       bigint CHECK (price_fen >= 0),
    price_max_fen   bigint CHECK (price_max_fen > price_fen),
    price_unit      text,
    property_deal   text,
    area_name       text,
    lat             double precision,
    lng             double precision,
    image_urls      text[] NOT NULL,
    description     text NOT NULL,
    -- The normalized title, description and approved product names, joined by spaces.
    search_text     text COLLATE "C" NOT NULL,
    CHECK ((lat IS NULL) = (lng IS NULL)),
    CHECK ((price_fen IS NULL) = (price_unit IS NULL))
);

-- The trailing columns let a selective filter skip entries without reading the table.
CREATE INDEX listings_feed_idx
    ON listings (published_at, id, area_name, property_deal, price_unit, price_fen, coalesce(price_max_fen, price_fen))
    WHERE status = 'approved';
CREATE INDEX listings_category_feed_idx
    ON listings (category, published_at, id, area_name, property_deal, price_unit, price_fen, coalesce(price_max_fen, price_fen))
    WHERE status = 'approved';
CREATE INDEX listings_owner_idx ON listings (owner_id, submitted_at, id);
CREATE INDEX listings_pending_idx ON listings (submitted_at, id) WHERE status = 'pending';
CREATE INDEX listings_expiry_idx ON listings (expires_at) WHERE status = 'approved';

-- The number of whole weeks between the Unix epoch and instant.
CREATE FUNCTION get_week_number(instant timestamptz) RETURNS integer
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN floor(date_part('epoch', instant AT TIME ZONE 'UTC') / 604800)::integer;

-- The prefix gives each week its own short posting lists, so that a search reads only the weeks that it needs.
-- +goose StatementBegin
CREATE FUNCTION prefix_with_week(tokens text[], week_number integer) RETURNS text[]
    LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE
AS $$
DECLARE
    prefix text := week_number || ':';
BEGIN
    RETURN ARRAY(SELECT prefix || unnest(tokens));
END
$$;
-- +goose StatementEnd

-- The unigrams and bigrams of search_text, and a category token that is too long to collide with them.
-- The high cost keeps the planner from evaluating the function per row. The fixed search_path lets it find
-- prefix_with_week during pg_restore and autovacuum, which clear the path.
-- +goose StatementBegin
CREATE FUNCTION get_search_tokens(search_text text, category text, week_number integer) RETURNS text[]
    LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE COST 100000 SET search_path FROM CURRENT
AS $$
DECLARE
    unigrams text[] := string_to_array(search_text, NULL);
    bigrams  text[] := ARRAY(SELECT unnest(unigrams[:cardinality(unigrams) - 1]) || unnest(unigrams[2:]));
BEGIN
    RETURN prefix_with_week(unigrams || bigrams || ('category:' || category), week_number);
END
$$;
-- +goose StatementEnd

CREATE INDEX listings_search_idx
    ON listings USING gin (get_search_tokens(search_text, category, get_week_number(published_at)))
    WITH (fastupdate = off)
    WHERE status = 'approved';

-- listing_id has no foreign key: a favorite outlives its listing, so that the user sees that it is gone.
CREATE TABLE favorites (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    listing_id uuid NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, listing_id)
);

CREATE INDEX favorites_user_idx ON favorites (user_id, created_at, listing_id);

-- +goose Down
DROP TABLE favorites;
DROP TABLE listings;
DROP FUNCTION get_search_tokens;
DROP FUNCTION prefix_with_week;
DROP FUNCTION get_week_number;
