CREATE EXTENSION IF NOT EXISTS btree_gin;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE idempotency_keys (
    user_id uuid NOT NULL REFERENCES users,
    key text NOT NULL,
    request_hash bytea NOT NULL,
    response_body bytea,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, key)
);
CREATE INDEX ON idempotency_keys (created_at);

CREATE TABLE background_jobs (
    id uuid PRIMARY KEY,
    payload jsonb NOT NULL,
    unique_key text UNIQUE,
    run_at timestamptz NOT NULL,
    attempt_count int NOT NULL DEFAULT 0
);
CREATE INDEX ON background_jobs (run_at);

CREATE TABLE rate_limits (
    key text PRIMARY KEY,
    hit_count int NOT NULL,
    expires_at timestamptz NOT NULL
);
