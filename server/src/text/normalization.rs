use unicode_normalization::UnicodeNormalization;
use unicode_normalization::char::is_combining_mark;

const TATWEEL: char = '\u{0640}';

/// Trims `value` and turns a blank one into `None`.
pub fn trim_optional(value: Option<&str>) -> Option<&str> {
    value.map(str::trim).filter(|value| !value.is_empty())
}

pub fn normalize_email(email: &str) -> String {
    email.trim().to_lowercase()
}

/// Normalizes a typed workshop code, link code or emailed code.
pub fn normalize_code(code: &str) -> String {
    normalize_search_text(code).to_uppercase()
}

/// Zero-width characters and direction marks, which text that is pasted from a phone often has.
pub fn is_invisible(character: char) -> bool {
    matches!(
        character,
        '\u{061C}'
            | '\u{200B}'..='\u{200F}'
            | '\u{202A}'..='\u{202E}'
            | '\u{2066}'..='\u{2069}'
            | '\u{FEFF}'
    )
}

/// Replaces Arabic-Indic, Persian and full-width digits.
pub fn convert_digits_to_ascii(text: &str) -> String {
    let convert_digit = |character: char| {
        let zero = match character {
            '٠'..='٩' => '٠',
            '۰'..='۹' => '۰',
            '０'..='９' => '０',
            _ => return character,
        };
        char::from_digit(character as u32 - zero as u32, 10).unwrap_or(character)
    };
    text.chars().map(convert_digit).collect()
}

/// Keeps only lower-case letters and ASCII digits, and folds Arabic letters that people spell in
/// several ways. The result holds no `LIKE` wildcard.
pub fn normalize_search_text(text: &str) -> String {
    let composed: String = text.nfkc().flat_map(char::to_lowercase).collect();
    convert_digits_to_ascii(&composed)
        .chars()
        .filter(|&character| {
            character.is_alphanumeric() && !is_combining_mark(character) && character != TATWEEL
        })
        .map(|character| match character {
            'أ' | 'إ' | 'آ' | 'ٱ' => 'ا',
            'ة' => 'ه',
            'ى' | 'ی' => 'ي',
            'ک' => 'ك',
            character => character,
        })
        .collect()
}

/// Builds a `search_text` column. Spaces separate the values, so no query matches across two.
pub fn build_search_text(values: impl IntoIterator<Item = impl AsRef<str>>) -> String {
    let values = values
        .into_iter()
        .map(|value| normalize_search_text(value.as_ref()));
    values.collect::<Vec<_>>().join(" ")
}

/// Returns the `LIKE` pattern for a `search_text` column, or `None` when `query` is blank. A query
/// of punctuation alone gives a pattern that matches nothing.
pub fn build_search_pattern(query: Option<&str>) -> Option<String> {
    let normalized = normalize_search_text(trim_optional(query)?);
    Some(if normalized.is_empty() {
        "!".to_owned()
    } else {
        format!("%{normalized}%")
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn normalize_search_text_folds_arabic_spellings() {
        assert_eq!(normalize_search_text("أَحْمَد فاطمـة"), "احمدفاطمه");
    }

    #[test]
    fn normalize_search_text_converts_both_arabic_digit_sets() {
        assert_eq!(normalize_search_text("٨٤٢ ۰۰"), "84200");
    }

    #[test]
    fn normalize_code_ignores_case_and_spaces() {
        assert_eq!(normalize_code(" ab2c ٣def "), "AB2C3DEF");
    }
}
