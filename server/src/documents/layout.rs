use base64::Engine;
use base64::prelude::BASE64_STANDARD;
use sqlx::PgConnection;
use uuid::Uuid;

use super::fonts::EMBEDDED_FONT_RULES;
use super::label::{DocumentLanguage, Label};
use crate::accounts::enums::Locale;
use crate::http::ApiResult;
use crate::invoices::parties::{Party, load_seller};
use crate::media::queries::find_media;
use crate::media::storage::{MediaLocation, MediaVariant};
use crate::state::AppState;
use crate::workshops::scope::WorkshopScope;

/// The letterhead and language of a document.
pub struct DocumentLayout {
    pub language: DocumentLanguage,
    pub seller: Party,
    pub logo_data_url: Option<String>,
}

/// Loads the workshop's current letterhead. A Saudi workshop's documents ignore `locale`.
pub async fn load_document_layout(
    connection: &mut PgConnection,
    state: &AppState,
    scope: &WorkshopScope,
    locale: Locale,
) -> ApiResult<DocumentLayout> {
    let seller = load_seller(connection, scope).await?;
    Ok(DocumentLayout {
        language: DocumentLanguage::new(scope.workshop.is_saudi(), locale),
        logo_data_url: load_logo_data_url(connection, state, seller.logo_media_id).await?,
        seller: seller.party,
    })
}

/// Gives `None` when the media store fails, because a document without its logo is still valid.
pub async fn load_logo_data_url(
    connection: &mut PgConnection,
    state: &AppState,
    media_id: Option<Uuid>,
) -> ApiResult<Option<String>> {
    let Some(id) = media_id else {
        return Ok(None);
    };
    let Some(media) = find_media(connection, id).await? else {
        return Ok(None);
    };
    let location = MediaLocation {
        workshop_id: media.workshop_id,
        id,
    };
    let image = location
        .read_object(&*state.services.media_store, MediaVariant::Thumbnail)
        .await
        .inspect_err(|error| tracing::warn!(media_id = %id, %error, "cannot read logo"));
    let encoded = image.ok().map(|image| BASE64_STANDARD.encode(image));
    Ok(encoded.map(|data| format!("data:{};base64,{data}", media.content_type)))
}

impl DocumentLayout {
    pub fn build_label(&self, english: &str, arabic: &str) -> Label {
        self.language.build_label(english, arabic)
    }

    /// Builds the label of a user's text, which may have no Arabic version.
    pub fn build_name_label(&self, name: &str, name_ar: &Option<String>) -> Label {
        self.build_label(name, name_ar.as_deref().unwrap_or(name))
    }

    pub fn build_tax_number_label(&self) -> Label {
        match self.language {
            DocumentLanguage::Bilingual => self.build_label("VAT number", "الرقم الضريبي"),
            DocumentLanguage::Single(_) => self.build_label("Tax number", "الرقم الضريبي"),
        }
    }

    pub fn get_font_rules(&self) -> &'static str {
        &EMBEDDED_FONT_RULES
    }
}
