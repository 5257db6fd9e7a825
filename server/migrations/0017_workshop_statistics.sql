-- A cached plan assumes a workshop of average size. Among thousands of nearly empty workshops that
-- is a row or two, and the resulting nested loops take seconds for a large one. Fixing the number
-- of distinct workshops makes every cached plan assume a tenth of the table, or the largest
-- workshop's share if that is less. A later table with a workshop_id needs the same setting.
DO $$
DECLARE
    table_name text;
BEGIN
    FOR table_name IN
        SELECT c.relname FROM pg_class c JOIN pg_attribute a ON a.attrelid = c.oid
        WHERE c.relkind = 'r' AND c.relnamespace = current_schema()::regnamespace
            AND a.attname = 'workshop_id'
    LOOP
        EXECUTE format('ALTER TABLE %I ALTER workshop_id SET (n_distinct = 10)', table_name);
    END LOOP;
END $$;
