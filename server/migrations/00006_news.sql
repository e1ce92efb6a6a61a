-- +goose Up
CREATE TABLE news_posts (
    id              uuid PRIMARY KEY,
    owner_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    text            text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 2000),
    image_urls      text[] NOT NULL CHECK (cardinality(image_urls) <= 9),
    like_count      integer NOT NULL DEFAULT 0 CHECK (like_count >= 0),
    status          text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected')),
    content_version integer NOT NULL,
    reject_reason   text,
    submitted_at    timestamptz NOT NULL,
    published_at    timestamptz,
    taken_down_at   timestamptz,
    created_at      timestamptz NOT NULL,
    updated_at      timestamptz NOT NULL
);
CREATE INDEX news_posts_feed_index ON news_posts (published_at DESC, id DESC)
    WHERE status = 'approved' AND taken_down_at IS NULL;
CREATE INDEX news_posts_owner_index ON news_posts (owner_id, created_at DESC, id DESC);
CREATE INDEX news_posts_queue_index ON news_posts (submitted_at, id) WHERE status = 'pending';

CREATE TABLE comments (
    id              uuid PRIMARY KEY,
    owner_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    post_id         uuid NOT NULL REFERENCES news_posts ON DELETE CASCADE,
    text            text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 500),
    status          text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected')),
    content_version integer NOT NULL,
    reject_reason   text,
    submitted_at    timestamptz NOT NULL,
    published_at    timestamptz,
    taken_down_at   timestamptz,
    created_at      timestamptz NOT NULL,
    updated_at      timestamptz NOT NULL
);
-- Most posts have few comments, and a plan for that average sorts all the comments of a popular
-- post to return one page. This makes the planner assume 200 comments a post.
ALTER TABLE comments ALTER COLUMN post_id SET (n_distinct = -0.005);
CREATE INDEX comments_post_index ON comments (post_id, created_at DESC, id DESC);
-- Lets the per-viewer comment count run as an index-only scan.
CREATE INDEX comments_count_index ON comments (post_id, owner_id)
    WHERE status = 'approved' AND taken_down_at IS NULL;
CREATE INDEX comments_owner_index ON comments (owner_id);
CREATE INDEX comments_queue_index ON comments (submitted_at, id) WHERE status = 'pending';

CREATE TABLE likes (
    post_id    uuid NOT NULL REFERENCES news_posts ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (post_id, user_id)
);
CREATE INDEX likes_user_index ON likes (user_id);

-- +goose Down
DROP TABLE likes, comments, news_posts;
