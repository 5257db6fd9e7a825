use crate::text::{
    build_search_text, list_phone_spellings, normalize_email, normalize_phone, trim_optional,
};
use crate::workshops::scope::WorkshopContext;

/// A customer's name, phone and email as they are stored.
pub struct Contact {
    pub name: String,
    pub phone: Option<String>,
    pub email: Option<String>,
}

impl Contact {
    pub fn new(
        workshop: &WorkshopContext,
        name: &str,
        phone: Option<&str>,
        email: Option<&str>,
    ) -> Self {
        let country = workshop.country.as_deref();
        Self {
            name: name.trim().to_owned(),
            phone: trim_optional(phone).map(|phone| normalize_phone(phone, country)),
            email: trim_optional(email).map(normalize_email),
        }
    }

    pub fn build_search_text(&self) -> String {
        let mut values = vec![self.name.clone()];
        values.extend(
            self.phone
                .iter()
                .flat_map(|phone| list_phone_spellings(phone)),
        );
        values.extend(self.email.clone());
        build_search_text(values)
    }
}
