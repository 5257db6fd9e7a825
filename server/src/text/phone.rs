use phonenumber::Mode;

use super::normalization::convert_digits_to_ascii;

/// Returns `phone` in E.164, reading a national number by `country`, or as typed if it is invalid.
pub fn normalize_phone(phone: &str, country: Option<&str>) -> String {
    let country = country.and_then(|country| country.parse().ok());
    match phonenumber::parse(country, convert_digits_to_ascii(phone)) {
        Ok(number) if number.is_valid() => number.format().mode(Mode::E164).to_string(),
        _ => phone.trim().to_owned(),
    }
}

/// Returns the ways that people type a normalized `phone`, for its search text.
pub fn list_phone_spellings(phone: &str) -> Vec<String> {
    match phonenumber::parse(None, phone) {
        Ok(number) => vec![
            format!("00{phone}"),
            number.format().mode(Mode::National).to_string(),
        ],
        Err(_) => vec![phone.to_owned()],
    }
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
