-- Up Migration

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  salt bytea NOT NULL,
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE access_tokens (
  token_hash bytea PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON access_tokens (account_id);

CREATE TABLE backup_records (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  collection text NOT NULL,
  id uuid NOT NULL,
  updated_at timestamptz NOT NULL,
  -- A media record's cloudKey. It has no foreign key, as a record may arrive before its file.
  file_sha256 text,
  -- Not jsonb, which refuses U+0000 and unpaired surrogates in users' text.
  record json NOT NULL,
  PRIMARY KEY (account_id, collection, id)
);
CREATE INDEX ON backup_records (account_id, file_sha256) WHERE file_sha256 IS NOT NULL;

CREATE TABLE backup_files (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  sha256 text NOT NULL,
  size_bytes integer NOT NULL,
  -- Until then, the file is kept even if no record refers to it.
  retained_until timestamptz NOT NULL DEFAULT now() + interval '1 day',
  PRIMARY KEY (account_id, sha256)
);

CREATE TABLE firmware_releases (
  model text NOT NULL,
  version text NOT NULL,
  notes text NOT NULL,
  size_bytes integer NOT NULL,
  sha256 text NOT NULL,
  published_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (model, version)
);

CREATE TABLE events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  received_at timestamptz NOT NULL DEFAULT now(),
  payload json NOT NULL
);
CREATE INDEX ON events (received_at);
