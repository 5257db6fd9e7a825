CREATE TYPE appointment_status AS ENUM ('booked', 'arrived', 'cancelled');

CREATE TABLE customers (
    id uuid PRIMARY KEY,
    workshop_id uuid NOT NULL REFERENCES workshops,
    name text NOT NULL,
    phone text,
    email text,
    locale locale NOT NULL,
    tax_number text,
    building_number text,
    street text,
    district text,
    city text,
    postal_code text,
    payment_terms_days int NOT NULL DEFAULT 0 CHECK (payment_terms_days BETWEEN 0 AND 365),
    linked_user_id uuid REFERENCES users,
    link_code text UNIQUE,
    link_code_expires_at timestamptz,
    contact_search_text text NOT NULL,
    vehicle_search_text text NOT NULL DEFAULT '',
    search_text text NOT NULL
        GENERATED ALWAYS AS (contact_search_text || ' ' || vehicle_search_text) STORED,
    created_at timestamptz NOT NULL,
    last_visit_at timestamptz,
    active_at timestamptz NOT NULL GENERATED ALWAYS AS (greatest(created_at, last_visit_at)) STORED,
    UNIQUE (workshop_id, id)
);
CREATE INDEX ON customers (workshop_id, created_at DESC, id DESC);
CREATE INDEX ON customers (workshop_id, active_at DESC, id DESC);
CREATE INDEX ON customers (workshop_id, phone) WHERE phone IS NOT NULL;
CREATE INDEX ON customers (linked_user_id) WHERE linked_user_id IS NOT NULL;
CREATE INDEX ON customers USING gin (workshop_id, search_text gin_trgm_ops);

CREATE TABLE vehicles (
    id uuid PRIMARY KEY,
    workshop_id uuid NOT NULL,
    customer_id uuid NOT NULL,
    plate text,
    vin text,
    make text NOT NULL,
    model text NOT NULL,
    year int CHECK (year BETWEEN 1900 AND 2200),
    colour text,
    search_text text NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (workshop_id, id),
    FOREIGN KEY (workshop_id, customer_id) REFERENCES customers (workshop_id, id) ON DELETE CASCADE,
    CHECK (plate IS NOT NULL OR vin IS NOT NULL)
);
CREATE INDEX ON vehicles (workshop_id, customer_id);
CREATE INDEX ON vehicles (workshop_id, created_at DESC, id DESC);
CREATE INDEX ON vehicles USING gin (workshop_id, search_text gin_trgm_ops);

CREATE TYPE vehicle_summary AS (
    id uuid, plate text, vin text, make text, model text, year smallint, colour text
);
CREATE FUNCTION build_vehicle_summary(v vehicles) RETURNS vehicle_summary LANGUAGE sql IMMUTABLE
RETURN (v.id, v.plate, v.vin, v.make, v.model, v.year, v.colour)::vehicle_summary;

CREATE TABLE appointments (
    id uuid PRIMARY KEY,
    workshop_id uuid NOT NULL,
    customer_id uuid NOT NULL,
    vehicle_id uuid,
    starts_at timestamptz NOT NULL,
    note text,
    status appointment_status NOT NULL DEFAULT 'booked',
    created_at timestamptz NOT NULL,
    UNIQUE (workshop_id, id),
    FOREIGN KEY (workshop_id, customer_id) REFERENCES customers (workshop_id, id) ON DELETE CASCADE,
    FOREIGN KEY (workshop_id, vehicle_id) REFERENCES vehicles (workshop_id, id)
        ON DELETE SET NULL (vehicle_id)
);
CREATE INDEX ON appointments (workshop_id, starts_at, id);
CREATE INDEX ON appointments (workshop_id, customer_id);
CREATE INDEX ON appointments (workshop_id, vehicle_id);

-- The one filter behind the appointment list and its counts. A null status means not cancelled.
CREATE FUNCTION filter_appointments(
    workshop uuid, range_start timestamptz, range_end timestamptz,
    only_status appointment_status, only_customer uuid
) RETURNS SETOF appointments LANGUAGE sql STABLE AS $$
    SELECT * FROM appointments
    WHERE workshop_id = workshop AND starts_at >= range_start
        AND (range_end IS NULL OR starts_at < range_end)
        AND (status = only_status OR (only_status IS NULL AND status <> 'cancelled'))
        AND (only_customer IS NULL OR customer_id = only_customer)
$$;
