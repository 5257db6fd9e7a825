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

CREATE TABLE supplier_order_lines (
    id uuid PRIMARY KEY,
    workshop_id uuid NOT NULL,
    supplier_order_id uuid NOT NULL,
    position int NOT NULL,
    part_id uuid NOT NULL,
    qty numeric(9, 3) NOT NULL CHECK (qty > 0),
    received_qty numeric(9, 3) NOT NULL DEFAULT 0 CHECK (received_qty BETWEEN 0 AND qty),
    cost numeric(15, 3) NOT NULL CHECK (cost >= 0),
    FOREIGN KEY (workshop_id, supplier_order_id) REFERENCES supplier_orders (workshop_id, id)
        ON DELETE CASCADE,
    FOREIGN KEY (workshop_id, part_id) REFERENCES parts (workshop_id, id)
);
CREATE INDEX ON supplier_order_lines (workshop_id, supplier_order_id);
CREATE INDEX ON supplier_order_lines (workshop_id, part_id);
