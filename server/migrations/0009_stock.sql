CREATE TYPE part_request_status AS ENUM ('requested', 'issued', 'rejected', 'cancelled');
CREATE TYPE stock_movement_kind AS ENUM ('opening', 'issue', 'return', 'receive', 'adjust');

CREATE TABLE part_requests (
    id uuid PRIMARY KEY,
    workshop_id uuid NOT NULL,
    work_order_id uuid NOT NULL,
    part_id uuid NOT NULL,
    line_id uuid,
    qty numeric(9, 3) NOT NULL CHECK (qty > 0),
    returned_qty numeric(9, 3) NOT NULL DEFAULT 0 CHECK (returned_qty BETWEEN 0 AND qty),
    status part_request_status NOT NULL DEFAULT 'requested',
    -- The requesting membership; null when an approved estimate line created the request.
    requested_by uuid,
    rejection_reason text,
    created_at timestamptz NOT NULL,
    resolved_at timestamptz,
    UNIQUE (workshop_id, id),
    FOREIGN KEY (workshop_id, work_order_id) REFERENCES work_orders (workshop_id, id),
    FOREIGN KEY (workshop_id, part_id) REFERENCES parts (workshop_id, id),
    FOREIGN KEY (workshop_id, line_id) REFERENCES estimate_lines (workshop_id, id),
    FOREIGN KEY (workshop_id, requested_by) REFERENCES memberships (workshop_id, id)
);
CREATE INDEX ON part_requests (workshop_id, work_order_id);
CREATE INDEX ON part_requests (workshop_id, line_id) WHERE line_id IS NOT NULL;
CREATE INDEX ON part_requests (workshop_id, status, created_at, id);
CREATE INDEX ON part_requests (workshop_id, created_at, id);

-- An open request that stock cannot cover.
CREATE FUNCTION is_part_request_short(r part_requests, p parts)
RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN r.status = 'requested' AND r.qty > p.on_hand;

-- The one definition of the request list's filter, for its rows and its count.
CREATE FUNCTION matches_part_request_filter(
    r part_requests, p parts, status part_request_status, is_short boolean
) RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN (status IS NULL OR r.status = status) AND (NOT is_short OR is_part_request_short(r, p));

-- Per order and part, the quantity that is requested or issued less the quantity that is approved.
CREATE VIEW unbilled_part_quantities AS
SELECT workshop_id, work_order_id, part_id, sum(qty) AS qty
FROM (
    SELECT workshop_id, work_order_id, part_id, qty - returned_qty AS qty FROM part_requests
    WHERE status IN ('requested', 'issued')
    UNION ALL
    SELECT workshop_id, work_order_id, part_id, -qty FROM billable_lines WHERE part_id IS NOT NULL
) quantities
GROUP BY workshop_id, work_order_id, part_id;

CREATE TABLE stock_movements (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    workshop_id uuid NOT NULL,
    part_id uuid NOT NULL,
    kind stock_movement_kind NOT NULL,
    -- Signed: negative when stock leaves the store.
    qty numeric(15, 3) NOT NULL CHECK (qty <> 0),
    on_hand_after numeric(15, 3) NOT NULL CHECK (on_hand_after >= 0),
    unit_cost numeric(15, 3) NOT NULL,
    part_request_id uuid,
    supplier_order_id uuid,
    reason text,
    actor_user_id uuid REFERENCES users,
    occurred_at timestamptz NOT NULL,
    FOREIGN KEY (workshop_id, part_id) REFERENCES parts (workshop_id, id),
    FOREIGN KEY (workshop_id, part_request_id) REFERENCES part_requests (workshop_id, id),
    FOREIGN KEY (workshop_id, supplier_order_id) REFERENCES supplier_orders (workshop_id, id)
);
CREATE INDEX ON stock_movements (workshop_id, part_id, id DESC);
CREATE UNIQUE INDEX ON stock_movements (part_request_id) WHERE kind = 'issue';
CREATE INDEX ON stock_movements (workshop_id, occurred_at) INCLUDE (part_id, qty, unit_cost)
    WHERE kind IN ('issue', 'return');
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON stock_movements
    FOR EACH ROW EXECUTE FUNCTION reject_row_change();
