-- +goose Up
CREATE TABLE card_backups (
    user_id      uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    card_id      uuid        NOT NULL,
    revision     bigint      NOT NULL,
    -- NULL marks a tombstone.
    file_id      uuid,
    content_hash bytea,
    byte_count   bigint      NOT NULL,
    photo_id     uuid,
    updated_at   timestamptz NOT NULL,
    PRIMARY KEY (user_id, card_id)
);

-- No foreign key to card_backups: a photo is uploaded before the document that references it.
CREATE TABLE card_photos (
    user_id       uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    card_id       uuid        NOT NULL,
    photo_id      uuid        NOT NULL,
    file_id       uuid        NOT NULL,
    byte_count    bigint      NOT NULL,
    is_referenced boolean     NOT NULL DEFAULT false,
    created_at    timestamptz NOT NULL,
    PRIMARY KEY (user_id, card_id, photo_id)
);
CREATE INDEX card_photos_unreferenced ON card_photos (created_at) WHERE NOT is_referenced;

-- +goose Down
DROP TABLE card_photos, card_backups;
