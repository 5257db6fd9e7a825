CREATE TYPE part_unit AS ENUM ('piece', 'litre');
CREATE TYPE supplier_order_status AS ENUM ('draft', 'ordered', 'received', 'cancelled');

CREATE TABLE parts (
    id uuid PRIMARY KEY,
    workshop_id uuid NOT NULL REFERENCES workshops,
    sku text NOT NULL,
    name text NOT NULL,
    name_ar text,
    unit part_unit NOT NULL DEFAULT 'piece',
    -- The sum of the part's stock movements.
    on_hand numeric(15, 3) NOT NULL DEFAULT 0 CHECK (on_hand >= 0),
    min_level numeric(9, 3) NOT NULL CHECK (min_level >= 0),
    cost numeric(15, 3) NOT NULL CHECK (cost >= 0),
    price numeric(15, 3) NOT NULL CHECK (price >= 0),
    search_text text NOT NULL,
    created_at timestamptz NOT NULL,
    archived_at timestamptz,
    UNIQUE (workshop_id, id)
);
CREATE UNIQUE INDEX parts_sku_key ON parts (workshop_id, lower(sku)) WHERE archived_at IS NULL;
CREATE INDEX ON parts (workshop_id, name, id) WHERE archived_at IS NULL;
CREATE INDEX ON parts (workshop_id, name, id) WHERE archived_at IS NULL AND on_hand <= min_level;
CREATE INDEX ON parts USING gin (workshop_id, search_text gin_trgm_ops);

-- The one definition of the stock list's filter, for its rows and its count.
CREATE FUNCTION matches_part_filter(p parts, pattern text, is_low_stock boolean, is_archived boolean)
RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN (pattern IS NULL OR p.search_text LIKE pattern)
    AND (NOT is_low_stock OR p.on_hand <= p.min_level)
    AND CASE WHEN is_archived THEN p.archived_at IS NOT NULL ELSE p.archived_at IS NULL END;

CREATE TABLE suppliers (
    id uuid PRIMARY KEY,
    workshop_id uuid NOT NULL REFERENCES workshops,
    name text NOT NULL,
    phone text,
    search_text text NOT NULL,
    created_at timestamptz NOT NULL,
    archived_at timestamptz,
    UNIQUE (workshop_id, id)
);
CREATE INDEX ON suppliers (workshop_id, name, id);

CREATE TABLE supplier_orders (
    id uuid PRIMARY KEY,
    workshop_id uuid NOT NULL,
    supplier_id uuid NOT NULL,
    number int NOT NULL,
    status supplier_order_status NOT NULL DEFAULT 'draft',
    created_at timestamptz NOT NULL,
    ordered_at timestamptz,
    closed_at timestamptz,
    UNIQUE (workshop_id, id),
    UNIQUE (workshop_id, number),
    FOREIGN KEY (workshop_id, supplier_id) REFERENCES suppliers (workshop_id, id)
);
CREATE INDEX ON supplier_orders (workshop_id, status, number DESC);
CREATE INDEX ON supplier_orders (workshop_id, supplier_id, number DESC);

-- The one definition of the supplier order list's filter, for its rows and its count.
CREATE FUNCTION matches_supplier_order_filter(
    o supplier_orders, status supplier_order_status, supplier_id uuid
) RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN (status IS NULL OR o.status = status) AND (supplier_id IS NULL OR o.supplier_id = supplier_id);

CREATE TABLE supplier_order_lines (
    id uuid PRIMARY KEY,
    workshop_id uuid NOT NULL,
    supplier_order_id uuid NOT NULL,
    position int NOT NULL,
    part_id uuid NOT NULL,
    qty numeric(9, 3) NOT NULL CHECK (qty > 0),
    received_qty numeric(9, 3) NOT NULL DEFAULT 0 CHECK (received_qty BETWEEN 0 AND qty),
    -- The unit cost as ordered. A receipt may have another.
    cost numeric(15, 3) NOT NULL CHECK (cost >= 0),
    -- The value of received_qty at the unit costs of its receipts.
    received_amount numeric(15, 3) NOT NULL DEFAULT 0 CHECK (received_amount >= 0),
    FOREIGN KEY (workshop_id, supplier_order_id) REFERENCES supplier_orders (workshop_id, id)
        ON DELETE CASCADE,
    FOREIGN KEY (workshop_id, part_id) REFERENCES parts (workshop_id, id)
);
CREATE INDEX ON supplier_order_lines (workshop_id, supplier_order_id);
CREATE INDEX ON supplier_order_lines (workshop_id, part_id);

-- The quantity of each part that suppliers have yet to deliver.
CREATE VIEW parts_on_order AS
SELECT o.workshop_id, l.part_id, sum(l.qty - l.received_qty) AS qty
FROM supplier_orders o
JOIN supplier_order_lines l ON (l.workshop_id, l.supplier_order_id) = (o.workshop_id, o.id)
WHERE o.status = 'ordered'
GROUP BY o.workshop_id, l.part_id;

-- A line's receipts at their own costs, plus what is still expected at the ordered cost.
CREATE FUNCTION calculate_supplier_line_total(
    l supplier_order_lines, status supplier_order_status, minor_units int
) RETURNS numeric LANGUAGE sql IMMUTABLE
RETURN l.received_amount
    + CASE WHEN status = 'received' THEN 0 ELSE round((l.qty - l.received_qty) * l.cost, minor_units) END;
