//! Reads numbers as spreadsheets write them in different regions.

use rust_decimal::Decimal;

use super::models::RowErrorCode;
use crate::money::Currency;
use crate::text::{convert_digits_to_ascii, is_invisible};

/// What people write beside an amount, other than the currency's code.
const CURRENCY_SYMBOLS: [(&str, &[&str]); 12] = [
    (
        "SAR",
        &["ر.س.", "ر.س", "ريال", "\u{FDFC}", "\u{20C1}", "SR"],
    ),
    ("AED", &["د.إ.", "د.إ", "درهم"]),
    ("KWD", &["د.ك.", "د.ك", "KD"]),
    ("QAR", &["ر.ق.", "ر.ق", "QR"]),
    ("BHD", &["د.ب.", "د.ب", "BD"]),
    ("OMR", &["ر.ع.", "ر.ع"]),
    ("EGP", &["ج.م.", "ج.م"]),
    ("GBP", &["£"]),
    ("EUR", &["€"]),
    ("USD", &["$"]),
    ("INR", &["₹"]),
    ("JPY", &["¥"]),
];
const GROUP_DIGIT_COUNT: usize = 3;
/// What the accounting format shows beside the currency for zero.
const ACCOUNTING_ZERO: &str = "-";

/// The conventions of one file.
pub struct NumberFormat<'a> {
    currency: &'a Currency,
    /// The decimal mark that the file's unambiguous numbers agree on.
    decimal_mark: Option<char>,
}

impl<'a> NumberFormat<'a> {
    pub fn infer<'text>(currency: &'a Currency, texts: impl Iterator<Item = &'text str>) -> Self {
        let mut marks: Vec<char> = texts
            .filter_map(|text| find_decimal_mark(&clean_number(currency, text)))
            .collect();
        marks.dedup();
        Self {
            currency,
            decimal_mark: marks.first().copied().filter(|_| marks.len() == 1),
        }
    }

    /// `decimal_places` is the field's scale, which settles `1,250` when the file does not.
    pub fn parse_number(&self, text: &str, decimal_places: u32) -> Result<Decimal, RowErrorCode> {
        let text = clean_number(self.currency, text);
        if text == ACCOUNTING_ZERO {
            return Ok(Decimal::ZERO);
        }
        if text.contains('E') {
            return Decimal::from_scientific(&text.replace(',', "."))
                .map_err(|_| RowErrorCode::InvalidNumber);
        }
        let decimal_mark = match find_decimal_mark(&text).or(self.decimal_mark) {
            Some(mark) => mark,
            None if text.contains(',') && (decimal_places as usize) < GROUP_DIGIT_COUNT => '.',
            None if text.contains('.')
                && self.currency.minor_units as usize == GROUP_DIGIT_COUNT =>
            {
                '.'
            }
            None if text.contains([',', '.']) && text.contains(|c: char| c.is_ascii_digit()) => {
                return Err(RowErrorCode::AmbiguousNumber);
            }
            None => '.',
        };
        let group_separator = if decimal_mark == '.' { ',' } else { '.' };
        let (integer, fraction) = text.rsplit_once(decimal_mark).unwrap_or((&text, ""));
        let groups: Vec<&str> = integer.split(group_separator).collect();
        if groups.len() > 1 && !is_complete_group(groups[groups.len() - 1]) {
            return Err(RowErrorCode::InvalidNumber);
        }
        Decimal::from_str_exact(&format!("{}.{fraction}", groups.concat()))
            .map_err(|_| RowErrorCode::InvalidNumber)
    }
}

/// Undoes what a spreadsheet does to a long identifier that it takes for a number.
pub fn restore_identifier(text: &str) -> Result<String, RowErrorCode> {
    let text = text
        .strip_prefix("=\"")
        .and_then(|rest| rest.strip_suffix('"'))
        .unwrap_or(text);
    let scientific = text.to_uppercase().replace(',', ".");
    let Some((mantissa, exponent)) = scientific.split_once("E+") else {
        return Ok(text.to_owned());
    };
    let digits = mantissa.replace('.', "");
    match exponent.parse::<usize>() {
        Ok(exponent) if is_digits(&digits) && digits.len() > exponent => {
            Ok(digits[..=exponent].to_owned())
        }
        Ok(_) if is_digits(&digits) => Err(RowErrorCode::TruncatedNumber),
        _ => Ok(text.to_owned()),
    }
}

/// Drops the group commas and the zero fraction of a formatted whole number, as in `2,021.00`.
pub fn strip_number_formatting(text: &str) -> String {
    let integer = text.strip_suffix(".0").or(text.strip_suffix(".00"));
    let groups: Vec<&str> = integer.unwrap_or(text).split(',').collect();
    if is_digits(groups[0]) && groups[1..].iter().all(|group| is_complete_group(group)) {
        groups.concat()
    } else {
        text.to_owned()
    }
}

