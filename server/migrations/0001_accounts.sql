CREATE TYPE locale AS ENUM ('ar', 'en');
CREATE TYPE auth_provider AS ENUM ('email', 'google', 'apple');

CREATE FUNCTION reject_row_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION '% on append-only table % is not allowed', TG_OP, TG_TABLE_NAME;
END $$;

CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    display_name text NOT NULL,
    auth_provider auth_provider NOT NULL,
    locale locale NOT NULL,
    password_hash text,
    email_verified_at timestamptz,
    created_at timestamptz NOT NULL,
    deleted_at timestamptz
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE refresh_tokens (
    token_hash bytea PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    rotated_at timestamptz
);
CREATE INDEX ON refresh_tokens (session_id);

CREATE TYPE email_code_purpose AS ENUM (
    'email_verification', 'password_reset', 'provider_sign_in', 'account_deletion'
);

-- A new code replaces the previous one of the same email and purpose.
CREATE TABLE email_codes (
    email text NOT NULL,
    purpose email_code_purpose NOT NULL,
    code_hash bytea NOT NULL,
    attempt_count int NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (email, purpose)
);

CREATE TYPE identity_provider AS ENUM ('google', 'apple');

CREATE TABLE identities (
    provider identity_provider NOT NULL,
    subject text NOT NULL,
    user_id uuid NOT NULL REFERENCES users,
    PRIMARY KEY (provider, subject)
);
CREATE INDEX ON identities (user_id);

-- A row outlives the ID token that carried its nonce.
CREATE TABLE used_nonces (
    nonce_hash text PRIMARY KEY,
    expires_at timestamptz NOT NULL
);

-- Kept only to be revoked at account deletion. A token arrives before its identity exists.
CREATE TABLE apple_refresh_tokens (
    subject text NOT NULL,
    client_id text NOT NULL,
    encrypted_token bytea NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (subject, client_id)
);
