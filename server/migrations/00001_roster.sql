-- +goose Up

CREATE TABLE schools (
    id                     uuid PRIMARY KEY,
    name                   text        NOT NULL,
    timezone               text        NOT NULL,
    regular_hours_start    time        NOT NULL,
    regular_hours_end      time        NOT NULL,
    school_days            integer[]   NOT NULL DEFAULT '{1,2,3,4,5}',
    closed_dates           date[]      NOT NULL DEFAULT '{}',
    address                text        NOT NULL DEFAULT '',
    phone                  text        NOT NULL DEFAULT '',
    rotation_interval_days integer,
    -- The start of the current interval: the last school-wide rotation, or when the schedule was
    -- turned on.
    last_rotated_at        timestamptz NOT NULL,
    CONSTRAINT schools_regular_hours_ordered CHECK (regular_hours_start < regular_hours_end),
    CONSTRAINT schools_days_are_iso_weekdays CHECK (school_days <@ '{1,2,3,4,5,6,7}'),
    CONSTRAINT schools_rotation_interval_positive CHECK (rotation_interval_days > 0)
);

CREATE TABLE staff_members (
    id        uuid PRIMARY KEY,
    school_id uuid NOT NULL REFERENCES schools,
    name      text NOT NULL,
    phone     text NOT NULL CONSTRAINT staff_members_phone_unique UNIQUE,
    role      text NOT NULL CONSTRAINT staff_members_role_valid CHECK (role IN ('gate', 'admin'))
);
CREATE INDEX staff_members_by_school ON staff_members (school_id, id);

-- Removed families and children keep their rows, because a revoked pass still shows their names.
CREATE TABLE families (
    id                  uuid PRIMARY KEY,
    school_id           uuid NOT NULL REFERENCES schools,
    parent_display_name text NOT NULL,
    removed_at          timestamptz
);
CREATE INDEX families_by_school ON families (school_id, id);

CREATE TABLE family_parents (
    family_id uuid    NOT NULL REFERENCES families,
    phone     text    NOT NULL,
    name      text    NOT NULL,
    position  integer NOT NULL,
    PRIMARY KEY (family_id, phone)
);
CREATE INDEX family_parents_by_phone ON family_parents (phone);

-- Every release updates these rows. The fillfactor leaves room for heap-only updates.
CREATE TABLE children (
    id             uuid PRIMARY KEY,
    family_id      uuid NOT NULL REFERENCES families,
    first_name     text NOT NULL,
    last_initial   text NOT NULL,
    class_label    text NOT NULL,
    -- The latest release on any pass. It acts as a row version between a scan and its release.
    last_pickup_id uuid,
    removed_at     timestamptz
) WITH (fillfactor = 85);
CREATE INDEX children_by_family ON children (family_id);

-- +goose Down
DROP TABLE children, family_parents, families, staff_members, schools;
