-- +goose Up
CREATE TABLE stores (
    id                     uuid PRIMARY KEY,
    owner_id               uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
    name                   text NOT NULL,
    search_text            text NOT NULL,
    image_url              text,
    license_image_url      text,
    hours_text             text NOT NULL,
    phone                  text,
    address_text           text,
    open                   boolean NOT NULL,
    supports_delivery      boolean NOT NULL,
    supports_pickup        boolean NOT NULL,
    delivery_fee_fen       bigint NOT NULL CHECK (delivery_fee_fen >= 0),
    packaging_fee_fen      bigint NOT NULL CHECK (packaging_fee_fen >= 0),
    min_order_fen          bigint NOT NULL CHECK (min_order_fen >= 0),
    delivery_radius_meters integer CHECK (delivery_radius_meters > 0),
    lat                    double precision,
    lng                    double precision,
    taken_down_at          timestamptz,
    created_at             timestamptz NOT NULL,
    updated_at             timestamptz NOT NULL,
    CHECK (supports_delivery OR supports_pickup),
    CHECK ((lat IS NULL) = (lng IS NULL)),
    CHECK (delivery_radius_meters IS NULL OR lat IS NOT NULL)
);

CREATE INDEX stores_list_idx ON stores ((CASE WHEN open THEN created_at ELSE 'epoch' END) DESC, id DESC)
    WHERE taken_down_at IS NULL;

CREATE TABLE menu_items (
    id          uuid PRIMARY KEY,
    store_id    uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
    name        text NOT NULL,
    search_text text NOT NULL,
    description text,
    price_fen   bigint NOT NULL CHECK (price_fen > 0),
    is_set_meal boolean NOT NULL,
    image_url   text,
    available   boolean NOT NULL,
    created_at  timestamptz NOT NULL,
    updated_at  timestamptz NOT NULL
);

CREATE INDEX menu_items_store_idx ON menu_items (store_id);

CREATE TABLE addresses (
    id           uuid PRIMARY KEY,
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    contact_name text NOT NULL,
    phone        text NOT NULL,
    detail       text NOT NULL,
    lat          double precision,
    lng          double precision,
    created_at   timestamptz NOT NULL,
    updated_at   timestamptz NOT NULL,
    CHECK ((lat IS NULL) = (lng IS NULL))
);

CREATE INDEX addresses_user_idx ON addresses (user_id);

-- +goose Down
DROP TABLE addresses;
DROP TABLE menu_items;
DROP TABLE stores;
