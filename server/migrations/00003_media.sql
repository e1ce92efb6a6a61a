-- +goose Up
CREATE TABLE media (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    width integer NOT NULL,
    height integer NOT NULL,
    -- NULL while content references the image.
    unreferenced_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE INDEX media_owner_idx ON media (owner_id);
CREATE INDEX media_unreferenced_idx ON media (unreferenced_at) WHERE unreferenced_at IS NOT NULL;

CREATE TABLE media_references (
    target_type text NOT NULL,
    target_id uuid NOT NULL,
    field text NOT NULL,
    media_id uuid NOT NULL REFERENCES media ON DELETE CASCADE,
    PRIMARY KEY (target_type, target_id, field, media_id)
);
CREATE INDEX media_references_media_idx ON media_references (media_id);

-- +goose Down
DROP TABLE media_references, media;
