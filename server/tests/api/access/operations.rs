//! Builds a request for any operation from its OpenAPI description.

use std::sync::LazyLock;

use axum::http::Method;
use miftah_dev::api_client::ApiResponse;
use miftah_server::openapi::build_openapi;
use serde_json::{Map, Value, json};

use crate::support::ApiClient;

static DOCUMENT: LazyLock<Value> = LazyLock::new(|| json!(build_openapi()));
/// A valid value for each field and query parameter name that is not an id.
static SAMPLES: LazyLock<Value> =
    LazyLock::new(|| serde_json::from_str(include_str!("samples.json")).unwrap());

pub struct Operation {
    pub id: &'static str,
    method: Method,
    path: &'static str,
    description: &'static Value,
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Location {
    Path,
    Query,
    Body,
}

/// A position in a request that holds a record's id. A path's `{id}` is named after the segment
/// before it, and a body's `id` after the path's last segment.
#[derive(Clone, Debug, PartialEq)]
pub struct IdSlot {
    pub location: Location,
    pub name: String,
}

/// Returns the id for a slot, or `None` to leave out an optional one.
type IdSource<'a> = &'a mut dyn FnMut(IdSlot, bool) -> Option<String>;

pub struct OperationRequest {
    method: Method,
    path: String,
    body: Option<Value>,
}

pub fn list_operations() -> Vec<Operation> {
    let mut operations = Vec::new();
    for (path, methods) in DOCUMENT["paths"].as_object().unwrap() {
        for (method, description) in methods.as_object().unwrap() {
            let id = description["operationId"].as_str().unwrap();
            let method = method.to_uppercase().parse().unwrap();
            operations.push(Operation {
                id,
                method,
                path,
                description,
            });
        }
    }
    operations
}

impl OperationRequest {
    pub async fn send(&self, client: &ApiClient) -> ApiResponse {
        client
            .send_json(self.method.clone(), &self.path, self.body.clone())
            .await
    }
}

impl Operation {
    pub fn list_id_slots(&self) -> Vec<IdSlot> {
        let mut slots = Vec::new();
        self.build_request(&mut |slot, _| {
            slots.push(slot);
            Some(String::new())
        });
        slots
    }

    /// `get_id` receives each slot and whether it is required.
    pub fn build_request(&self, get_id: IdSource) -> OperationRequest {
        let path = format!("{}?{}", self.build_path(get_id), self.build_query(get_id));
        let schema = self
            .description
            .pointer("/requestBody/content/application~1json/schema");
        let id_name = self.path.rsplit('/').next().unwrap();
        let body = schema.map(|schema| build_object(schema, id_name, get_id).into());
        OperationRequest {
            method: self.method.clone(),
            path,
            body,
        }
    }

    fn build_path(&self, get_id: IdSource) -> String {
        let mut segments: Vec<String> = Vec::new();
        for segment in self.path.split('/') {
            let name = match segment
                .strip_prefix('{')
                .and_then(|name| name.strip_suffix('}'))
            {
                Some("id") => segments.last().unwrap().clone(),
                Some(name) if name.ends_with("_id") => name.to_owned(),
                _ => {
                    segments.push(segment.to_owned());
                    continue;
                }
            };
            segments.extend(get_id(
                IdSlot {
                    location: Location::Path,
                    name,
                },
                true,
            ));
        }
        segments.join("/")
    }

    fn build_query(&self, get_id: IdSource) -> String {
        let parameters = self.description["parameters"]
            .as_array()
            .into_iter()
            .flatten();
        let pairs = parameters
            .filter(|parameter| parameter["in"] == "query")
            .filter_map(|parameter| {
                let name = parameter["name"].as_str().unwrap();
                let is_required = parameter["required"] == true;
                let value = if parameter["schema"]["format"] == "uuid" {
                    get_id(
                        IdSlot {
                            location: Location::Query,
                            name: name.into(),
                        },
                        is_required,
                    )?
                } else {
                    SAMPLES[name].as_str().filter(|_| is_required)?.to_owned()
                };
                Some(format!("{name}={value}"))
            });
        pairs.collect::<Vec<_>>().join("&")
    }
}

fn resolve_schema(schema: &Value) -> &Value {
    match schema["$ref"].as_str() {
        Some(reference) => DOCUMENT.pointer(&reference[1..]).unwrap(),
        None => schema,
    }
}

/// Fills every id, every list of objects that hold ids, and every field that has a sample.
fn build_object(schema: &Value, id_name: &str, get_id: IdSource) -> Map<String, Value> {
    let schema = resolve_schema(schema);
    let mut object = Map::new();
    for part in schema["allOf"].as_array().into_iter().flatten() {
        object.extend(build_object(part, id_name, get_id));
    }
    for (name, property) in schema["properties"].as_object().into_iter().flatten() {
        let is_required = schema["required"]
            .as_array()
            .is_some_and(|all| all.contains(&json!(name)));
        let slot_name = if name == "id" { id_name } else { name };
        let slot = IdSlot {
            location: Location::Body,
            name: slot_name.to_owned(),
        };
        let items = &property["items"];
        let value = if property["format"] == "uuid" {
            get_id(slot, is_required).map(Value::from)
        } else if items["format"] == "uuid" {
            get_id(slot, is_required).map(|id| json!([id]))
        } else if resolve_schema(items)["properties"]
            .to_string()
            .contains("uuid")
        {
            Some(json!([build_object(items, id_name, get_id)]))
        } else {
            SAMPLES.get(name).cloned()
        };
        object.extend(value.map(|value| (name.clone(), value)));
    }
    object
}
