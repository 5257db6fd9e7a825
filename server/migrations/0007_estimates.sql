CREATE TYPE estimate_status AS ENUM ('draft', 'sent', 'responded', 'expired');
CREATE TYPE estimate_expiry_reason AS ENUM ('replaced', 'withdrawn', 'cancelled');
CREATE TYPE response_channel AS ENUM ('app', 'web', 'phone', 'message', 'counter');
CREATE TYPE line_kind AS ENUM ('labour', 'part');
CREATE TYPE line_decision AS ENUM ('pending', 'approved', 'declined');

CREATE TABLE estimates (
    id uuid PRIMARY KEY,
    workshop_id uuid NOT NULL,
    work_order_id uuid NOT NULL,
    version int NOT NULL,
    -- A row stays 'sent' after expires_at passes; readers compare expires_at with the clock.
    status estimate_status NOT NULL DEFAULT 'draft',
    expiry_reason estimate_expiry_reason,
    token text UNIQUE,
    tax_rate numeric(6, 3) NOT NULL,
    sent_at timestamptz,
    expires_at timestamptz,
    viewed_at timestamptz,
    responded_at timestamptz,
    response_channel response_channel,
    signer_name text,
    signature_png bytea,
    recorded_by_user_id uuid REFERENCES users,
    -- Set on a line that staff recorded as approved after a void. No customer answered it.
    correction_reason text,
    line_count int,
    approved_line_count int,
    created_at timestamptz NOT NULL,
    UNIQUE (workshop_id, id),
    UNIQUE (workshop_id, work_order_id, version),
    FOREIGN KEY (workshop_id, work_order_id) REFERENCES work_orders (workshop_id, id),
    CHECK ((status = 'responded') = (responded_at IS NOT NULL))
);
CREATE UNIQUE INDEX ON estimates (workshop_id, work_order_id) WHERE status = 'sent';
CREATE UNIQUE INDEX ON estimates (workshop_id, work_order_id) WHERE status = 'draft';
CREATE INDEX ON estimates (workshop_id, responded_at) INCLUDE (line_count, approved_line_count)
    WHERE status = 'responded';

-- The tokens that a resend invalidated, so that their links can say why they stopped working.
CREATE TABLE replaced_approval_tokens (
    token text PRIMARY KEY,
    workshop_id uuid NOT NULL,
    estimate_id uuid NOT NULL,
    FOREIGN KEY (workshop_id, estimate_id) REFERENCES estimates (workshop_id, id)
);

CREATE TABLE estimate_lines (
    id uuid PRIMARY KEY,
    workshop_id uuid NOT NULL,
    estimate_id uuid NOT NULL,
    position int NOT NULL,
    kind line_kind NOT NULL,
    part_id uuid,
    inspection_item_id uuid,
    description text NOT NULL,
    description_ar text,
    qty numeric(9, 3) NOT NULL CHECK (qty > 0),
    unit_price numeric(15, 3) NOT NULL CHECK (unit_price >= 0),
    -- qty * unit_price, rounded to the currency's minor unit.
    line_total numeric(15, 3) NOT NULL CHECK (line_total >= 0),
    taxable boolean NOT NULL,
    decision line_decision NOT NULL DEFAULT 'pending',
    withdrawn_at timestamptz,
    withdrawal_reason text,
    UNIQUE (workshop_id, id),
    FOREIGN KEY (workshop_id, estimate_id) REFERENCES estimates (workshop_id, id) ON DELETE CASCADE,
    FOREIGN KEY (workshop_id, part_id) REFERENCES parts (workshop_id, id),
    FOREIGN KEY (workshop_id, inspection_item_id) REFERENCES inspection_items (workshop_id, id)
);
CREATE INDEX ON estimate_lines (workshop_id, estimate_id, position);

-- The lines that an order's invoice bills.
CREATE VIEW billable_lines AS
SELECT l.id, l.workshop_id, e.work_order_id, e.version, e.tax_rate AS approved_tax_rate, l.position,
    l.kind, l.part_id, l.description, l.description_ar, l.qty, l.unit_price, l.line_total, l.taxable
FROM estimate_lines l
JOIN estimates e ON (e.workshop_id, e.id) = (l.workshop_id, l.estimate_id)
WHERE e.status = 'responded' AND l.decision = 'approved' AND l.withdrawn_at IS NULL;

-- The orders that each account may see as a customer. An order appears once per account.
CREATE VIEW portal_work_orders AS
SELECT c.linked_user_id AS user_id, o.workshop_id, o.id AS work_order_id
FROM customers c
JOIN work_orders o ON (o.workshop_id, o.customer_id) = (c.workshop_id, c.id)
UNION
SELECT user_id, workshop_id, work_order_id FROM work_order_access;

CREATE TABLE service_packages (
    id uuid PRIMARY KEY,
    workshop_id uuid NOT NULL REFERENCES workshops,
    name text NOT NULL,
    name_ar text,
    created_at timestamptz NOT NULL,
    UNIQUE (workshop_id, id)
);

CREATE TABLE service_package_lines (
    workshop_id uuid NOT NULL,
    service_package_id uuid NOT NULL,
    position int NOT NULL,
    kind line_kind NOT NULL,
    part_id uuid,
    description text NOT NULL,
    description_ar text,
    qty numeric(9, 3) NOT NULL CHECK (qty > 0),
    unit_price numeric(15, 3) NOT NULL CHECK (unit_price >= 0),
    taxable boolean NOT NULL,
    PRIMARY KEY (workshop_id, service_package_id, position),
    FOREIGN KEY (workshop_id, service_package_id) REFERENCES service_packages (workshop_id, id)
        ON DELETE CASCADE,
    FOREIGN KEY (workshop_id, part_id) REFERENCES parts (workshop_id, id)
);
