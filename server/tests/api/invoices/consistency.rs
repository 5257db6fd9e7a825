//! Random orders, checked against a model that works in integer halalas.

use rand::rngs::StdRng;
use rand::{Rng, SeedableRng};
use rust_decimal::Decimal;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::estimates::create_approved_order;
use crate::support::invoices::{
    get_invoice, get_january_figures, get_texts, pay_invoice, record_prepayment, send_invoice,
    send_reversal, void_invoice,
};
use crate::support::{ApiClient, create_test_workshop};

const SEED: u64 = 20_270_110;
const ORDER_COUNT: usize = 40;
const TAX_PERCENT: i64 = 15;

#[derive(Default)]
struct ExpectedFigures {
    revenue: i64,
    tax: i64,
    collections: i64,
    unpaid: i64,
}

struct RandomOrder {
    order: Value,
    subtotal: i64,
    taxable_subtotal: i64,
}

fn divide_half_up(dividend: i64, divisor: i64) -> i64 {
    (2 * dividend + divisor) / (2 * divisor)
}

fn format_halalas(halalas: i64) -> String {
    Decimal::new(halalas, 2).to_string()
}

async fn create_random_order(owner: &ApiClient, rng: &mut StdRng) -> RandomOrder {
    let (mut lines, mut subtotal, mut taxable_subtotal) = (Vec::new(), 0, 0);
    for _ in 0..rng.random_range(1..=6) {
        let qty_thousandths = rng.random_range(100..=9_000);
        let unit_price = rng.random_range(100..=200_000);
        let taxable = rng.random_bool(0.7);
        let line_total = divide_half_up(qty_thousandths * unit_price, 1000);
        subtotal += line_total;
        taxable_subtotal += line_total * i64::from(taxable);
        lines.push(json!({
            "kind": "labour", "description": "Service", "qty": Decimal::new(qty_thousandths, 3),
            "unit_price": format_halalas(unit_price), "taxable": taxable,
        }));
    }
    let order = create_approved_order(owner, lines.into()).await;
    RandomOrder {
        order,
        subtotal,
        taxable_subtotal,
    }
}

/// Pays up to three random parts of `balance`, reverses some, and returns what stays paid.
async fn pay_randomly(owner: &ApiClient, rng: &mut StdRng, invoice: &Value, balance: i64) -> i64 {
    let mut paid = 0;
    for _ in 0..rng.random_range(0..=3) {
        let amount = rng.random_range(1..=balance + 1).min(balance - paid);
        if amount == 0 {
            break;
        }
        let payment = pay_invoice(owner, invoice, &format_halalas(amount)).await;
        if rng.random_bool(0.2) {
            send_reversal(owner, &payment).await.expect_ok();
        } else {
            paid += amount;
        }
    }
    paid
}

async fn bill_random_order(owner: &ApiClient, rng: &mut StdRng, expected: &mut ExpectedFigures) {
    let RandomOrder {
        order,
        subtotal,
        taxable_subtotal,
    } = create_random_order(owner, rng).await;
    let discount = rng.random_range(0..=subtotal / 2) * i64::from(rng.random_bool(0.5));
    let taxable_amount = taxable_subtotal - divide_half_up(discount * taxable_subtotal, subtotal);
    let tax = divide_half_up(taxable_amount * TAX_PERCENT, 100);
    let total = subtotal - discount + tax;

    let prepayment_limit = if taxable_subtotal > 0 {
        taxable_amount + tax
    } else {
        total
    };
    let prepaid = rng.random_range(1..=prepayment_limit) * i64::from(rng.random_bool(0.4));
    if prepaid > 0 {
        record_prepayment(owner, &order, &format_halalas(prepaid)).await;
    }
    let body = json!({ "discount_amount": format_halalas(discount) });
    let invoice = send_invoice(owner, &order, body).await.expect_ok();
    let paid = pay_randomly(owner, rng, &invoice, total - prepaid).await;
    let balance = total - prepaid - paid;
    assert_eq!(
        get_texts(
            &get_invoice(owner, &invoice).await,
            ["subtotal", "tax", "total", "paid", "balance"]
        ),
        [subtotal, tax, total, paid, balance].map(format_halalas),
    );

    expected.collections += prepaid;
    if rng.random_bool(0.25) {
        void_invoice(owner, &invoice).await;
        let prepaid_tax = divide_half_up(prepaid * TAX_PERCENT, 100 + TAX_PERCENT);
        expected.tax += prepaid_tax * i64::from(taxable_subtotal > 0);
    } else {
        expected.revenue += subtotal - discount;
        expected.tax += tax;
        expected.collections += paid;
        expected.unpaid += balance;
    }
}

#[sqlx::test]
async fn lines_tax_payments_and_reports_agree_for_random_orders(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let mut rng = StdRng::seed_from_u64(SEED);
    let mut expected = ExpectedFigures::default();

    for _ in 0..ORDER_COUNT {
        bill_random_order(owner, &mut rng, &mut expected).await;

        assert_eq!(
            get_january_figures(owner).await,
            [expected.revenue, expected.tax, expected.collections].map(format_halalas)
        );
        let unpaid_invoices = owner.get("/invoices?status=unpaid").await.expect_ok();
        assert_eq!(
            unpaid_invoices["total_amount"],
            format_halalas(expected.unpaid)
        );
    }
}
