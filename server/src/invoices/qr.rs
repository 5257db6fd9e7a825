//! The payload of a Saudi document's QR code.

use anyhow::Context;
use base64::Engine;
use base64::prelude::BASE64_STANDARD;
use jiff::Timestamp;
use rust_decimal::Decimal;

use crate::money::Currency;

/// Encodes five fields, each as a tag byte, a length byte and UTF-8 text, and then as Base64.
pub fn build_qr_payload(
    seller_name: &str,
    tax_number: &str,
    issued_at: Timestamp,
    total: Decimal,
    tax: Decimal,
) -> anyhow::Result<String> {
    let riyal = Currency::new("SAR");
    let values = [
        seller_name,
        tax_number,
        &issued_at.strftime("%Y-%m-%dT%H:%M:%SZ").to_string(),
        &riyal.to_money(total).to_string(),
        &riyal.to_money(tax).to_string(),
    ];
    let mut payload = Vec::new();
    for (tag, value) in (1u8..).zip(values) {
        let byte_count = u8::try_from(value.len())
            .with_context(|| format!("QR field {tag} has {} bytes", value.len()))?;
        payload.extend([tag, byte_count]);
        payload.extend(value.as_bytes());
    }
    Ok(BASE64_STANDARD.encode(payload))
}

#[cfg(test)]
mod tests {
    use rust_decimal::dec;

    use super::*;

    const TAX_NUMBER: &str = "310122393500003";

    #[test]
    fn build_qr_payload_matches_zatca_example() {
        let time = "2022-04-25T15:30:00Z".parse().unwrap();
        let payload = build_qr_payload("Bobs Records", TAX_NUMBER, time, dec!(1000), dec!(150));
        assert_eq!(
            payload.unwrap(),
            "AQxCb2JzIFJlY29yZHMCDzMxMDEyMjM5MzUwMDAwMwMUMjAyMi0wNC0yNVQxNTozMDowMFoEBzEwMDAuMDAFBjE1MC4wMA=="
        );
    }

    #[test]
    fn build_qr_payload_counts_bytes_and_drops_second_fraction() {
        let time = "2027-01-10T09:30:00.987Z".parse().unwrap();
        let payload = build_qr_payload("ورشة النور", TAX_NUMBER, time, dec!(230), dec!(30));
        assert_eq!(
            payload.unwrap(),
            "ARPZiNix2LTYqSDYp9mE2YbZiNixAg8zMTAxMjIzOTM1MDAwMDMDFDIwMjctMDEtMTBUMDk6MzA6MDBaBAYyMzAuMDAFBTMwLjAw"
        );
    }
}
