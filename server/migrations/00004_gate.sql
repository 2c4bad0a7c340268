-- +goose Up

-- staff_id has no foreign key in either log, because the logs outlive staff members.
CREATE TABLE scans (
    id                  uuid PRIMARY KEY,
    school_id           uuid        NOT NULL REFERENCES schools,
    staff_id            uuid        NOT NULL,
    scanned_at          timestamptz NOT NULL,
    refusal_code        text,
    -- Null when the QR is not that of a pass of this school.
    pass_id             uuid REFERENCES passes,
    -- A copy, so that a page of the log does not read one pass for each row.
    delegate_name       text,
    -- The remaining columns hold what an accepted scan observed, for its release to compare.
    rotation_epoch      integer,
    selfie_id           uuid,
    flagged_off_hours   boolean,
    observed_pickup_ids uuid[],
    CONSTRAINT scans_accepted_are_complete CHECK (refusal_code IS NOT NULL
        OR num_nulls(pass_id, rotation_epoch, flagged_off_hours, observed_pickup_ids) = 0)
);
CREATE INDEX scans_by_school ON scans (school_id, scanned_at, id);
CREATE INDEX scans_by_pass ON scans (pass_id, scanned_at);

-- The columns from pass_type on are copies, so that later roster changes do not rewrite the log.
CREATE TABLE pickups (
    id                uuid PRIMARY KEY,
    scan_id           uuid        NOT NULL REFERENCES scans,
    pass_id           uuid        NOT NULL REFERENCES passes,
    school_id         uuid        NOT NULL REFERENCES schools,
    family_id         uuid        NOT NULL REFERENCES families,
    delegate_id       uuid        NOT NULL REFERENCES delegates,
    staff_id          uuid        NOT NULL,
    recorded_at       timestamptz NOT NULL,
    identity_check    text        NOT NULL,
    flagged_off_hours boolean     NOT NULL,
    review_state      text        NOT NULL,
    pass_type         text        NOT NULL,
    child_ids         uuid[]      NOT NULL,
    children          jsonb       NOT NULL,
    school_name       text        NOT NULL,
    school_timezone   text        NOT NULL,
    delegate_name     text        NOT NULL,
    CONSTRAINT pickups_one_per_scan UNIQUE (scan_id),
    CONSTRAINT pickups_identity_check_valid CHECK (identity_check IN ('passed', 'failed')),
    CONSTRAINT pickups_review_state_valid
        CHECK (review_state IN ('none', 'pending', 'cleared', 'escalated')),
    CONSTRAINT pickups_exceptions_are_reviewed
        CHECK (review_state <> 'none' OR (identity_check = 'passed' AND NOT flagged_off_hours))
);
CREATE UNIQUE INDEX pickups_one_release_per_single_use_pass ON pickups (pass_id)
    WHERE identity_check = 'passed' AND pass_type IN ('red', 'orange');
CREATE INDEX pickups_by_pass ON pickups (pass_id, recorded_at, id);
CREATE INDEX pickups_by_delegate ON pickups (delegate_id, recorded_at, id);
CREATE INDEX pickups_by_family ON pickups (family_id, recorded_at, id);
CREATE INDEX pickups_by_school ON pickups (school_id, recorded_at, id);
CREATE INDEX pickups_by_review_state ON pickups (school_id, review_state, recorded_at, id);

-- +goose StatementBegin
CREATE FUNCTION reject_pickup_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'pickup % is append-only apart from review_state', OLD.id;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER pickups_reject_update BEFORE UPDATE ON pickups FOR EACH ROW
    WHEN (to_jsonb(OLD) - 'review_state' <> to_jsonb(NEW) - 'review_state')
    EXECUTE FUNCTION reject_pickup_change();
CREATE TRIGGER pickups_reject_delete BEFORE DELETE ON pickups FOR EACH ROW
    EXECUTE FUNCTION reject_pickup_change();

-- +goose Down
DROP TABLE pickups, scans;
DROP FUNCTION reject_pickup_change;
