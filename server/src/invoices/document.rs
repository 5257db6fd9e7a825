//! An invoice, prepayment invoice or credit note as printable HTML.

use askama::Template;
use qrcode::render::svg;
use qrcode::{EcLevel, QrCode};
use sqlx::PgConnection;
use uuid::Uuid;

use super::enums::{InvoiceKind, InvoiceStatus, InvoiceTitle};
use super::record::{InvoiceRecord, load_invoice_record};
use super::snapshot::InvoiceSnapshot;
use crate::audit::log_document_action;
use crate::documents::{DocumentLanguage, DocumentLayout, Label, load_logo_data_url};
use crate::http::{ApiError, ApiResult};
use crate::state::AppState;
use crate::workshops::scope::WorkshopScope;

#[derive(Template)]
#[template(path = "documents/invoice.html")]
struct InvoiceTemplate<'a> {
    layout: DocumentLayout,
    invoice: &'a InvoiceRecord,
    snapshot: &'a InvoiceSnapshot,
    qr_svg: Option<String>,
}

/// Everything but the paid amount, the amount due and the status stamp is as it was at issue.
pub async fn render_invoice_document(
    connection: &mut PgConnection,
    state: &AppState,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<String> {
    let invoice = load_invoice_record(connection, scope, id).await?;
    let template = InvoiceTemplate {
        layout: load_invoice_layout(connection, state, &invoice).await?,
        invoice: &invoice,
        snapshot: &invoice.snapshot,
        qr_svg: invoice
            .qr_payload
            .as_deref()
            .map(render_qr_svg)
            .transpose()?,
    };
    log_document_action(connection, scope, "invoice_printed", id).await?;
    Ok(template.render()?)
}

/// Loads the letterhead and language that the invoice was issued with.
pub async fn load_invoice_layout(
    connection: &mut PgConnection,
    state: &AppState,
    invoice: &InvoiceRecord,
) -> ApiResult<DocumentLayout> {
    Ok(DocumentLayout {
        language: DocumentLanguage::new(invoice.snapshot.is_saudi, invoice.snapshot.locale),
        seller: invoice.snapshot.seller.clone(),
        logo_data_url: load_logo_data_url(connection, state, invoice.logo_media_id).await?,
    })
}

/// Returns an `<svg>` element, without the XML declaration that the renderer puts before it.
fn render_qr_svg(payload: &str) -> ApiResult<String> {
    let code =
        QrCode::with_error_correction_level(payload, EcLevel::M).map_err(ApiError::internal)?;
    let image = code.render::<svg::Color>().build();
    Ok(image[image.find("<svg").unwrap_or_default()..].to_owned())
}

impl InvoiceTemplate<'_> {
    fn build_title(&self) -> Label {
        let (english, arabic) = match self.snapshot.get_title(self.invoice.kind) {
            InvoiceTitle::Invoice => ("Invoice", "فاتورة"),
            InvoiceTitle::TaxInvoice => ("Tax invoice", "فاتورة ضريبية"),
            InvoiceTitle::SimplifiedTaxInvoice => ("Simplified tax invoice", "فاتورة ضريبية مبسطة"),
            InvoiceTitle::PrepaymentInvoice => ("Prepayment invoice", "فاتورة دفعة مقدمة"),
            InvoiceTitle::CreditNote => ("Credit note", "إشعار دائن"),
        };
        self.layout.build_label(english, arabic)
    }

    /// Puts the workshop's name for its tax in place of `{}` in `english`.
    fn build_tax_label(&self, english: &str, arabic: &str) -> Label {
        let english = english.replace("{}", &self.snapshot.tax_name);
        self.layout.build_label(&english, arabic)
    }

    fn build_tax_name_label(&self) -> Label {
        let tax_name = self.snapshot.tax_name.as_str();
        let is_vat = self.snapshot.is_saudi || tax_name == "VAT";
        let arabic_name = if is_vat {
            "ضريبة القيمة المضافة"
        } else {
            tax_name
        };
        self.layout.build_label(tax_name, arabic_name)
    }
}
