use miftah_server::money::{Currency, PricedLine, calculate_line_total, calculate_totals};
use rust_decimal::Decimal;
use serde::Deserialize;
use serde_json::{Value, json};

/// The app's `calculateTotals` is tested with the same file.
const CASES_JSON: &str = include_str!("../../totals_cases.json");

#[derive(Deserialize)]
struct TotalsCase {
    name: String,
    currency: String,
    tax_rate: Decimal,
    #[serde(default)]
    discount: Decimal,
    lines: Vec<CaseLine>,
    expected: Value,
}

#[derive(Deserialize)]
struct CaseLine {
    qty: Decimal,
    unit_price: Decimal,
    taxable: bool,
}

#[test]
fn calculate_totals_matches_shared_cases() {
    for case in serde_json::from_str::<Vec<TotalsCase>>(CASES_JSON).unwrap() {
        let currency = Currency::new(&case.currency);
        let price_line = |line: &CaseLine| PricedLine {
            line_total: calculate_line_total(&currency, line.qty, line.unit_price),
            taxable: line.taxable,
        };
        let lines: Vec<PricedLine> = case.lines.iter().map(price_line).collect();

        let totals =
            calculate_totals(&currency, lines.clone(), case.tax_rate, case.discount).unwrap();

        let line_totals: Vec<_> = lines
            .iter()
            .map(|line| currency.to_money(line.line_total))
            .collect();
        let actual = json!({
            "line_totals": line_totals,
            "subtotal": currency.to_money(totals.subtotal),
            "tax": currency.to_money(totals.tax),
            "total": currency.to_money(totals.total),
        });
        assert_eq!(actual, case.expected, "{}", case.name);
    }
}
