use std::collections::BTreeSet;

use sqlx::PgPool;
use uuid::Uuid;

use super::operations::list_operations;
use super::permissions::{Permission, STAFF_ROLES, find_permission, list_permissions};
use crate::support::{ApiClient, TestApp, create_test_workshop};

/// Ends the workshop, and with it every later check.
const LAST_OPERATION_ID: &str = "close_workshop";

/// Sends the operations that `is_selected` picks, with ids of no record, and returns those for which
/// getting `refusal_status` differs from what `is_refused` expects.
async fn list_mismatches(
    client: &ApiClient,
    refusal_status: u16,
    is_selected: impl Fn(Permission) -> bool,
    is_refused: impl Fn(Permission) -> bool,
) -> Vec<String> {
    let mut operations = list_operations();
    operations.sort_by_key(|operation| operation.id == LAST_OPERATION_ID);
    let mut mismatches = Vec::new();
    for operation in operations {
        let Some(permission) = find_permission(operation.id).filter(|found| is_selected(*found))
        else {
            continue;
        };
        let request = operation.build_request(&mut |_, _| Some(Uuid::new_v4().to_string()));
        let status = request.send(client).await.status;
        if status.is_server_error() || (status == refusal_status) != is_refused(permission) {
            mismatches.push(format!("{} gave {status}", operation.id));
        }
    }
    mismatches
}

fn is_staff_only(permission: Permission) -> bool {
    matches!(permission, Permission::Staff(_))
}

async fn assert_all_refused(client: &ApiClient, status: u16) {
    assert_eq!(
        list_mismatches(client, status, is_staff_only, |_| true).await,
        [""; 0]
    );
}

#[test]
fn every_operation_has_a_permission() {
    let documented: BTreeSet<_> = list_operations()
        .iter()
        .map(|operation| operation.id)
        .collect();
    let listed: BTreeSet<_> = list_permissions()
        .map(|(operation_id, _)| operation_id)
        .collect();

    let difference: Vec<&str> = documented.symmetric_difference(&listed).copied().collect();
    assert_eq!(difference, [""; 0]);
}

#[sqlx::test]
async fn each_role_is_refused_exactly_the_operations_of_other_roles(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;

    for role in STAFF_ROLES {
        let client = workshop.add_member(role).await.client;
        let is_refused =
            |permission| matches!(permission, Permission::Staff(roles) if !roles.contains(role));
        let mismatches = list_mismatches(&client, 403, is_staff_only, is_refused).await;
        assert_eq!(mismatches, [""; 0], "as {role}");
    }
}

#[sqlx::test]
async fn owner_is_refused_no_operation(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    assert_eq!(
        list_mismatches(&owner, 403, is_staff_only, |_| false).await,
        [""; 0]
    );
}

#[sqlx::test]
async fn pending_member_is_refused_every_staff_operation(pool: PgPool) {
    let member = create_test_workshop(pool)
        .await
        .add_pending_member("Anas")
        .await;

    assert_all_refused(&member.client, 403).await;
}

#[sqlx::test]
async fn removed_member_is_refused_every_staff_operation(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let member = workshop.add_member("owner").await;
    workshop
        .remove_member(&member.membership_id)
        .await
        .expect_ok();

    assert_all_refused(&member.client, 403).await;
}

#[sqlx::test]
async fn non_member_does_not_find_the_workshop(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let user = workshop.app.create_user("Omar").await;

    assert_all_refused(&user.with_workshop(&workshop.id), 404).await;
}

#[sqlx::test]
async fn request_without_session_is_unauthorized(pool: PgPool) {
    let client = TestApp::new(pool).anonymous;
    let needs_session = |permission| permission != Permission::Anyone;

    assert_eq!(
        list_mismatches(&client, 401, needs_session, |_| true).await,
        [""; 0]
    );
}
