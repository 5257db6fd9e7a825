//! The fields that a column can hold, and the headers by which each is recognized.

use std::collections::HashMap;
use std::sync::LazyLock;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::text::normalize_search_text;

const ARABIC_ARTICLE: &str = "ال";

#[derive(Clone, Copy, PartialEq, Eq, Hash, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ImportKind {
    Customers,
    Parts,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ImportField {
    /// Tells apart customers who share a name and a phone. It is not stored.
    Reference,
    Name,
    LastName,
    Phone,
    Email,
    Locale,
    TaxNumber,
    BuildingNumber,
    Street,
    District,
    City,
    PostalCode,
    PaymentTermsDays,
    Plate,
    Vin,
    Make,
    Model,
    Year,
    Colour,
    Sku,
    NameAr,
    Unit,
    OnHand,
    MinLevel,
    Cost,
    Price,
}

#[derive(Deserialize)]
pub struct FieldDefinition {
    kind: ImportKind,
    pub field: ImportField,
    /// The header that exports and templates write.
    pub label: String,
    pub label_ar: String,
    /// Separated by `|`.
    aliases: String,
}

static DEFINITIONS: LazyLock<Vec<FieldDefinition>> = LazyLock::new(|| {
    csv::Reader::from_reader(include_str!("../../data/import_fields.csv").as_bytes())
        .deserialize()
        .collect::<Result<_, _>>()
        .expect("import_fields.csv matches FieldDefinition")
});

static FIELDS_BY_HEADER: LazyLock<HashMap<(ImportKind, String), ImportField>> =
    LazyLock::new(|| {
        let mut fields = HashMap::new();
        for definition in DEFINITIONS.iter() {
            let labels = [definition.label.as_str(), &definition.label_ar];
            for header in labels
                .into_iter()
                .chain(definition.aliases.split_terminator('|'))
            {
                fields.insert(
                    (definition.kind, normalize_header(header)),
                    definition.field,
                );
            }
        }
        fields
    });

impl ImportField {
    /// False for a phone or a code, whose leading zeros matter.
    pub fn is_number(self) -> bool {
        matches!(
            self,
            Self::Reference
                | Self::PaymentTermsDays
                | Self::Year
                | Self::OnHand
                | Self::MinLevel
                | Self::Cost
                | Self::Price
        )
    }
}

impl ImportKind {
    pub fn list_fields(self) -> Vec<ImportField> {
        self.list_definitions()
            .map(|definition| definition.field)
            .collect()
    }

    pub fn list_required_fields(self) -> &'static [ImportField] {
        match self {
            Self::Customers => &[ImportField::Name],
            Self::Parts => &[ImportField::Sku, ImportField::Name],
        }
    }

    /// Also reads a header with a remark or a translation, such as `Price (SAR)` or `Name / الاسم`.
    pub fn recognize_header(self, header: &str) -> Option<ImportField> {
        let first_part = header
            .split(['(', '[', '/', '\n'])
            .next()
            .unwrap_or_default();
        [header, first_part].into_iter().find_map(|text| {
            FIELDS_BY_HEADER
                .get(&(self, normalize_header(text)))
                .copied()
        })
    }

    pub fn list_definitions(self) -> impl Iterator<Item = &'static FieldDefinition> {
        DEFINITIONS
            .iter()
            .filter(move |definition| definition.kind == self)
    }
}

fn normalize_header(header: &str) -> String {
    normalize_search_text(header).replace(ARABIC_ARTICLE, "")
}
