use jiff_sqlx::Date;
use serde::Deserialize;
use utoipa::IntoParams;
use validator::Validate;

use super::workbook::WorkbookWriter;
use crate::accounts::enums::Locale;
use crate::http::ApiResult;
use crate::http::error::FieldError;
use crate::http::error_codes::FieldErrorCode;
use crate::http::validation::validate_date;
use crate::imports::fields::ImportKind;
use crate::reports::periods::Period;
use crate::workshops::calendar::TimeRange;
use crate::workshops::scope::WorkshopScope;

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ExportLanguage {
    /// The language of the headers. The default is the workshop's.
    locale: Option<Locale>,
}

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ExportDates {
    /// The first date. Without `from` and `to`, every record is exported.
    #[validate(custom(function = "validate_date"))]
    from: Option<Date>,
    #[validate(custom(function = "validate_date"))]
    to: Option<Date>,
}

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct TemplateSelection {
    #[param(inline)]
    pub kind: ImportKind,
}

impl ExportLanguage {
    pub fn create_writer(&self, scope: &WorkshopScope) -> WorkbookWriter {
        let locale = self.locale.unwrap_or(scope.workshop.locale);
        WorkbookWriter::new(locale, &scope.workshop.currency)
    }
}

impl ExportDates {
    pub fn get_range(&self, scope: &WorkshopScope) -> ApiResult<Option<TimeRange>> {
        match (self.from, self.to) {
            (Some(from), Some(to)) => Period { from, to }
                .get_time_range(&scope.workshop.calendar)
                .map(Some),
            (Some(_), None) => Err(FieldError::new("to", FieldErrorCode::Required).into()),
            (None, Some(_)) => Err(FieldError::new("from", FieldErrorCode::Required).into()),
            (None, None) => Ok(None),
        }
    }
}
