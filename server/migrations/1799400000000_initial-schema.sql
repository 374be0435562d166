-- Up Migration

-- One row for each generation that is in progress or has succeeded.
CREATE TABLE generation_attempts (
  id uuid PRIMARY KEY,
  -- Attempts with the same charge_id are retries of one request and count as one generation.
  charge_id uuid NOT NULL,
  request_id uuid,
  install_id uuid NOT NULL,
  -- NULL for the free tier.
  subscription_id text,
  period_start date NOT NULL,
  is_confirmed boolean NOT NULL DEFAULT false,
  -- The end of the lease while in progress, and the end of the quota period once confirmed.
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON generation_attempts (install_id);
CREATE INDEX ON generation_attempts (subscription_id) WHERE subscription_id IS NOT NULL;

CREATE TABLE unpaid_model_calls (
  day date PRIMARY KEY,
  call_count integer NOT NULL
);

-- Unlogged: losing the counters in a database crash only restarts their windows.
CREATE UNLOGGED TABLE rate_limit_counters (
  key text PRIMARY KEY,
  request_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE event_counts (
  day date NOT NULL,
  platform text NOT NULL,
  app_version text NOT NULL,
  event jsonb NOT NULL,
  event_count bigint NOT NULL,
  PRIMARY KEY (day, platform, app_version, event)
);

-- Down Migration

DROP TABLE event_counts, rate_limit_counters, unpaid_model_calls, generation_attempts;
