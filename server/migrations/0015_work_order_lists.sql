CREATE TYPE work_order_view AS ENUM (
    'open', 'delivered_today', 'late', 'awaiting_estimate', 'stalled_estimate', 'unassigned_tasks',
    'ready_to_invoice', 'delivered_without_invoice'
);
CREATE TYPE estimate_state AS ENUM ('awaiting', 'approved', 'declined', 'expired', 'withdrawn');
CREATE TYPE assignment_kind AS ENUM ('inspection', 'task');

-- The newest estimate of an order that was put to the customer; no row if there is none.
CREATE FUNCTION find_latest_estimate(o work_orders, at_time timestamptz)
RETURNS TABLE (state estimate_state, viewed_at timestamptz) LANGUAGE sql STABLE
BEGIN ATOMIC
    SELECT CASE
            WHEN e.status = 'expired' THEN 'withdrawn'
            WHEN e.status = 'sent' AND e.expires_at <= at_time THEN 'expired'
            WHEN e.status = 'sent' THEN 'awaiting'
            WHEN e.approved_line_count = 0 THEN 'declined'
            ELSE 'approved'
        END::estimate_state,
        e.viewed_at
    FROM estimates e
    WHERE e.workshop_id = o.workshop_id AND e.work_order_id = o.id AND e.status <> 'draft'
    ORDER BY e.status = 'sent' DESC, e.version DESC LIMIT 1;
END;

CREATE FUNCTION is_work_order_late(o work_orders, at_time timestamptz)
RETURNS boolean LANGUAGE sql STABLE
RETURN o.closed_at IS NULL AND o.stage <> 'ready' AND o.promised_at IS NOT NULL
    AND o.promised_at < at_time;

CREATE FUNCTION is_awaiting_estimate(o work_orders) RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN o.stage = 'inspecting' AND o.inspection_finished_at IS NOT NULL;

-- The one definition of each work order list and of its count. A null argument filters nothing.
-- The planner inlines the function and keeps only the branch of the given view.
-- p_matching_*_ids, where given, are the records that p_pattern matches.
CREATE FUNCTION filter_work_orders(
    p_workshop_id uuid, p_view work_order_view, p_now timestamptz, p_day_start timestamptz,
    p_stage stage = NULL, p_customer_id uuid = NULL, p_vehicle_id uuid = NULL,
    p_pattern text = NULL, p_number int = NULL,
    p_matching_customer_ids uuid[] = NULL, p_matching_vehicle_ids uuid[] = NULL
) RETURNS TABLE (id uuid, number int) LANGUAGE sql STABLE
BEGIN ATOMIC
    SELECT o.id, o.number FROM work_orders o
    WHERE o.workshop_id = p_workshop_id
        AND (p_stage IS NULL OR o.stage = p_stage)
        AND (p_customer_id IS NULL OR o.customer_id = p_customer_id)
        AND (p_vehicle_id IS NULL OR o.vehicle_id = p_vehicle_id)
        AND (p_pattern IS NULL OR o.number = p_number
            OR CASE WHEN p_matching_vehicle_ids IS NULL
                THEN (SELECT search_text FROM vehicles WHERE id = o.vehicle_id) LIKE p_pattern
                ELSE o.vehicle_id = ANY (p_matching_vehicle_ids) END
            OR CASE WHEN p_matching_customer_ids IS NULL
                THEN (SELECT contact_search_text FROM customers WHERE id = o.customer_id) LIKE p_pattern
                ELSE o.customer_id = ANY (p_matching_customer_ids) END)
        AND CASE p_view
            WHEN 'open' THEN o.closed_at IS NULL
            WHEN 'delivered_today' THEN o.stage = 'delivered' AND o.closed_at >= p_day_start
            WHEN 'late' THEN is_work_order_late(o, p_now)
            WHEN 'awaiting_estimate' THEN is_awaiting_estimate(o)
            WHEN 'stalled_estimate' THEN o.closed_at IS NULL AND NOT o.has_invoice
                AND o.stage >= 'awaiting_approval' AND EXISTS (
                    SELECT FROM find_latest_estimate(o, p_now) e
                    WHERE e.state = 'expired' OR (o.stage = 'awaiting_approval' AND e.state <> 'awaiting'))
            WHEN 'unassigned_tasks' THEN o.closed_at IS NULL AND (
                (o.stage = 'checked_in' AND o.technician_id IS NULL) OR o.id IN (
                    SELECT t.work_order_id FROM tasks t
                    WHERE t.workshop_id = p_workshop_id AND t.technician_id IS NULL
                        AND t.status IN ('todo', 'started')))
            WHEN 'ready_to_invoice' THEN o.stage = 'ready' AND NOT o.has_invoice
            WHEN 'delivered_without_invoice' THEN o.stage = 'delivered' AND NOT o.has_invoice
            ELSE true
        END;
END;

-- A technician's open tasks and inspections, and those done since p_day_start. An inspection has
-- the id of its order.
CREATE FUNCTION list_assignments(p_workshop_id uuid, p_technician_id uuid, p_day_start timestamptz)
RETURNS TABLE (id uuid, work_order_id uuid, kind assignment_kind, status task_status)
LANGUAGE sql STABLE
BEGIN ATOMIC
    SELECT t.id, t.work_order_id, 'task'::assignment_kind, t.status FROM tasks t
    WHERE t.workshop_id = p_workshop_id AND t.technician_id = p_technician_id
        AND (t.status IN ('todo', 'started') OR (t.status = 'done' AND t.done_at >= p_day_start))
    UNION ALL
    SELECT o.id, o.id, 'inspection'::assignment_kind,
        CASE o.stage WHEN 'checked_in' THEN 'todo' ELSE 'started' END::task_status
    FROM work_orders o
    WHERE o.workshop_id = p_workshop_id AND o.technician_id = p_technician_id
        AND o.stage IN ('checked_in', 'inspecting') AND o.inspection_finished_at IS NULL
    UNION ALL
    SELECT o.id, o.id, 'inspection'::assignment_kind, 'done'::task_status FROM work_orders o
    WHERE o.workshop_id = p_workshop_id AND o.technician_id = p_technician_id
        AND o.inspection_finished_at >= p_day_start;
END;
