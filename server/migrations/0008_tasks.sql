CREATE TYPE task_status AS ENUM ('todo', 'started', 'done', 'cancelled');

CREATE TABLE tasks (
    id uuid PRIMARY KEY,
    workshop_id uuid NOT NULL,
    work_order_id uuid NOT NULL,
    line_id uuid,
    technician_id uuid,
    description text NOT NULL,
    description_ar text,
    status task_status NOT NULL DEFAULT 'todo',
    started_at timestamptz,
    done_at timestamptz,
    -- Time of the finished work intervals; a started task adds the time since started_at.
    worked_seconds int NOT NULL DEFAULT 0 CHECK (worked_seconds >= 0),
    -- The part of worked_seconds from before the current technician took the task.
    inherited_seconds int NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL,
    UNIQUE (workshop_id, id),
    FOREIGN KEY (workshop_id, work_order_id) REFERENCES work_orders (workshop_id, id),
    FOREIGN KEY (workshop_id, line_id) REFERENCES estimate_lines (workshop_id, id),
    FOREIGN KEY (workshop_id, technician_id) REFERENCES memberships (workshop_id, id),
    CHECK ((status = 'done') = (done_at IS NOT NULL))
);
CREATE INDEX ON tasks (workshop_id, work_order_id);
CREATE INDEX ON tasks (workshop_id, line_id) WHERE line_id IS NOT NULL;
CREATE INDEX ON tasks (workshop_id, technician_id) WHERE status IN ('todo', 'started');
CREATE INDEX ON tasks (workshop_id, done_at) INCLUDE (technician_id, worked_seconds, inherited_seconds)
    WHERE status = 'done';
