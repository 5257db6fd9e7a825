CREATE TYPE invoice_kind AS ENUM ('final', 'prepayment', 'credit_note');
CREATE TYPE invoice_status AS ENUM ('unpaid', 'partial', 'paid', 'void');
CREATE TYPE payment_kind AS ENUM ('payment', 'reversal', 'refund');
CREATE TYPE payment_method AS ENUM ('cash', 'card', 'transfer');

CREATE TABLE invoices (
    id uuid PRIMARY KEY,
    workshop_id uuid NOT NULL,
    work_order_id uuid NOT NULL,
    customer_id uuid NOT NULL,
    kind invoice_kind NOT NULL,
    sequence_number int NOT NULL,
    number text NOT NULL,
    -- The document that a credit note cancels.
    original_invoice_id uuid UNIQUE,
    issued_at timestamptz NOT NULL,
    due_date date NOT NULL,
    tax_rate numeric(6, 3) NOT NULL,
    -- Amounts are positive on every kind of document. subtotal is before the discount.
    subtotal numeric(15, 3) NOT NULL CHECK (subtotal >= 0),
    discount numeric(15, 3) NOT NULL CHECK (discount BETWEEN 0 AND subtotal),
    tax numeric(15, 3) NOT NULL CHECK (tax >= 0),
    total numeric(15, 3) NOT NULL CHECK (total = subtotal - discount + tax),
    prepaid numeric(15, 3) NOT NULL CHECK (prepaid BETWEEN 0 AND total),
    paid numeric(15, 3) NOT NULL CHECK (paid BETWEEN 0 AND total - prepaid),
    balance numeric(15, 3) NOT NULL GENERATED ALWAYS AS (
        CASE WHEN status IN ('unpaid', 'partial') THEN total - prepaid - paid ELSE 0 END
    ) STORED,
    -- What the document adds to the customer's account: signed, and net of prepayments.
    billed_amount numeric(15, 3) NOT NULL GENERATED ALWAYS AS (
        CASE WHEN kind = 'credit_note' THEN prepaid - total ELSE total - prepaid END
    ) STORED,
    -- What the document adds to reports: signed, and net of what prepayments already reported.
    reported_revenue numeric(15, 3) NOT NULL,
    reported_tax numeric(15, 3) NOT NULL,
    reported_parts_revenue numeric(15, 3) NOT NULL,
    status invoice_status NOT NULL,
    -- Seller, buyer, vehicle, lines and currency as they were at issue.
    snapshot jsonb NOT NULL,
    logo_media_id uuid REFERENCES media,
    qr_payload text,
    xml text,
    xml_hash text,
    UNIQUE (workshop_id, id),
    UNIQUE (workshop_id, sequence_number),
    FOREIGN KEY (workshop_id, work_order_id) REFERENCES work_orders (workshop_id, id),
    FOREIGN KEY (workshop_id, customer_id) REFERENCES customers (workshop_id, id),
    FOREIGN KEY (workshop_id, original_invoice_id) REFERENCES invoices (workshop_id, id),
    CHECK ((kind = 'credit_note') = (original_invoice_id IS NOT NULL)),
    CHECK (kind = 'final' OR status IN ('paid', 'void'))
-- Moves the snapshot and the XML out of the row, which keeps lists and sums on few pages.
) WITH (toast_tuple_target = 512);
CREATE UNIQUE INDEX ON invoices (workshop_id, work_order_id) WHERE kind = 'final' AND status <> 'void';
CREATE INDEX ON invoices (workshop_id, work_order_id);
CREATE INDEX ON invoices (workshop_id, customer_id, sequence_number DESC);
CREATE INDEX ON invoices (workshop_id, due_date) INCLUDE (balance)
    WHERE status IN ('unpaid', 'partial');
CREATE INDEX ON invoices (workshop_id, sequence_number) WHERE status IN ('unpaid', 'partial');
CREATE INDEX ON invoices (workshop_id, sequence_number) WHERE status = 'void';
CREATE INDEX ON invoices (workshop_id, kind, sequence_number) WHERE kind <> 'final';
CREATE INDEX ON invoices (workshop_id, issued_at)
    INCLUDE (kind, total, reported_revenue, reported_tax, reported_parts_revenue);

