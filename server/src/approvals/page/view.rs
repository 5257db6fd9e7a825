//! What the page's templates display.

use askama::Template;
use axum::http::StatusCode;
use rust_decimal::Decimal;

use super::assets::{SCRIPT, STYLE};
use super::form::{ApprovalForm, FormFields};
use super::text::{ARABIC, ENGLISH, PageText};
use crate::accounts::enums::Locale;
use crate::approvals::formatting::{format_date, get_currency_symbol};
use crate::approvals::models::{Approval, ApprovalLine};
use crate::approvals::service::ApprovalLink;
use crate::estimates::enums::{LineDecision, LineKind};
use crate::estimates::errors::EstimateErrorCode;
use crate::http::ApiResult;
use crate::inspections::enums::InspectionRating;
use crate::money::{Money, PricedLine, calculate_totals};

#[derive(Template)]
#[template(path = "approval/page.html", whitespace = "minimize")]
pub struct ApprovalPage {
    pub locale: Locale,
    pub content: PageContent,
    text: &'static PageText,
    workshop_name: Option<String>,
    workshop_phone: Option<String>,
}

pub enum PageContent {
    Open(ApprovalForm, Box<EstimateView>),
    Answered(Box<EstimateView>),
    Unavailable {
        status: StatusCode,
        title: &'static str,
        message: &'static str,
    },
}

pub struct EstimateView {
    token: String,
    approval: Approval,
    /// The day on which the link expires, or on which it was answered.
    date: String,
    approved_count: usize,
    subtotal: Money,
    tax: Money,
    total: Money,
}

impl ApprovalPage {
    pub fn for_unknown_link(locale: Locale) -> Self {
        let text = select_page_text(locale);
        let content = PageContent::Unavailable {
            status: StatusCode::NOT_FOUND,
            title: text.unknown_title,
            message: text.unknown_message,
        };
        Self::new(locale, None, content)
    }

    pub fn for_expired_link(locale: Locale, link: &ApprovalLink, code: EstimateErrorCode) -> Self {
        let text = select_page_text(locale);
        let (title, message) = match code {
            EstimateErrorCode::EstimateReplaced => (text.replaced_title, text.replaced_message),
            EstimateErrorCode::EstimateWithdrawn => (text.withdrawn_title, text.withdrawn_message),
            _ => (text.expired_title, text.expired_message),
        };
        let status = StatusCode::GONE;
        Self::new(
            locale,
            Some(link),
            PageContent::Unavailable {
                status,
                title,
                message,
            },
        )
    }

    pub fn for_estimate(
        locale: Locale,
        link: &ApprovalLink,
        token: &str,
        approval: Approval,
        fields: &FormFields,
    ) -> ApiResult<Self> {
        let content = if approval.responded_at.is_some() {
            let decisions: Vec<LineDecision> =
                approval.lines.iter().map(|line| line.decision).collect();
            PageContent::Answered(
                EstimateView::new(locale, link, token, approval, &decisions)?.into(),
            )
        } else {
            let form = ApprovalForm::parse(fields, &approval.lines);
            let estimate = EstimateView::new(locale, link, token, approval, &form.decisions)?;
            PageContent::Open(form, estimate.into())
        };
        Ok(Self::new(locale, Some(link), content))
    }

    pub fn get_status(&self) -> StatusCode {
        match &self.content {
            PageContent::Unavailable { status, .. } => *status,
            PageContent::Open(form, _) if form.has_errors() => StatusCode::UNPROCESSABLE_ENTITY,
            _ => StatusCode::OK,
        }
    }

    fn new(locale: Locale, link: Option<&ApprovalLink>, content: PageContent) -> Self {
        Self {
            locale,
            content,
            text: select_page_text(locale),
            workshop_name: link.map(|link| link.scope.workshop.name.clone()),
            workshop_phone: link.and_then(|link| link.workshop_phone.clone()),
        }
    }

    fn get_title(&self) -> &'static str {
        match &self.content {
            PageContent::Open(_, estimate) if estimate.approval.is_supplementary => {
                self.text.supplementary_title
            }
            _ => self.text.title,
        }
    }

    fn get_description<'a>(&self, line: &'a ApprovalLine) -> &'a str {
        let arabic = line.description_ar.as_deref().unwrap_or(&line.description);
        self.locale.select_text(&line.description, arabic)
    }

    fn get_kind_label(&self, line: &ApprovalLine) -> &'static str {
        match line.kind {
            LineKind::Labour => self.text.labour,
            LineKind::Part => self.text.part,
        }
    }

    fn get_tax_label<'a>(&self, approval: &'a Approval) -> &'a str {
        match approval.workshop.tax_name.as_str() {
            "VAT" => self.text.vat,
            tax_name => tax_name,
        }
    }

    fn get_currency_label<'a>(&self, approval: &'a Approval) -> &'a str {
        get_currency_symbol(self.locale, &approval.workshop.currency)
    }
}

impl EstimateView {
    fn new(
        locale: Locale,
        link: &ApprovalLink,
        token: &str,
        approval: Approval,
        decisions: &[LineDecision],
    ) -> ApiResult<Self> {
        let scope = &link.scope;
        let approved_lines: Vec<PricedLine> = approval
            .lines
            .iter()
            .zip(decisions)
            .filter(|(line, decision)| **decision == LineDecision::Approved && !line.is_withdrawn)
            .map(|(line, _)| PricedLine {
                line_total: line.line_total.to_decimal(),
                taxable: line.taxable,
            })
            .collect();
        let approved_count = approved_lines.len();
        let tax_rate = approval.tax_rate.to_decimal();
        let totals = calculate_totals(
            &scope.workshop.currency,
            approved_lines,
            tax_rate,
            Decimal::ZERO,
        )?;
        let time = approval
            .responded_at
            .or(approval.expires_at)
            .unwrap_or(scope.now);
        Ok(Self {
            token: token.to_owned(),
            approval,
            date: format_date(locale, scope.workshop.calendar.get_date(time)),
            approved_count,
            subtotal: scope.to_money(totals.subtotal),
            tax: scope.to_money(totals.tax),
            total: scope.to_money(totals.total),
        })
    }
}

fn select_page_text(locale: Locale) -> &'static PageText {
    locale.select_text(&ENGLISH, &ARABIC)
}
