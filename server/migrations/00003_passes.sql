-- +goose Up

-- Every release updates a row. The fillfactor leaves room for heap-only updates.
CREATE TABLE passes (
    id                       uuid PRIMARY KEY,
    family_id                uuid        NOT NULL REFERENCES families,
    school_id                uuid        NOT NULL REFERENCES schools,
    -- Null until the invitation is accepted.
    delegate_id              uuid REFERENCES delegates,
    delegate_name            text        NOT NULL,
    issuer_phone             text        NOT NULL,
    issuer_name              text        NOT NULL,
    issuer_language          text        NOT NULL,
    type                     text        NOT NULL,
    -- May still be 'pending' or 'active' after the pass has expired; readers apply the clock.
    state                    text        NOT NULL DEFAULT 'pending',
    valid_from               timestamptz NOT NULL,
    valid_until              timestamptz,
    rotation_secret          bytea       NOT NULL,
    previous_rotation_secret bytea,
    rotation_epoch           integer     NOT NULL DEFAULT 1,
    revoked_at               timestamptz,
    revocation_reason        text,
    last_pickup_at           timestamptz,
    -- When the delegate removed the pass from the wallet.
    hidden_at                timestamptz,
    updated_at               timestamptz NOT NULL,
    CONSTRAINT passes_type_valid CHECK (type IN ('blue', 'red', 'orange', 'indigo')),
    CONSTRAINT passes_state_valid CHECK (state IN ('pending', 'active', 'used', 'revoked', 'expired')),
    CONSTRAINT passes_validity_ordered CHECK (valid_from < valid_until),
    CONSTRAINT passes_secret_is_32_bytes CHECK (length(rotation_secret) = 32),
    CONSTRAINT passes_accepted_have_delegate
        CHECK (state NOT IN ('active', 'used') OR delegate_id IS NOT NULL),
    CONSTRAINT passes_revocation_reason_valid
        CHECK (revocation_reason IN ('parent', 'declined', 'removed', 'accountDeleted', 'school')),
    CONSTRAINT passes_revoked_have_time_and_reason CHECK (
        (state = 'revoked') = (revoked_at IS NOT NULL)
        AND (state = 'revoked') = (revocation_reason IS NOT NULL))
) WITH (fillfactor = 85);
CREATE INDEX passes_by_delegate ON passes (delegate_id);
CREATE INDEX passes_by_family ON passes (family_id);
CREATE INDEX passes_by_school ON passes (school_id, state);
CREATE INDEX passes_by_expiry ON passes (valid_until) WHERE state IN ('pending', 'active');

CREATE TABLE pass_children (
    pass_id  uuid    NOT NULL REFERENCES passes,
    child_id uuid    NOT NULL REFERENCES children,
    position integer NOT NULL,
    PRIMARY KEY (pass_id, child_id)
);
CREATE INDEX pass_children_by_child ON pass_children (child_id);

-- A row changes only while its pass is locked.
CREATE TABLE invitations (
    id         uuid PRIMARY KEY,
    token      text        NOT NULL CONSTRAINT invitations_token_unique UNIQUE,
    pass_id    uuid        NOT NULL REFERENCES passes,
    phone      text        NOT NULL,
    sent_via   text        NOT NULL,
    state      text        NOT NULL DEFAULT 'pending',
    expires_at timestamptz NOT NULL,
    CONSTRAINT invitations_one_per_pass UNIQUE (pass_id),
    CONSTRAINT invitations_sent_via_valid CHECK (sent_via IN ('link', 'sms')),
    CONSTRAINT invitations_state_valid CHECK (state IN ('pending', 'accepted', 'declined', 'expired'))
);
CREATE INDEX invitations_pending_by_phone ON invitations (phone) WHERE state = 'pending';
CREATE INDEX invitations_by_expiry ON invitations (expires_at) WHERE state = 'pending';

-- +goose Down
DROP TABLE invitations, pass_children, passes;
