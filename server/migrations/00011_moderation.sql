-- +goose Up

-- A hash of body without case, width, whitespace and punctuation; NULL when fewer than 10 characters remain,
-- because short texts repeat by chance. The high cost keeps the planner on the indexes below;
-- PARALLEL UNSAFE keeps that cost from starting workers, which takes longer than the queue query itself.
-- +goose StatementBegin
CREATE FUNCTION get_text_fingerprint(body text) RETURNS uuid
    LANGUAGE plpgsql IMMUTABLE PARALLEL UNSAFE COST 100000
AS $$
DECLARE
    compact text := regexp_replace(lower(normalize(body, NFKC)), '[[:space:][:punct:]。、]', '', 'g');
BEGIN
    RETURN CASE WHEN char_length(compact) >= 10 THEN md5(compact)::uuid END;
END
$$;
-- +goose StatementEnd

CREATE INDEX listings_fingerprint_idx ON listings (get_text_fingerprint(description));
CREATE INDEX products_fingerprint_idx ON products (get_text_fingerprint(description));
CREATE INDEX news_posts_fingerprint_idx ON news_posts (get_text_fingerprint(text));
CREATE INDEX comments_fingerprint_idx ON comments (get_text_fingerprint(text));
CREATE INDEX listings_contact_phone_idx ON listings (contact_phone, owner_id);

-- The queue's counts read only these indexes.
CREATE INDEX listings_queue_count_idx ON listings (owner_id) WHERE status = 'pending' AND taken_down_at IS NULL;
CREATE INDEX products_queue_count_idx ON products (owner_id) WHERE status = 'pending' AND taken_down_at IS NULL;
CREATE INDEX news_posts_queue_count_idx ON news_posts (owner_id) WHERE status = 'pending' AND taken_down_at IS NULL;
CREATE INDEX comments_queue_count_idx ON comments (owner_id) WHERE status = 'pending' AND taken_down_at IS NULL;

CREATE INDEX listings_takedown_idx ON listings (taken_down_at, id) WHERE taken_down_at IS NOT NULL;
CREATE INDEX products_takedown_idx ON products (taken_down_at, id) WHERE taken_down_at IS NOT NULL;
CREATE INDEX news_posts_takedown_idx ON news_posts (taken_down_at, id) WHERE taken_down_at IS NOT NULL;
CREATE INDEX comments_takedown_idx ON comments (taken_down_at, id) WHERE taken_down_at IS NOT NULL;

-- Everything that can be reviewed, reported or taken down, in one shape. content is a model.ContentSnapshot.
-- No branch has a join or a filter, so that the planner merges the tables' own indexes.
CREATE VIEW moderation_targets AS
SELECT 'listing'::text AS target_type, id, owner_id, NULL::uuid AS parent_id, status, content_version,
    submitted_at, published_at, taken_down_at, get_text_fingerprint(description) AS text_fingerprint,
    jsonb_build_object(
        'title', title, 'text', description, 'imageUrls', image_urls, 'category', category,
        'propertyDeal', property_deal, 'priceFen', price_fen, 'priceMaxFen', price_max_fen, 'priceUnit', price_unit,
        'contactPhone', contact_phone, 'areaName', area_name, 'lat', lat, 'lng', lng) AS content
FROM listings
UNION ALL
SELECT 'product', id, owner_id, listing_id, status, content_version,
    submitted_at, published_at, taken_down_at, get_text_fingerprint(description),
    jsonb_build_object(
        'title', name, 'text', description, 'imageUrls', image_urls,
        'priceFen', price_min_fen, 'priceMaxFen', price_max_fen)
FROM products
UNION ALL
SELECT 'news', id, owner_id, NULL, status, content_version,
    submitted_at, published_at, taken_down_at, get_text_fingerprint(text),
    jsonb_build_object('text', text, 'imageUrls', image_urls)
FROM news_posts
UNION ALL
SELECT 'comment', id, owner_id, post_id, status, content_version,
    submitted_at, published_at, taken_down_at, get_text_fingerprint(text),
    jsonb_build_object('text', text, 'imageUrls', ARRAY[]::text[])
FROM comments
UNION ALL
SELECT 'profile', id, owner_id, NULL, status, content_version,
    submitted_at, published_at, NULL, NULL,
    jsonb_build_object('title', nickname, 'imageUrls', array_remove(ARRAY[avatar_url], NULL))
