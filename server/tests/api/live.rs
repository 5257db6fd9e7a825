use std::time::Duration;

use futures_util::{SinkExt, StreamExt};
use jiff::SignedDuration;
use miftah_server::router::build_router;
use serde_json::{Value, json};
use sqlx::PgPool;
use tokio::net::{TcpListener, TcpStream};
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use crate::support::check_in::{
    check_in_vehicle, create_customer, create_test_order, create_test_vehicle,
};
use crate::support::estimates::{create_sent_estimate, link_customer_account};
use crate::support::invoices::{create_priced_order, issue_invoice};
use crate::support::store::{create_part, create_part_request};
use crate::support::{ApiClient, TestApp, TestWorkshop, create_test_workshop, get_id};

/// Only ends a test that would otherwise hang.
const RECEIVE_TIMEOUT: Duration = Duration::from_secs(60);

/// A socket on a server instance of its own, which shares only the database with the writer's.
struct LiveSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl LiveSocket {
    async fn open(app: &TestApp, subscription: Value) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("ws://{}/live", listener.local_addr().unwrap());
        tokio::spawn(axum::serve(listener, build_router(app.state.clone())).into_future());
        let (mut stream, _) = connect_async(url).await.unwrap();
        stream
            .send(Message::text(subscription.to_string()))
            .await
            .unwrap();
        Self(stream)
    }

    async fn subscribe(app: &TestApp, client: &ApiClient, workshop_id: Option<&str>) -> Self {
        let mut socket = Self::open(app, build_subscription(client, workshop_id)).await;
        assert_eq!(socket.receive_message().await, json!({ "type": "ready" }));
        socket
    }

    async fn subscribe_member(workshop: &TestWorkshop, client: &ApiClient) -> Self {
        Self::subscribe(&workshop.app, client, Some(&workshop.id)).await
    }

    /// Returns the next message other than a heartbeat. A close frame gives `{"close": code}`.
    async fn receive_message(&mut self) -> Value {
        loop {
            let frame = tokio::time::timeout(RECEIVE_TIMEOUT, self.0.next()).await;
            let message: Value = match frame.unwrap().unwrap().unwrap() {
                Message::Close(frame) => json!({ "close": u16::from(frame.unwrap().code) }),
                message => serde_json::from_str(message.to_text().unwrap()).unwrap(),
            };
            if message["type"] != "heartbeat" {
                return message;
            }
        }
    }

    /// Changes arrive in commit order, so a change that every member sees must come next.
    async fn expect_no_change(&mut self, workshop: &TestWorkshop) {
        create_part(&workshop.owner, json!({})).await;
        assert_eq!(
            self.receive_message().await["subject"],
            json!({ "kind": "store" })
        );
    }
}

fn build_subscription(client: &ApiClient, workshop_id: Option<&str>) -> Value {
    json!({ "access_token": client.issue_access_token(), "workshop_id": workshop_id })
}

fn build_change(kind: &str, record: &Value) -> Value {
    json!({ "type": "change", "subject": { "kind": kind, "id": record["id"] } })
}

async fn assign_order(workshop: &TestWorkshop, order: &Value, membership_id: &str) {
    let path = format!("/work-orders/{}", get_id(order));
    let body = json!({ "technician_id": membership_id });
    workshop.owner.patch(path, body).await.expect_ok();
}

#[sqlx::test]
async fn change_on_one_instance_reaches_socket_on_another(pool: PgPool) {
    let workshop = create_test_workshop(pool.clone()).await;
    let other_instance = TestApp::new(pool);
    let mut socket =
        LiveSocket::subscribe(&other_instance, &workshop.owner, Some(&workshop.id)).await;

    let customer = create_customer(&workshop.owner, json!({ "name": "Maha" })).await;

    assert_eq!(
        socket.receive_message().await,
        build_change("customer", &customer)
    );
}

#[sqlx::test]
async fn member_receives_no_change_of_another_workshop(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let other_workshop = TestWorkshop::create_saudi(&workshop.app).await;
    let mut socket = LiveSocket::subscribe_member(&workshop, &workshop.owner).await;

    create_test_order(&other_workshop.owner).await;

    socket.expect_no_change(&workshop).await;
}

#[sqlx::test]
async fn technician_receives_only_changes_of_own_order(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let technician = workshop.add_member("technician").await;
    let colleague = workshop.add_member("technician").await;
    let mut socket = LiveSocket::subscribe_member(&workshop, &technician.client).await;

    let mut orders = Vec::new();
    for assignee in [&colleague, &technician] {
        let vehicle = create_test_vehicle(&workshop.owner).await;
        let fields = json!({ "technician_id": assignee.membership_id });
        orders.push(check_in_vehicle(&workshop.owner, &vehicle, fields).await);
    }

    assert_eq!(
        socket.receive_message().await,
        build_change("work_order", &orders[1])
    );
}

