use phonenumber::{Mode, PhoneNumber};

use super::normalization::convert_digits_to_ascii;

/// Returns `phone` in E.164, reading a national number by `country`, or as typed if it is invalid.
pub fn normalize_phone(phone: &str, country: Option<&str>) -> String {
    match parse_phone(phone, country) {
        Some(number) => number.format().mode(Mode::E164).to_string(),
        None => phone.trim().to_owned(),
    }
}

/// Returns the ways that people type a normalized `phone`, for its search text.
pub fn list_phone_spellings(phone: &str) -> Vec<String> {
    match parse_phone(phone, None) {
        Some(number) => vec![
            format!("00{phone}"),
            number.format().mode(Mode::National).to_string(),
        ],
        None => vec![phone.to_owned()],
    }
}

fn parse_phone(phone: &str, country: Option<&str>) -> Option<PhoneNumber> {
    let country = country.and_then(|country| country.parse().ok());
    let number = phonenumber::parse(country, convert_digits_to_ascii(phone)).ok()?;
    number.is_valid().then_some(number)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn normalize_phone_reads_national_number_in_arabic_digits() {
        assert_eq!(normalize_phone("٠٥٠١٢٣٤٥٦٧", Some("SA")), "+966501234567");
    }

    #[test]
    fn normalize_phone_keeps_invalid_number_as_typed() {
        assert_eq!(normalize_phone("ext. 12", Some("SA")), "ext. 12");
    }
}