pub fn is_digits(text: &str) -> bool {
    !text.is_empty() && text.bytes().all(|byte| byte.is_ascii_digit())
}

fn is_complete_group(text: &str) -> bool {
    text.len() == GROUP_DIGIT_COUNT && is_digits(text)
}

/// Removes the workshop's currency, spaces, and separators that can only group digits.
fn clean_number(currency: &Currency, text: &str) -> String {
    let symbols = CURRENCY_SYMBOLS
        .iter()
        .filter(|(code, _)| *code == currency.code);
    let mut text = convert_digits_to_ascii(text)
        .to_uppercase()
        .replace(&currency.code, "");
    for symbol in symbols.flat_map(|(_, symbols)| *symbols) {
        text = text.replace(symbol, "");
    }
    text.retain(|character| {
        !character.is_whitespace() && !is_invisible(character) && !"'’٬".contains(character)
    });
    // The Arabic decimal mark is never a group separator; a fourth place keeps it unambiguous.
    match text.split_once('٫') {
        Some((integer, fraction)) => format!("{integer}.{fraction:0<4}"),
        None => text.replace('،', ","),
    }
}

/// Returns the decimal mark if `text` alone proves it.
fn find_decimal_mark(text: &str) -> Option<char> {
    let (integer, fraction) = text.rsplit_once(['.', ','])?;
    let last_mark = char::from(text.as_bytes()[integer.len()]);
    let other_mark = if last_mark == '.' { ',' } else { '.' };
    if !is_digits(fraction) {
        return None;
    }
    if integer.contains(last_mark) {
        return Some(other_mark);
    }
    let can_be_group = is_complete_group(fraction)
        && (1..=GROUP_DIGIT_COUNT).contains(&integer.len())
        && !integer.starts_with('0');
    (!can_be_group).then_some(last_mark)
}

#[cfg(test)]
mod tests {
    use rust_decimal::dec;

    use super::*;

    fn parse_last(texts: &[&str], decimal_places: u32) -> Result<Decimal, RowErrorCode> {
        let currency = Currency::new("SAR");
        NumberFormat::infer(&currency, texts.iter().copied())
            .parse_number(texts[texts.len() - 1], decimal_places)
    }

    #[test]
    fn parse_number_reads_regional_spellings() {
        for text in [
            "1234.5",
            "1,234.50",
            "1.234,50",
            "1 234,50",
            "١٬٢٣٤٫٥",
            "SAR 1,234.50",
            "1234.50 ر.س",
        ] {
            assert_eq!(parse_last(&[text], 2), Ok(dec!(1234.5)), "{text}");
        }
    }

    #[test]
    fn parse_number_reads_scientific_notation() {
        for text in ["1.2345E+03", "1,2345e3", "12345E-1"] {
            assert_eq!(parse_last(&[text], 2), Ok(dec!(1234.5)), "{text}");
        }
    }

    #[test]
    fn parse_number_refuses_exponent_past_the_decimal_range() {
        assert_eq!(parse_last(&["9E+999"], 2), Err(RowErrorCode::InvalidNumber));
    }

    #[test]
    fn parse_number_reads_full_width_digits() {
        assert_eq!(parse_last(&["１８"], 2), Ok(dec!(18)));
    }

    #[test]
    fn parse_number_reads_accounting_dash_as_zero() {
        assert_eq!(parse_last(&["SAR  -"], 2), Ok(dec!(0)));
    }

    #[test]
    fn strip_number_formatting_keeps_comma_between_two_phones() {
        let phones = "0501234567,0559876543";

        assert_eq!(strip_number_formatting(phones), phones);
    }

    #[test]
    fn parse_number_takes_the_decimal_mark_from_other_cells() {
        assert_eq!(parse_last(&["12,50", "1.250"], 3), Ok(dec!(1250)));
    }

    #[test]
    fn parse_number_refuses_comma_that_could_be_either() {
        assert_eq!(
            parse_last(&["1,250"], 3),
            Err(RowErrorCode::AmbiguousNumber)
        );
    }

    #[test]
    fn parse_number_refuses_another_currency() {
        assert_eq!(parse_last(&["$12.50"], 2), Err(RowErrorCode::InvalidNumber));
    }

    #[test]
    fn restore_identifier_expands_complete_scientific_notation() {
        assert_eq!(restore_identifier("5.01234567E+08").unwrap(), "501234567");
    }

    #[test]
    fn restore_identifier_refuses_lost_digits() {
        assert_eq!(
            restore_identifier("9.66501E+11"),
            Err(RowErrorCode::TruncatedNumber)
        );
    }
}
