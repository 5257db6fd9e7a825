//! Dates and amounts for the approval page and its email.

use jiff_sqlx::Date;

use crate::accounts::enums::Locale;
use crate::money::Money;

const ARABIC_MONTH_NAMES: [&str; 12] = [
    "يناير",
    "فبراير",
    "مارس",
    "أبريل",
    "مايو",
    "يونيو",
    "يوليو",
    "أغسطس",
    "سبتمبر",
    "أكتوبر",
    "نوفمبر",
    "ديسمبر",
];

pub fn format_date(locale: Locale, date: Date) -> String {
    let date = date.to_jiff();
    match locale {
        Locale::En => date.strftime("%-d %B %Y").to_string(),
        Locale::Ar => {
            let month_name = ARABIC_MONTH_NAMES[usize::from(date.month().unsigned_abs()) - 1];
            format!("{} {month_name} {}", date.day(), date.year())
        }
    }
}

pub fn get_currency_symbol(locale: Locale, currency_code: &str) -> &str {
    match (locale, currency_code) {
        (Locale::Ar, "SAR") => "ر.س",
        (Locale::Ar, "AED") => "د.إ",
        (Locale::Ar, "BHD") => "د.ب",
        (Locale::Ar, "OMR") => "ر.ع",
        (Locale::Ar, "KWD") => "د.ك",
        (Locale::Ar, "QAR") => "ر.ق",
        (Locale::Ar, "JOD") => "د.أ",
        (Locale::Ar, "EGP") => "ج.م",
        (Locale::Ar, "IQD") => "د.ع",
        (Locale::Ar, "MAD") => "د.م",
        (Locale::Ar, "TND") => "د.ت",
        (Locale::Ar, "DZD") => "د.ج",
        _ => currency_code,
    }
}

pub fn format_money(locale: Locale, currency_code: &str, amount: Money) -> String {
    let symbol = get_currency_symbol(locale, currency_code);
    let amount = amount.format_grouped();
    locale.select_text(format!("{symbol} {amount}"), format!("{amount} {symbol}"))
}
