use miftah_dev::api_client::ApiResponse;
use serde_json::json;
use sqlx::PgPool;

use super::operations::{Location, list_operations};
use super::permissions::{Permission, find_permission};
use super::records::create_records;
use crate::support::{TestWorkshop, create_test_workshop};

/// A list that is filtered by another workshop's id may answer with no rows.
fn is_isolated(location: Location, response: &ApiResponse) -> bool {
    let is_empty_list = || response.status == 200 && response.parse_json()["items"] == json!([]);
    response.status == 404 || (location == Location::Query && is_empty_list())
}

/// Sends each operation once per id slot at `location`, with another workshop's id in that slot and
/// the caller's own in the other required ones. Returns the requests that were not refused as unknown.
async fn list_isolation_failures(pool: PgPool, location: Location) -> Vec<String> {
    let workshop = create_test_workshop(pool).await;
    let own_ids = create_records(&workshop).await;
    let foreign_ids = create_records(&TestWorkshop::create_saudi(&workshop.app).await).await;

    let mut failures = Vec::new();
    for operation in list_operations() {
        if find_permission(operation.id) == Some(Permission::Anyone) {
            continue;
        }
        for foreign_slot in operation
            .list_id_slots()
            .iter()
            .filter(|slot| slot.location == location)
        {
            let request = operation.build_request(&mut |slot, is_required| {
                if slot == *foreign_slot {
                    return Some(foreign_ids.get_id(operation.id, &slot.name));
                }
                is_required.then(|| own_ids.get_id(operation.id, &slot.name))
            });
            let response = request.send(&workshop.owner).await;
            if !is_isolated(location, &response) {
                let (name, status) = (&foreign_slot.name, response.status);
                failures.push(format!(
                    "{} {name}: {status} {}",
                    operation.id,
                    response.get_text()
                ));
            }
        }
    }
    failures
}

#[sqlx::test]
async fn another_workshops_id_in_the_path_is_not_found(pool: PgPool) {
    assert_eq!(
        list_isolation_failures(pool, Location::Path)
            .await
            .join("\n"),
        ""
    );
}

#[sqlx::test]
async fn another_workshops_id_in_the_body_is_not_found(pool: PgPool) {
    assert_eq!(
        list_isolation_failures(pool, Location::Body)
            .await
            .join("\n"),
        ""
    );
}

#[sqlx::test]
async fn another_workshops_id_in_the_query_selects_nothing(pool: PgPool) {
    assert_eq!(
        list_isolation_failures(pool, Location::Query)
            .await
            .join("\n"),
        ""
    );
}
