CREATE TYPE staff_role AS ENUM ('owner', 'reception', 'technician', 'storekeeper', 'accountant');
CREATE TYPE membership_status AS ENUM ('pending', 'active', 'removed');
CREATE TYPE odometer_unit AS ENUM ('km', 'mi');
CREATE TYPE counter_kind AS ENUM ('work_order', 'invoice', 'receipt', 'supplier_order');

CREATE TABLE workshops (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    code text NOT NULL UNIQUE CHECK (length(code) = 8),
    country text CHECK (length(country) = 2),
    currency text NOT NULL CHECK (length(currency) = 3),
    -- Set by the first document that states an amount. It fixes the currency and the country.
    is_currency_locked boolean NOT NULL DEFAULT false,
    tax_name text NOT NULL,
    tax_rate numeric(6, 3) NOT NULL CHECK (tax_rate BETWEEN 0 AND 100),
    tax_number text,
    commercial_registration text,
    time_zone text NOT NULL,
    odometer_unit odometer_unit NOT NULL,
    locale locale NOT NULL,
    phone text,
    building_number text,
    street text,
    district text,
    city text,
    postal_code text,
    logo_media_id uuid,
    created_at timestamptz NOT NULL,
    closed_at timestamptz
);

CREATE TABLE memberships (
    id uuid PRIMARY KEY,
    workshop_id uuid NOT NULL REFERENCES workshops,
    user_id uuid NOT NULL REFERENCES users,
    roles staff_role[] NOT NULL,
    status membership_status NOT NULL,
    monthly_base numeric(15, 3) CHECK (monthly_base >= 0),
    -- When the member last stopped being active.
    left_at timestamptz,
    created_at timestamptz NOT NULL,
    UNIQUE (workshop_id, id),
    UNIQUE (workshop_id, user_id),
    CHECK (status <> 'active' OR cardinality(roles) > 0)
);
CREATE INDEX ON memberships (user_id);

-- One row per number series, locked by the transaction that takes a number, so series are gapless.
CREATE TABLE counters (
    workshop_id uuid NOT NULL REFERENCES workshops,
    kind counter_kind NOT NULL,
    value int NOT NULL,
    PRIMARY KEY (workshop_id, kind)
);

CREATE TABLE media (
    id uuid PRIMARY KEY,
    workshop_id uuid NOT NULL REFERENCES workshops,
    content_type text NOT NULL,
    byte_count bigint NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (workshop_id, id)
);
ALTER TABLE workshops ADD FOREIGN KEY (id, logo_media_id) REFERENCES media (workshop_id, id);

CREATE TABLE media_usage (
    workshop_id uuid PRIMARY KEY REFERENCES workshops,
    byte_count bigint NOT NULL CHECK (byte_count >= 0)
);

-- Sign-ins have no workshop_id; document actions do.
CREATE TABLE audit_log (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    workshop_id uuid REFERENCES workshops,
    user_id uuid REFERENCES users,
    action text NOT NULL,
    record_id uuid,
    occurred_at timestamptz NOT NULL
);
CREATE INDEX ON audit_log (workshop_id, id);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON audit_log
    FOR EACH ROW EXECUTE FUNCTION reject_row_change();
