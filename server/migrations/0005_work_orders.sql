CREATE TYPE stage AS ENUM (
    'checked_in', 'inspecting', 'awaiting_approval', 'in_progress', 'ready', 'delivered', 'cancelled'
);
CREATE TYPE work_order_event_kind AS ENUM (
    'checked_in', 'stage_changed', 'technician_assigned', 'priority_changed', 'promised_time_changed',
    'inspection_finished',
    'estimate_sent', 'estimate_viewed', 'estimate_responded', 'estimate_withdrawn',
    'line_withdrawn', 'line_corrected',
    'task_added', 'task_assigned', 'task_started', 'task_paused', 'task_completed', 'task_reopened',
    'task_cancelled',
    'part_requested', 'part_issued', 'part_rejected', 'part_returned', 'part_short',
    'invoice_issued', 'invoice_voided', 'prepayment_received', 'payment_received', 'payment_reversed',
    'handover_overridden'
);
CREATE TYPE vehicle_view AS ENUM ('top', 'front', 'rear', 'left', 'right');
CREATE TYPE damage_type AS ENUM ('scratch', 'dent', 'crack', 'missing');
CREATE TYPE inspection_rating AS ENUM ('ok', 'attention', 'urgent');
CREATE TYPE photo_kind AS ENUM ('checkin', 'inspection');

CREATE TABLE work_orders (
    id uuid PRIMARY KEY,
    workshop_id uuid NOT NULL,
    number int NOT NULL,
    customer_id uuid NOT NULL,
    vehicle_id uuid NOT NULL,
    technician_id uuid,
    stage stage NOT NULL DEFAULT 'checked_in',
    odometer int NOT NULL CHECK (odometer >= 0),
    fuel_level int NOT NULL CHECK (fuel_level BETWEEN 0 AND 8),
    complaint text NOT NULL,
    priority int NOT NULL DEFAULT 0,
    promised_at timestamptz,
    is_possible_duplicate boolean NOT NULL DEFAULT false,
    inspection_finished_at timestamptz,
    -- True while a final invoice stands, so no home figure has to scan invoices.
    has_invoice boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    -- The time of delivery or cancellation. An order is open while this is null.
    closed_at timestamptz,
    UNIQUE (workshop_id, id),
    UNIQUE (workshop_id, number),
    FOREIGN KEY (workshop_id, customer_id) REFERENCES customers (workshop_id, id),
    FOREIGN KEY (workshop_id, vehicle_id) REFERENCES vehicles (workshop_id, id),
    FOREIGN KEY (workshop_id, technician_id) REFERENCES memberships (workshop_id, id),
    CHECK ((closed_at IS NOT NULL) = (stage IN ('delivered', 'cancelled')))
);
CREATE INDEX ON work_orders (workshop_id, stage, number DESC);
CREATE INDEX ON work_orders (workshop_id, number DESC) WHERE closed_at IS NULL;
CREATE INDEX ON work_orders (workshop_id, closed_at) WHERE stage = 'delivered';
CREATE INDEX ON work_orders (workshop_id, number DESC) WHERE stage = 'delivered' AND NOT has_invoice;
CREATE INDEX ON work_orders (workshop_id, technician_id, inspection_finished_at)
    WHERE inspection_finished_at IS NOT NULL;
CREATE INDEX ON work_orders (workshop_id, customer_id, number DESC);
CREATE INDEX ON work_orders (workshop_id, vehicle_id, number DESC);

CREATE TABLE work_order_events (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    workshop_id uuid NOT NULL,
    work_order_id uuid NOT NULL,
    kind work_order_event_kind NOT NULL,
    actor_user_id uuid REFERENCES users,
    stage stage,
    membership_id uuid,
    subject text,
    subject_ar text,
    reason text,
    occurred_at timestamptz NOT NULL,
    FOREIGN KEY (workshop_id, work_order_id) REFERENCES work_orders (workshop_id, id),
    FOREIGN KEY (workshop_id, membership_id) REFERENCES memberships (workshop_id, id)
);
CREATE INDEX ON work_order_events (workshop_id, work_order_id, id);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON work_order_events
    FOR EACH ROW EXECUTE FUNCTION reject_row_change();

CREATE TABLE work_order_notes (
    id uuid PRIMARY KEY,
    workshop_id uuid NOT NULL,
    work_order_id uuid NOT NULL,
    author_user_id uuid NOT NULL REFERENCES users,
    body text NOT NULL,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (workshop_id, work_order_id) REFERENCES work_orders (workshop_id, id)
);
CREATE INDEX ON work_order_notes (workshop_id, work_order_id);

CREATE TABLE damage_marks (
    id uuid PRIMARY KEY,
    workshop_id uuid NOT NULL,
    work_order_id uuid NOT NULL,
    position int NOT NULL,
    view vehicle_view NOT NULL,
    x double precision NOT NULL CHECK (x BETWEEN 0 AND 1),
    y double precision NOT NULL CHECK (y BETWEEN 0 AND 1),
    type damage_type NOT NULL,
    note text,
    FOREIGN KEY (workshop_id, work_order_id) REFERENCES work_orders (workshop_id, id)
);
CREATE INDEX ON damage_marks (workshop_id, work_order_id);

CREATE TABLE checklist_items (
    id uuid PRIMARY KEY,
    workshop_id uuid NOT NULL REFERENCES workshops,
    section text NOT NULL,
    section_ar text,
    name text NOT NULL,
    name_ar text,
    position int NOT NULL,
    -- A removed item is kept, because a rating of it may still be queued on a device.
    archived_at timestamptz,
    UNIQUE (workshop_id, id)
);

-- An item copies its checklist names, so editing the checklist leaves past inspections as they were.
CREATE TABLE inspection_items (
    id uuid PRIMARY KEY,
    workshop_id uuid NOT NULL,
    work_order_id uuid NOT NULL,
    checklist_item_id uuid,
    section text,
    section_ar text,
    name text NOT NULL,
    name_ar text,
    position int NOT NULL,
    rating inspection_rating NOT NULL,
    note text,
    rated_at timestamptz NOT NULL,
    UNIQUE (workshop_id, id),
    UNIQUE (workshop_id, work_order_id, checklist_item_id),
    FOREIGN KEY (workshop_id, work_order_id) REFERENCES work_orders (workshop_id, id)
);

-- A photo has the id of its media row.
CREATE TABLE photos (
    id uuid PRIMARY KEY,
    workshop_id uuid NOT NULL,
    work_order_id uuid NOT NULL,
    inspection_item_id uuid,
    kind photo_kind NOT NULL,
    taken_at timestamptz NOT NULL,
    FOREIGN KEY (workshop_id, id) REFERENCES media (workshop_id, id),
    FOREIGN KEY (workshop_id, work_order_id) REFERENCES work_orders (workshop_id, id),
    FOREIGN KEY (workshop_id, inspection_item_id) REFERENCES inspection_items (workshop_id, id),
    CHECK ((kind = 'inspection') = (inspection_item_id IS NOT NULL))
);
CREATE INDEX ON photos (workshop_id, work_order_id);

-- Grants one order to an account that opened its approval link but is not the confirmed customer.
CREATE TABLE work_order_access (
    workshop_id uuid NOT NULL,
    work_order_id uuid NOT NULL,
    user_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (workshop_id, work_order_id, user_id),
    FOREIGN KEY (workshop_id, work_order_id) REFERENCES work_orders (workshop_id, id)
);
CREATE INDEX ON work_order_access (user_id);