FROM profile_changes
UNION ALL
SELECT 'store', id, owner_id, NULL, 'approved', 0,
    created_at, created_at, taken_down_at, NULL,
    jsonb_build_object(
        'title', name, 'imageUrls', array_remove(ARRAY[image_url], NULL),
        'text', concat_ws(E'\n', hours_text, (
            SELECT string_agg(menu_items.name, '、' ORDER BY menu_items.id) FROM menu_items WHERE store_id = stores.id)),
        'contactPhone', phone, 'areaName', address_text, 'lat', lat, 'lng', lng)
FROM stores
UNION ALL
SELECT 'user', id, id, NULL, 'approved', 0,
    created_at, created_at, NULL, NULL,
    jsonb_build_object('title', nickname, 'imageUrls', array_remove(ARRAY[avatar_url], NULL))
FROM users;

-- The last approved version of each target, which the queue compares an edit with.
CREATE TABLE approved_snapshots (
    target_id uuid PRIMARY KEY,
    owner_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    content   jsonb NOT NULL
);
CREATE INDEX approved_snapshots_owner_idx ON approved_snapshots (owner_id);

CREATE TABLE reports (
    id          uuid PRIMARY KEY,
    reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    target_type text NOT NULL,
    target_id   uuid NOT NULL,
    -- owner_id and snapshot are NULL once the owner's account is purged.
    owner_id    uuid REFERENCES users ON DELETE SET NULL,
    snapshot    jsonb,
    reason      text NOT NULL,
    state       text NOT NULL CHECK (state IN ('open', 'resolved')),
    outcome     text,
    created_at  timestamptz NOT NULL,
    UNIQUE (reporter_id, target_id),
    CHECK ((state = 'open') = (outcome IS NULL))
);
CREATE INDEX reports_open_idx ON reports (target_id, created_at, id) WHERE state = 'open';
CREATE INDEX reports_owner_idx ON reports (owner_id);

CREATE TABLE risk_keywords (
    id                 uuid PRIMARY KEY,
    keyword            text NOT NULL,
    normalized_keyword text NOT NULL UNIQUE
);

CREATE TABLE audit_entries (
    id           uuid PRIMARY KEY,
    moderator_id uuid REFERENCES users ON DELETE SET NULL,
    action       text NOT NULL,
    subject_id   uuid REFERENCES users ON DELETE SET NULL,
    target_type  text,
    target_id    uuid,
    summary      text NOT NULL,
    reason       text,
    created_at   timestamptz NOT NULL
);
CREATE INDEX audit_entries_time_idx ON audit_entries (created_at, id);
CREATE INDEX audit_entries_subject_idx ON audit_entries (subject_id, action);
CREATE INDEX audit_entries_moderator_idx ON audit_entries (moderator_id);

CREATE INDEX users_created_idx ON users (created_at, id);

-- Users with the decisions on their content, as model.ManagedUser reads them.
CREATE VIEW managed_users AS
SELECT id, nickname, avatar_url, phone, roles, suspended_at, deletion_requested_at, created_at, record.*
FROM users, LATERAL (
    SELECT count(*) FILTER (WHERE action = 'approve') AS approved_count,
        count(*) FILTER (WHERE action = 'reject') AS rejected_count,
        count(*) FILTER (WHERE action = 'takeDown') - count(*) FILTER (WHERE action = 'restore') AS takedown_count
    FROM audit_entries WHERE subject_id = users.id
) record;

-- Holds a row from the email about a backlog until that backlog is cleared.
CREATE TABLE backlog_alerts (
    sent_at timestamptz PRIMARY KEY
);

-- +goose Down
DROP VIEW managed_users, moderation_targets;
DROP TABLE backlog_alerts, audit_entries, risk_keywords, reports, approved_snapshots;
DROP INDEX users_created_idx, listings_contact_phone_idx,
    listings_queue_count_idx, products_queue_count_idx, news_posts_queue_count_idx, comments_queue_count_idx,
    listings_takedown_idx, products_takedown_idx, news_posts_takedown_idx, comments_takedown_idx;
DROP FUNCTION get_text_fingerprint CASCADE;
