use serde_json::json;
use sqlx::PgPool;

use crate::support::TestApp;

const APPLE_PATH: &str = "/.well-known/apple-app-site-association";
const ANDROID_PATH: &str = "/.well-known/assetlinks.json";

#[sqlx::test]
async fn apple_file_names_the_app_for_links_and_credentials(pool: PgPool) {
    let app = TestApp::with_settings(pool, |settings| {
        settings.apple_team_id = Some("ABCDE12345".into());
    });

    let file = app.anonymous.get(APPLE_PATH).await.expect_ok();

    let app_ids = json!(["ABCDE12345.app.miftah"]);
    let components = json!([{ "/": "/approvals/*" }, { "/": "/auth/complete" }]);
    assert_eq!(
        file["applinks"]["details"],
        json!([{ "appIDs": app_ids, "components": components }])
    );
    assert_eq!(file["webcredentials"]["apps"], app_ids);
}

#[sqlx::test]
async fn android_file_names_the_package_and_its_certificate(pool: PgPool) {
    let app = TestApp::with_settings(pool, |settings| {
        settings.android_certificate_fingerprints = vec!["AB:CD".into()];
    });

    let target = &app.anonymous.get(ANDROID_PATH).await.expect_ok()[0]["target"];

    assert_eq!(target["package_name"], "app.miftah");
    assert_eq!(target["sha256_cert_fingerprints"], json!(["AB:CD"]));
}

#[sqlx::test]
async fn files_are_absent_without_configuration(pool: PgPool) {
    let app = TestApp::new(pool);

    for path in [APPLE_PATH, ANDROID_PATH] {
        app.anonymous.get(path).await.expect_error(404, "not_found");
    }
}
