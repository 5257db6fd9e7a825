//! What every printed A4 document shares. A template extends `documents/layout.html` and has a
//! `layout: DocumentLayout` field. The HTML is self-contained, so the app can print it offline.

pub mod fonts;
mod label;
mod layout;

pub use label::{DocumentLanguage, Label};
pub use layout::{DocumentLayout, load_document_layout, load_logo_data_url};
