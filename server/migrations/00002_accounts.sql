-- +goose Up

-- A deleted account keeps an anonymous row, so that its passes and pickups keep their references.
CREATE TABLE delegates (
    id                 uuid PRIMARY KEY,
    phone              text CONSTRAINT delegates_phone_unique UNIQUE,
    display_name       text        NOT NULL DEFAULT '',
    selfie_id          uuid CONSTRAINT delegates_selfie_unique UNIQUE,
    selfie_captured_at timestamptz,
    biometric_lock     boolean     NOT NULL DEFAULT false,
    language           text        NOT NULL,
    created_at         timestamptz NOT NULL,
    deleted_at         timestamptz,
    CONSTRAINT delegates_selfie_has_time CHECK ((selfie_id IS NULL) = (selfie_captured_at IS NULL)),
    CONSTRAINT delegates_have_phone_until_deleted CHECK ((phone IS NULL) = (deleted_at IS NOT NULL)),
    CONSTRAINT delegates_deleted_are_anonymous
        CHECK (deleted_at IS NULL OR (selfie_id IS NULL AND display_name = ''))
);

-- Every file that this database has asked to write. The clean-up job deletes only these, so a server
-- that is started on the wrong database cannot erase another's selfies.
CREATE TABLE selfie_files (
    id         uuid PRIMARY KEY,
    created_at timestamptz NOT NULL
);

-- A school has passed an identity check against a selfie. A retake has a new selfie_id and so no row.
CREATE TABLE selfie_verifications (
    school_id uuid NOT NULL REFERENCES schools,
    selfie_id uuid NOT NULL,
    PRIMARY KEY (school_id, selfie_id)
);

CREATE TABLE sessions (
    id          uuid PRIMARY KEY,
    phone       text        NOT NULL,
    role        text        NOT NULL,
    delegate_id uuid REFERENCES delegates,
    staff_id    uuid REFERENCES staff_members ON DELETE CASCADE,
    created_at  timestamptz NOT NULL,
    CONSTRAINT sessions_one_per_phone_and_role UNIQUE (phone, role),
    CONSTRAINT sessions_one_per_delegate UNIQUE (delegate_id),
    CONSTRAINT sessions_one_per_staff_member UNIQUE (staff_id),
    CONSTRAINT sessions_role_valid CHECK (role IN ('delegate', 'parent', 'staff')),
    CONSTRAINT sessions_owner_matches_role CHECK (
        (role = 'delegate') = (delegate_id IS NOT NULL) AND (role = 'staff') = (staff_id IS NOT NULL))
);

CREATE TABLE device_tokens (
    token       text PRIMARY KEY,
    session_id  uuid        NOT NULL REFERENCES sessions ON DELETE CASCADE,
    delegate_id uuid        NOT NULL REFERENCES delegates,
    platform    text        NOT NULL,
    updated_at  timestamptz NOT NULL,
    CONSTRAINT device_tokens_one_per_session UNIQUE (session_id),
    CONSTRAINT device_tokens_one_per_delegate UNIQUE (delegate_id),
    CONSTRAINT device_tokens_platform_valid CHECK (platform IN ('ios', 'android'))
);

CREATE TABLE sign_in_codes (
    id         uuid PRIMARY KEY,
    phone      text        NOT NULL,
    code_hash  bytea       NOT NULL,
    tries_left integer     NOT NULL CONSTRAINT sign_in_codes_tries_not_negative CHECK (tries_left >= 0),
    expires_at timestamptz NOT NULL
);
CREATE INDEX sign_in_codes_by_phone ON sign_in_codes (phone);

-- Fixed-window counters. A window starts with its first hit.
CREATE TABLE rate_limits (
    scope      text        NOT NULL,
    subject    text        NOT NULL,
    hit_count  integer     NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (scope, subject)
);
CREATE INDEX rate_limits_by_expiry ON rate_limits (expires_at);

-- +goose Down
DROP TABLE rate_limits, sign_in_codes, device_tokens, sessions, selfie_verifications, selfie_files, delegates;
