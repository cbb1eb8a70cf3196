-- +goose Up
CREATE TABLE users (
    id         uuid        PRIMARY KEY,
    email      text        NOT NULL UNIQUE,
    created_at timestamptz NOT NULL
);

CREATE TABLE sign_in_codes (
    email         text        PRIMARY KEY,
    code_hash     bytea       NOT NULL,
    attempt_count integer     NOT NULL DEFAULT 0,
    is_consumed   boolean     NOT NULL DEFAULT false,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE sessions (
    id         uuid        PRIMARY KEY,
    user_id    uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id ON sessions (user_id);
CREATE INDEX sessions_expires_at ON sessions (expires_at);

-- +goose Down
DROP TABLE sessions, sign_in_codes, users;
