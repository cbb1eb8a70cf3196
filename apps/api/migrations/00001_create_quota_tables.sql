-- +goose Up
CREATE TABLE quota_usage (
    subject_key  text    NOT NULL,
    day          date    NOT NULL,
    used_count   integer NOT NULL CHECK (used_count >= 0),
    -- The part of a guest's used_count that a sign-in has already added to a user's.
    merged_count integer NOT NULL DEFAULT 0,
    -- The limit that applied when the row last changed.
    daily_limit  integer NOT NULL,
    PRIMARY KEY (subject_key, day)
);
CREATE INDEX quota_usage_day ON quota_usage (day);

CREATE TABLE quota_reservations (
    subject_key     text        NOT NULL,
    id              uuid        NOT NULL,
    idempotency_key uuid        NOT NULL,
    day             date        NOT NULL,
    expires_at      timestamptz NOT NULL,
    PRIMARY KEY (subject_key, id)
);

CREATE TABLE stored_results (
    subject_key     text        NOT NULL,
    idempotency_key uuid        NOT NULL,
    result          text        NOT NULL,
    expires_at      timestamptz NOT NULL,
    PRIMARY KEY (subject_key, idempotency_key)
);
CREATE INDEX stored_results_expires_at ON stored_results (expires_at);

CREATE TABLE purchases (
    store       text        NOT NULL,
    purchase_id text        NOT NULL,
    subject_key text        NOT NULL,
    offer_id    text        NOT NULL CHECK (offer_id IN ('pass7', 'monthly')),
    -- The end of a pass, or of a subscription's current period.
    expires_at  timestamptz NOT NULL,
    is_lapsed   boolean     NOT NULL,
    receipt     text        NOT NULL,
    PRIMARY KEY (store, purchase_id)
);
CREATE INDEX purchases_subject_key ON purchases (subject_key);

-- Unlogged: a database crash only resets the windows, and writes need no WAL flush.
CREATE UNLOGGED TABLE rate_limit_windows (
    key_hash      bytea       PRIMARY KEY,
    attempt_count integer     NOT NULL,
    expires_at    timestamptz NOT NULL
);

-- +goose Down
DROP TABLE rate_limit_windows, purchases, stored_results, quota_reservations, quota_usage;
