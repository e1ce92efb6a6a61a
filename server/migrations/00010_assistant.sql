-- +goose Up
CREATE TABLE ai_messages (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    role text NOT NULL CHECK (role IN ('user', 'assistant')),
    text text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ai_messages_user_idx ON ai_messages (user_id, created_at DESC, id DESC);

-- +goose Down
DROP TABLE ai_messages;
