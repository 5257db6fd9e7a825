use super::normalization::normalize_search_text;

/// The Arabic letters of Saudi plates, normalized, each with its Latin counterpart.
#[rustfmt::skip]
const SAUDI_PLATE_LETTERS: [(char, char); 17] = [
    ('ا', 'a'), ('ب', 'b'), ('ح', 'j'), ('د', 'd'), ('ر', 'r'), ('س', 's'), ('ص', 'x'), ('ط', 't'),
    ('ع', 'e'), ('ق', 'g'), ('ك', 'k'), ('ل', 'l'), ('م', 'z'), ('ن', 'n'), ('ه', 'h'), ('و', 'u'),
    ('ي', 'v'),
];

/// Returns the normalized ways that people type `plate`. A Saudi plate gets its digits before and
/// after the letters, in both scripts.
pub fn list_plate_spellings(plate: &str) -> Vec<String> {
    let normalized = normalize_search_text(plate);
    let (digits, letters): (String, String) = normalized.chars().partition(char::is_ascii_digit);
    let mut spellings = vec![normalized];
    if (1..=4).contains(&digits.len())
        && (1..=3).contains(&letters.chars().count())
        && let Some(counterpart) = transliterate_letters(&letters)
    {
        for letters in [letters, counterpart] {
            spellings.extend([format!("{digits}{letters}"), format!("{letters}{digits}")]);
        }
    }
    spellings.sort();
    spellings.dedup();
    spellings
}

/// Converts to the other script, in which the letter order is reversed.
fn transliterate_letters(letters: &str) -> Option<String> {
    let transliterate_letter = |letter: char| {
        let pair = SAUDI_PLATE_LETTERS
            .iter()
            .find(|pair| pair.0 == letter || pair.1 == letter)?;
        Some(if letter.is_ascii() { pair.0 } else { pair.1 })
    };
    letters.chars().rev().map(transliterate_letter).collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn list_plate_spellings_gives_saudi_plate_in_both_scripts() {
        assert_eq!(
            list_plate_spellings("7356 TNJ"),
            ["7356tnj", "7356حنط", "tnj7356", "حنط7356"]
        );
    }

    #[test]
    fn list_plate_spellings_keeps_other_plates_in_order() {
        assert_eq!(list_plate_spellings("AB12 CDE"), ["ab12cde"]);
    }
}
