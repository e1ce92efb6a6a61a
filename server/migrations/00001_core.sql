-- +goose Up
CREATE TABLE users (
    id                    uuid PRIMARY KEY,
    phone                 text NOT NULL UNIQUE,
    nickname              text NOT NULL,
    avatar_url            text,
    roles                 text[] NOT NULL,
    terms_version         text,
    terms_accepted_at     timestamptz,
    ai_consent_at         timestamptz,
    ai_consent_provider   text,
    suspended_at          timestamptz,
    suspension_reason     text,
    deletion_requested_at timestamptz,
    created_at            timestamptz NOT NULL,
    CHECK (roles <@ ARRAY['resident', 'merchant', 'rider', 'productManager', 'moderator'])
);
CREATE INDEX users_hidden_idx ON users (id) WHERE suspended_at IS NOT NULL OR deletion_requested_at IS NOT NULL;
CREATE INDEX users_moderator_idx ON users (id) WHERE 'moderator' = ANY (roles);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_idx ON sessions (user_id);

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked_idx ON blocks (blocked_id);

CREATE TABLE idempotency_keys (
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    key          text NOT NULL,
    request_hash bytea NOT NULL,
    resource_id  uuid NOT NULL,
    created_at   timestamptz NOT NULL,
    PRIMARY KEY (user_id, key)
);

CREATE TABLE daily_counts (
    day        date NOT NULL,
    name       text NOT NULL,
    subject    text NOT NULL,
    used_count integer NOT NULL CHECK (used_count >= 0),
    PRIMARY KEY (day, name, subject)
);

CREATE TABLE jobs (
    id            uuid PRIMARY KEY,
    kind          text NOT NULL,
    subject_id    uuid NOT NULL,
    run_at        timestamptz NOT NULL,
    attempt_count integer NOT NULL,
    UNIQUE (kind, subject_id)
);
CREATE INDEX jobs_run_at_idx ON jobs (run_at);

CREATE TABLE notifications (
    id          uuid PRIMARY KEY,
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    actor_id    uuid REFERENCES users ON DELETE CASCADE,
    title       jsonb NOT NULL,
    body        jsonb NOT NULL,
    target_type text NOT NULL,
    target_id   uuid NOT NULL,
    read_at     timestamptz,
    created_at  timestamptz NOT NULL
);
CREATE INDEX notifications_user_idx ON notifications (user_id, created_at DESC, id DESC);
CREATE INDEX notifications_unread_idx ON notifications (user_id) WHERE read_at IS NULL;
CREATE INDEX notifications_actor_idx ON notifications (actor_id) WHERE actor_id IS NOT NULL;

CREATE TABLE push_tokens (
    token      text PRIMARY KEY,
    session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
    platform   text NOT NULL,
    language   text NOT NULL
);

-- +goose Down
DROP TABLE push_tokens, notifications, jobs, daily_counts, idempotency_keys, blocks, sessions, users;
