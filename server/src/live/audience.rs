//! Decides who may hear of a change. It reads roles and assignments anew for each one.

use std::collections::HashSet;

use sqlx::PgConnection;
use uuid::Uuid;

use crate::http::staff::{ACCOUNTANT, ANY_ROLE, Member, RECEPTION, STOREKEEPER};
use crate::infra::changes::{Change, ChangeSubject};

/// User ids.
#[derive(Default)]
pub struct Audience {
    pub staff: Vec<Uuid>,
    pub customers: Vec<Uuid>,
    /// Technicians from whom the order was just taken. They learn only that their list changed.
    pub former_assignees: Vec<Uuid>,
    /// Users whose own membership changed.
    pub changed_members: Vec<Uuid>,
}

impl Audience {
    pub fn list_user_ids(&self) -> HashSet<Uuid> {
        let groups = [
            &self.staff,
            &self.customers,
            &self.former_assignees,
            &self.changed_members,
        ];
        groups.into_iter().flatten().copied().collect()
    }
}

pub async fn load_audience(
    connection: &mut PgConnection,
    change: &Change,
) -> sqlx::Result<Audience> {
    let workshop_id = change.workshop_id;
    let mut audience = Audience::default();
    let mut assignee_ids = Vec::new();
    let role_mask = match change.subject {
        ChangeSubject::Workshop | ChangeSubject::Bulk => {
            audience.changed_members = list_closed_workshop_users(connection, workshop_id).await?;
            ANY_ROLE
        }
        ChangeSubject::Store => ANY_ROLE,
        ChangeSubject::Expenses => ACCOUNTANT,
        ChangeSubject::Membership(id) => {
            audience.changed_members =
                sqlx::query_scalar!("SELECT user_id FROM memberships WHERE id = $1", id)
                    .fetch_all(&mut *connection)
                    .await?;
            // A removal also changes the orders' technicians and the payroll.
            RECEPTION | ACCOUNTANT
        }
        ChangeSubject::Customer(id) => {
            audience.customers = list_linked_users(connection, id).await?;
            RECEPTION | ACCOUNTANT
        }
        ChangeSubject::Billing(id) => {
            audience.customers = load_order_links(connection, workshop_id, id)
                .await?
                .customers;
            RECEPTION | ACCOUNTANT
        }
        ChangeSubject::WorkOrder(id) => {
            let links = load_order_links(connection, workshop_id, id).await?;
            audience.customers = links.customers;
            audience.former_assignees = links.former_assignees;
            assignee_ids = links.assignee_ids;
            RECEPTION
                | ACCOUNTANT
                | if links.has_part_requests {
                    STOREKEEPER
                } else {
                    0
                }
        }
    };

    let members = sqlx::query!(
        "SELECT id, user_id, roles FROM memberships WHERE workshop_id = $1 AND status = 'active'",
        workshop_id,
    )
    .fetch_all(connection)
    .await?;
    for row in members {
        let member = Member {
            id: row.id,
            roles: row.roles,
        };
        if member.has_any_role(role_mask) || assignee_ids.contains(&member.id) {
            audience.staff.push(row.user_id);
        }
    }
    Ok(audience)
}

struct OrderLinks {
    customers: Vec<Uuid>,
    /// Membership ids.
    assignee_ids: Vec<Uuid>,
    former_assignees: Vec<Uuid>,
    has_part_requests: bool,
}

async fn load_order_links(
    connection: &mut PgConnection,
    workshop_id: Uuid,
    work_order_id: Uuid,
) -> sqlx::Result<OrderLinks> {
    sqlx::query_as!(
        OrderLinks,
        r#"WITH events AS (
               SELECT id, kind, membership_id FROM work_order_events
               WHERE workshop_id = $1 AND work_order_id = $2)
           SELECT ARRAY(
                   SELECT user_id FROM portal_work_orders
                   WHERE workshop_id = $1 AND work_order_id = $2 AND user_id IS NOT NULL
               ) AS "customers!",
               array_remove(ARRAY(
                   SELECT technician_id FROM work_orders WHERE workshop_id = $1 AND id = $2
                   UNION SELECT technician_id FROM tasks WHERE workshop_id = $1 AND work_order_id = $2
               ), NULL) AS "assignee_ids!",
               ARRAY(
                   SELECT m.user_id FROM events e JOIN memberships m ON m.id = e.membership_id
                   WHERE (SELECT kind FROM events ORDER BY id DESC LIMIT 1)
                       IN ('technician_assigned', 'task_assigned')
               ) AS "former_assignees!",
               EXISTS (SELECT FROM part_requests WHERE workshop_id = $1 AND work_order_id = $2)
                   AS "has_part_requests!""#,
        workshop_id,
        work_order_id,
    )
    .fetch_one(connection)
    .await
}

async fn list_linked_users(
    connection: &mut PgConnection,
    customer_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"SELECT linked_user_id AS "user_id!" FROM customers
           WHERE id = $1 AND linked_user_id IS NOT NULL"#,
        customer_id,
    )
    .fetch_all(connection)
    .await
}

/// Closing a workshop removes all its members with one change.
async fn list_closed_workshop_users(
    connection: &mut PgConnection,
    workshop_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT m.user_id FROM workshops w JOIN memberships m ON m.workshop_id = w.id
         WHERE w.id = $1 AND w.closed_at IS NOT NULL",
        workshop_id,
    )
    .fetch_all(connection)
    .await
}
