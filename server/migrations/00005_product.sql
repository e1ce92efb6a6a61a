-- +goose Up
CREATE TABLE products (
    id              uuid PRIMARY KEY,
    owner_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    listing_id      uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
    status          text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected', 'closed')),
    content_version integer NOT NULL,
    reject_reason   text,
    submitted_at    timestamptz NOT NULL,
    published_at    timestamptz,
    taken_down_at   timestamptz,
    created_at      timestamptz NOT NULL,
    updated_at      timestamptz NOT NULL,
    name            text NOT NULL,
    price_min_fen   bigint CHECK (price_min_fen >= 0),
    price_max_fen   bigint CHECK (price_max_fen > price_min_fen),
    image_urls      text[] NOT NULL,
    description     text NOT NULL
);

CREATE INDEX products_listing_idx ON products (listing_id, status, published_at, id);
CREATE INDEX products_owner_idx ON products (owner_id, submitted_at, id);
CREATE INDEX products_pending_idx ON products (submitted_at, id) WHERE status = 'pending';

-- +goose Down
DROP TABLE products;
