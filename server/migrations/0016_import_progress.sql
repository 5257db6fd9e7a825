-- The latest import of each workshop. It is written outside the import's transaction, so that
-- every server instance can read it before the commit.
CREATE TABLE import_progress (
    workshop_id uuid PRIMARY KEY REFERENCES workshops,
    progress_key text NOT NULL,
    processed_row_count int NOT NULL,
    total_row_count int NOT NULL
);
