//! Reads the page's form: `signer_name`, `action`, and `line_<index>` for each decided line.

use std::collections::HashMap;

use crate::approvals::models::ApprovalLine;
use crate::estimates::enums::LineDecision;
use crate::estimates::models::EstimateResponse;
use crate::http::validation::validate_name;

pub type FormFields = HashMap<String, String>;

#[derive(Default)]
pub struct ApprovalForm {
    pub signer_name: String,
    /// One per line, in order.
    pub decisions: Vec<LineDecision>,
    pub has_name_error: bool,
    pub has_decision_error: bool,
    /// Set when the customer confirmed and the form is valid.
    pub response: Option<EstimateResponse>,
}

impl ApprovalForm {
    pub fn parse(fields: &FormFields, lines: &[ApprovalLine]) -> Self {
        let get_field = |name: &str| fields.get(name).map_or("", String::as_str);
        let action = get_field("action");
        let read_decision = |index| match get_field(&format!("line_{index}")) {
            _ if action == "approve_all" => LineDecision::Approved,
            "approved" => LineDecision::Approved,
            "declined" => LineDecision::Declined,
            _ => LineDecision::Pending,
        };
        let mut form = Self {
            signer_name: get_field("signer_name").to_owned(),
            decisions: (0..lines.len()).map(read_decision).collect(),
            ..Self::default()
        };
        if action == "confirm" {
            form.confirm(lines);
        }
        form
    }

    pub fn has_errors(&self) -> bool {
        self.has_name_error || self.has_decision_error
    }

    fn confirm(&mut self, lines: &[ApprovalLine]) {
        self.has_name_error = validate_name(&self.signer_name).is_err();
        self.has_decision_error = self
            .decisions
            .iter()
            .all(|decision| *decision == LineDecision::Pending);
        if self.has_errors() {
            return;
        }
        let approved_lines = lines
            .iter()
            .zip(&self.decisions)
            .filter(|(_, decision)| **decision == LineDecision::Approved);
        self.response = Some(EstimateResponse {
            signer_name: self.signer_name.clone(),
            approved_line_ids: approved_lines.map(|(line, _)| line.id).collect(),
            signature: None,
        });
    }
}
