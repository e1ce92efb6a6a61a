-- +goose Up
CREATE TABLE courier_points (
    id           uuid PRIMARY KEY,
    -- The ICU collation sorts Chinese names in pinyin order.
    name         text COLLATE "zh-x-icu" NOT NULL,
    type         text NOT NULL CHECK (type IN ('express', 'freight', 'pickup')),
    hours_text   text NOT NULL,
    phone        text NOT NULL,
    address_text text NOT NULL,
    lat          double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng          double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    -- The normalized name and address, which identify a point across imports.
    identity_key text NOT NULL UNIQUE,
    created_at   timestamptz NOT NULL,
    updated_at   timestamptz NOT NULL
);
CREATE INDEX courier_points_name_index ON courier_points (name, id);

-- +goose Down
DROP TABLE courier_points;