-- The filter of the invoice list and of every figure that opens it. A null argument matches all.
-- _matching_customer_ids, where given, are the customers that _search_pattern matches.
CREATE FUNCTION filter_invoices(
    _workshop_id uuid, _is_open boolean, _due_from date, _due_to date, _status invoice_status,
    _kind invoice_kind, _start timestamptz, _end timestamptz, _customer_id uuid,
    _work_order_id uuid, _search_pattern text, _search_number int, _matching_customer_ids uuid[]
) RETURNS SETOF invoices LANGUAGE sql STABLE AS $$
    SELECT * FROM invoices
    WHERE workshop_id = _workshop_id
        AND (NOT _is_open OR status IN ('unpaid', 'partial'))
        AND (_due_from IS NULL OR due_date >= _due_from)
        AND (_due_to IS NULL OR due_date <= _due_to)
        AND (_status IS NULL OR (status = _status AND kind <> 'credit_note'))
        AND (_kind IS NULL OR kind = _kind)
        AND (_start IS NULL OR issued_at >= _start)
        AND (_end IS NULL OR issued_at < _end)
        AND (_customer_id IS NULL OR customer_id = _customer_id)
        AND (_work_order_id IS NULL OR work_order_id = _work_order_id)
        AND (_search_pattern IS NULL OR sequence_number = _search_number
            OR CASE WHEN _matching_customer_ids IS NULL
                THEN (SELECT search_text FROM customers c WHERE c.id = customer_id) LIKE _search_pattern
                ELSE customer_id = ANY (_matching_customer_ids) END)
$$;

CREATE FUNCTION reject_invoice_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    -- Generated columns are listed because a BEFORE trigger sees them as null.
    mutable_columns text[] := ARRAY['paid', 'balance', 'billed_amount', 'status'];
BEGIN
    IF to_jsonb(NEW) - mutable_columns <> to_jsonb(OLD) - mutable_columns THEN
        RAISE EXCEPTION 'only paid and status of invoice % can change', OLD.number;
    END IF;
    RETURN NEW;
END $$;
CREATE TRIGGER immutable_content BEFORE UPDATE ON invoices
    FOR EACH ROW EXECUTE FUNCTION reject_invoice_change();
CREATE TRIGGER append_only BEFORE DELETE ON invoices
    FOR EACH ROW EXECUTE FUNCTION reject_row_change();

CREATE TABLE payments (
    id uuid PRIMARY KEY,
    workshop_id uuid NOT NULL,
    invoice_id uuid NOT NULL,
    kind payment_kind NOT NULL,
    -- Signed: negative for a reversal or refund, so collections are a plain sum.
    amount numeric(15, 3) NOT NULL CHECK (amount <> 0 AND (amount > 0) = (kind = 'payment')),
    method payment_method NOT NULL,
    receipt_no text NOT NULL,
    -- The payment that a reversal or refund undoes.
    original_payment_id uuid UNIQUE,
    reason text,
    actor_user_id uuid REFERENCES users,
    received_at timestamptz NOT NULL,
    UNIQUE (workshop_id, id),
    UNIQUE (workshop_id, receipt_no),
    FOREIGN KEY (workshop_id, invoice_id) REFERENCES invoices (workshop_id, id),
    FOREIGN KEY (workshop_id, original_payment_id) REFERENCES payments (workshop_id, id),
    CHECK ((kind = 'payment') = (original_payment_id IS NULL))
);
CREATE INDEX ON payments (workshop_id, invoice_id);
CREATE INDEX ON payments (workshop_id, received_at, id) INCLUDE (amount, method);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON payments
    FOR EACH ROW EXECUTE FUNCTION reject_row_change();

-- The filter of the payment list and of every figure that opens it. A null argument matches all.
CREATE FUNCTION filter_payments(
    _workshop_id uuid, _start timestamptz, _end timestamptz, _method payment_method
) RETURNS SETOF payments LANGUAGE sql STABLE AS $$
    SELECT * FROM payments
    WHERE workshop_id = _workshop_id
        AND (_start IS NULL OR received_at >= _start)
        AND (_end IS NULL OR received_at < _end)
        AND (_method IS NULL OR method = _method)
$$;
