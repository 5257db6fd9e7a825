use sqlx::PgPool;

#[sqlx::test]
async fn every_workshop_id_column_has_a_fixed_distinct_count(pool: PgPool) {
    let tables_without_setting: Vec<String> = sqlx::query_scalar(
        "SELECT c.relname::text FROM pg_class c JOIN pg_attribute a ON a.attrelid = c.oid
         WHERE c.relkind = 'r' AND a.attname = 'workshop_id'
             AND ('n_distinct=10' = ANY (a.attoptions)) IS NOT TRUE",
    )
    .fetch_all(&pool)
    .await
    .unwrap();

    assert_eq!(tables_without_setting, Vec::<String>::new());
}
