CREATE TABLE subscriptions (
    -- SHA-256 of the store's identifier, so that a database copy contains no usable receipt.
    id bytea PRIMARY KEY,
    expires_at timestamptz NOT NULL,
    will_renew boolean,
    -- (period_started_at, reported_at) orders the store's reports: an older one never overwrites.
    period_started_at timestamptz NOT NULL,
    reported_at timestamptz NOT NULL
);

CREATE TABLE installs (
    id uuid PRIMARY KEY,
    subscription_id bytea REFERENCES subscriptions ON DELETE SET NULL,
    last_seen_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX installs_subscription_id_index ON installs (subscription_id);

CREATE TYPE quota_feature AS ENUM ('scan', 'ask');

CREATE TABLE quota_uses (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    subscription_id bytea NOT NULL REFERENCES subscriptions ON DELETE CASCADE,
    feature quota_feature NOT NULL,
    used_at timestamptz NOT NULL DEFAULT now(),
    -- The end of the reservation's lease until it is committed, then the end of the quota window.
    expires_at timestamptz NOT NULL
);

CREATE INDEX quota_uses_subscription_id_index ON quota_uses (subscription_id, feature);
