//! Prints the OpenAPI document.

fn main() -> anyhow::Result<()> {
    println!(
        "{}",
        miftah_server::openapi::build_openapi().to_pretty_json()?
    );
    Ok(())
}