#[sqlx::test]
async fn replaced_technician_receives_refresh_without_id(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let technician = workshop.add_member("technician").await;
    let order = create_test_order(&workshop.owner).await;
    let colleague = workshop.add_member("technician").await;
    let mut socket = LiveSocket::subscribe_member(&workshop, &technician.client).await;

    assign_order(&workshop, &order, &colleague.membership_id).await;

    assert_eq!(socket.receive_message().await, json!({ "type": "refresh" }));
}

#[sqlx::test]
async fn storekeeper_receives_no_change_of_order_without_part_request(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let storekeeper = workshop.add_member("storekeeper").await;
    let mut socket = LiveSocket::subscribe_member(&workshop, &storekeeper.client).await;

    create_test_order(&workshop.owner).await;

    socket.expect_no_change(&workshop).await;
}

#[sqlx::test]
async fn storekeeper_receives_part_request(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let storekeeper = workshop.add_member("storekeeper").await;
    let order = create_test_order(&workshop.owner).await;
    let part_id = create_part(&workshop.owner, json!({})).await;
    let mut socket = LiveSocket::subscribe_member(&workshop, &storekeeper.client).await;

    create_part_request(&workshop.owner, &get_id(&order), &part_id, "1").await;

    assert_eq!(socket.receive_message().await["type"], "change");
}

#[sqlx::test]
async fn customer_receives_only_changes_of_linked_order(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;
    let customer = workshop.app.create_user("Faisal").await;
    sent.open_link(&customer).await;
    let mut socket = LiveSocket::subscribe(&workshop.app, &customer, None).await;

    create_test_order(&workshop.owner).await;
    sent.respond(&workshop.app.anonymous, &[0]).await;

    assert_eq!(
        socket.receive_message().await,
        build_change("work_order", &sent.order)
    );
}

#[sqlx::test]
async fn socket_closes_when_member_is_removed(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let member = workshop.add_member("reception").await;
    let mut socket = LiveSocket::subscribe_member(&workshop, &member.client).await;

    workshop
        .remove_member(&member.membership_id)
        .await
        .expect_ok();

    assert_eq!(socket.receive_message().await, json!({ "close": 4403 }));
}

#[sqlx::test]
async fn pending_member_cannot_subscribe_to_workshop(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let member = workshop.add_pending_member("Yusuf").await;

    let subscription = build_subscription(&member.client, Some(&workshop.id));
    let mut socket = LiveSocket::open(&workshop.app, subscription).await;

    assert_eq!(socket.receive_message().await, json!({ "close": 4403 }));
}

#[sqlx::test]
async fn socket_closes_for_invalid_token(pool: PgPool) {
    let mut socket = LiveSocket::open(&TestApp::new(pool), json!({ "access_token": "x" })).await;

    assert_eq!(socket.receive_message().await, json!({ "close": 4401 }));
}

#[sqlx::test]
async fn socket_with_expired_token_closes_instead_of_receiving_change(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let mut socket = LiveSocket::subscribe_member(&workshop, &workshop.owner).await;

    workshop
        .app
        .clock
        .advance_time(SignedDuration::from_mins(16));
    create_customer(&workshop.owner, json!({ "name": "Maha" })).await;

    assert_eq!(socket.receive_message().await, json!({ "close": 4401 }));
}

#[sqlx::test]
async fn reception_receives_removal_of_a_technician(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let reception = workshop.add_member("reception").await.client;
    let technician_id = workshop.add_member("technician").await.membership_id;
    let mut socket = LiveSocket::subscribe_member(&workshop, &reception).await;

    let path = format!("/memberships/{technician_id}");
    let membership = workshop
        .owner
        .patch(path, json!({ "status": "removed" }))
        .await
        .expect_ok();

    assert_eq!(
        socket.receive_message().await,
        build_change("membership", &membership)
    );
}

#[sqlx::test]
async fn customer_receives_payment_spread_over_their_invoices(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let order = create_priced_order(&workshop.owner, &["200"]).await;
    issue_invoice(&workshop.owner, &order).await;
    let customer = link_customer_account(&workshop, &order).await;
    let mut socket = LiveSocket::subscribe(&workshop.app, &customer, None).await;

    let path = format!(
        "/customers/{}/payments",
        order["customer_id"].as_str().unwrap()
    );
    workshop
        .owner
        .post(path, json!({ "amount": "10", "method": "cash" }))
        .await
        .expect_ok();

    assert_eq!(
        socket.receive_message().await["subject"]["id"],
        order["customer_id"]
    );
}
