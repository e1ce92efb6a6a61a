-- +goose Up

-- Every substring of body with one to four characters, in lower case. Unlike pg_trgm's trigrams, these also
-- serve a two-character Chinese name. The cost keeps the planner from evaluating the function for many rows.
CREATE FUNCTION get_short_substrings(body text) RETURNS text[]
    LANGUAGE sql IMMUTABLE PARALLEL SAFE COST 1000
    RETURN ARRAY(
        SELECT substr(lower(body), start, length)
        FROM generate_series(1, char_length(body)) AS start, generate_series(1, 4) AS length);

CREATE INDEX users_search_idx ON users USING gin (get_short_substrings(nickname || ' ' || phone)) WITH (fastupdate = off);
CREATE INDEX users_roles_idx ON users USING gin (roles) WITH (fastupdate = off);
ANALYZE users;

-- +goose Down
DROP INDEX users_roles_idx, users_search_idx;
DROP FUNCTION get_short_substrings;
