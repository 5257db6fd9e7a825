//! Builds the OpenAPI document from the routes.

use utoipa::OpenApi;
use utoipa::openapi::security::{ApiKey, ApiKeyValue, Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, Ref, ResponseBuilder};

use crate::http::error::ErrorBody;
use crate::router::build_api_routes;
use crate::work_orders::WorkOrderView;

#[derive(OpenApi)]
#[openapi(
    info(title = "Miftah API", description = "The API of the Miftah workshop app."),
    // An enum that only query parameters use is not collected from the routes.
    components(schemas(ErrorBody, WorkOrderView)),
    security(("access_token" = [], "workshop_id" = []))
)]
struct BaseDocument;

pub fn build_openapi() -> utoipa::openapi::OpenApi {
    let mut document = BaseDocument::openapi().merge_from(build_api_routes().into_openapi());
    document.info.license = None;

    let components = document.components.get_or_insert_default();
    components.add_security_scheme(
        "access_token",
        SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
    );
    components.add_security_scheme(
        "workshop_id",
        SecurityScheme::ApiKey(ApiKey::Header(ApiKeyValue::new("X-Workshop-Id"))),
    );
    let error_response = ResponseBuilder::new()
        .description("The request was refused")
        .content(
            "application/json",
            Content::new(Some(Ref::from_schema_name("ErrorBody"))),
        );
    components
        .responses
        .insert("Error".into(), error_response.build().into());

    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.post,
            &mut path.put,
            &mut path.patch,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            let reference = Ref::from_response_name("Error");
            operation
                .responses
                .responses
                .insert("4XX".into(), reference.into());
        }
    }
    document
}
