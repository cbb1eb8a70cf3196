-- +goose Up
CREATE TABLE analytics_events (
    name        text        NOT NULL,
    occurred_at timestamptz NOT NULL,
    -- A date, not a timestamp, so that it does not link the events of one request.
    received_on date        NOT NULL
);
CREATE INDEX analytics_events_received_on ON analytics_events (received_on);

-- +goose Down
DROP TABLE analytics_events;
