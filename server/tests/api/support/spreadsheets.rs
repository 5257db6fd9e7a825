use std::io::Cursor;

use calamine::{Data, Reader, Xlsx};
use serde_json::Value;

use super::ApiClient;

pub async fn import_file(
    client: &ApiClient,
    kind_and_query: &str,
    file: impl AsRef<[u8]>,
) -> Value {
    client
        .upload_file(&format!("/imports/{kind_and_query}"), &[], file.as_ref())
        .await
        .expect_ok()
}

/// Returns the rows of the workbook's first sheet.
pub fn read_first_sheet(file: &[u8]) -> Vec<Vec<Data>> {
    let sheet = Xlsx::new(Cursor::new(file))
        .unwrap()
        .worksheet_range_at(0)
        .unwrap()
        .unwrap();
    sheet.rows().map(<[Data]>::to_vec).collect()
}

/// Imports so many customers named `name`, each with a vehicle of `make`, that a search for either
/// counts as a common term.
pub async fn import_namesakes(client: &ApiClient, name: &str, make: &str) {
    let rows = (1000..2000).map(|index| format!("{name},050000{index},{index} ABD,{make},Rio\n"));
    let file = format!("name,phone,plate,make,model\n{}", rows.collect::<String>());
    import_file(client, "customers", file).await;
}
