CREATE TABLE supplier_bills (
    id uuid PRIMARY KEY,
    workshop_id uuid NOT NULL,
    supplier_id uuid NOT NULL,
    supplier_order_id uuid,
    reference text NOT NULL,
    amount numeric(15, 3) NOT NULL CHECK (amount > 0),
    due_date date NOT NULL,
    paid_at timestamptz,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (workshop_id, supplier_id) REFERENCES suppliers (workshop_id, id),
    FOREIGN KEY (workshop_id, supplier_order_id) REFERENCES supplier_orders (workshop_id, id)
);
CREATE UNIQUE INDEX supplier_bills_reference_key
    ON supplier_bills (workshop_id, supplier_id, lower(reference));
CREATE INDEX ON supplier_bills (workshop_id, due_date, id) INCLUDE (amount) WHERE paid_at IS NULL;
CREATE INDEX ON supplier_bills (workshop_id, due_date, id);

-- The one definition of the bill list's filter, for its rows and its totals.
CREATE FUNCTION matches_supplier_bill_filter(
    b supplier_bills, is_paid boolean, due_before date, supplier_id uuid
) RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN (is_paid IS NULL OR CASE WHEN is_paid THEN b.paid_at IS NOT NULL ELSE b.paid_at IS NULL END)
    AND (due_before IS NULL OR b.due_date < due_before)
    AND (supplier_id IS NULL OR b.supplier_id = supplier_id);

CREATE TABLE payroll_entries (
    id uuid PRIMARY KEY,
    workshop_id uuid NOT NULL,
    membership_id uuid NOT NULL,
    month text NOT NULL CHECK (month ~ '^\d{4}-(0[1-9]|1[0-2])$'),
    base numeric(15, 3) NOT NULL CHECK (base >= 0),
    additions numeric(15, 3) NOT NULL DEFAULT 0 CHECK (additions >= 0),
    deductions numeric(15, 3) NOT NULL DEFAULT 0 CHECK (deductions >= 0),
    net numeric(15, 3) NOT NULL GENERATED ALWAYS AS (base + additions - deductions) STORED
        CHECK (net >= 0),
    note text,
    paid_at timestamptz,
    UNIQUE (workshop_id, month, membership_id),
    FOREIGN KEY (workshop_id, membership_id) REFERENCES memberships (workshop_id, id)
);

-- A member with base pay who is active, or was until a time in or after the month.
CREATE FUNCTION is_on_payroll(m memberships, month_start timestamptz)
RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN m.monthly_base IS NOT NULL AND (m.status = 'active' OR m.left_at >= month_start);

-- The one definition of the payroll list's filter, for its rows and its totals.
CREATE FUNCTION matches_payroll_filter(e payroll_entries, month text, is_unpaid boolean)
RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN e.month = month AND (NOT is_unpaid OR e.paid_at IS NULL);
