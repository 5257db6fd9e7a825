CREATE TYPE notification_kind AS ENUM (
    'job_assigned', 'inspection_finished',
    'estimate_sent', 'estimate_approved', 'estimate_partly_approved', 'estimate_declined',
    'part_requested', 'part_issued', 'part_rejected', 'part_short',
    'vehicle_ready', 'join_requested'
);

-- One row per recipient. The app builds the text from the kind, in the reader's language.
CREATE TABLE notifications (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sequence bigint GENERATED ALWAYS AS IDENTITY,
    workshop_id uuid NOT NULL REFERENCES workshops,
    -- A membership id for staff, and a user id for a customer, whose inbox spans workshops.
    inbox_id uuid NOT NULL,
    kind notification_kind NOT NULL,
    work_order_id uuid,
    membership_id uuid,
    subject text,
    subject_ar text,
    created_at timestamptz NOT NULL,
    read_at timestamptz,
    FOREIGN KEY (workshop_id, work_order_id) REFERENCES work_orders (workshop_id, id),
    FOREIGN KEY (workshop_id, membership_id) REFERENCES memberships (workshop_id, id) ON DELETE CASCADE,
    CHECK ((kind = 'join_requested') = (membership_id IS NOT NULL)),
    CHECK ((work_order_id IS NULL) <> (membership_id IS NULL))
);
CREATE INDEX ON notifications (inbox_id, sequence DESC);
CREATE INDEX ON notifications (inbox_id) WHERE read_at IS NULL;
CREATE INDEX ON notifications (workshop_id, work_order_id);
CREATE INDEX ON notifications (workshop_id, membership_id) WHERE membership_id IS NOT NULL;
