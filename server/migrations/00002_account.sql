-- +goose Up

-- The latest code per phone number. Numbers and codes are stored as keyed hashes.
CREATE TABLE verification_codes (
    phone_hash text PRIMARY KEY,
    code_hash text NOT NULL,
    failed_attempt_count integer NOT NULL,
    sent_at timestamptz NOT NULL,
    used_at timestamptz
);

-- Numbers of suspended accounts that have been purged.
CREATE TABLE suspended_phones (
    phone_hash text PRIMARY KEY,
    suspended_at timestamptz NOT NULL
);

-- The latest nickname and avatar that each user submitted for review.
CREATE TABLE profile_changes (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
    nickname text NOT NULL,
    avatar_url text,
    status text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected')),
    content_version integer NOT NULL,
    reject_reason text,
    submitted_at timestamptz NOT NULL,
    published_at timestamptz,
    taken_down_at timestamptz,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL
);
CREATE INDEX profile_changes_pending_idx ON profile_changes (submitted_at, id) WHERE status = 'pending';

-- +goose Down
DROP TABLE profile_changes, suspended_phones, verification_codes;
