//! The objects of a media row in the media store.

use axum::body::Bytes;
use object_store::path::Path;
use object_store::{ObjectStore, ObjectStoreExt, Result};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Default, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum MediaVariant {
    #[default]
    FullSize,
    Thumbnail,
}

#[derive(Clone, Copy)]
pub struct MediaLocation {
    pub workshop_id: Uuid,
    pub id: Uuid,
}

impl MediaLocation {
    pub async fn read_object(
        self,
        store: &dyn ObjectStore,
        variant: MediaVariant,
    ) -> Result<Bytes> {
        store.get(&self.build_path(variant)).await?.bytes().await
    }

    pub async fn write_objects(
        self,
        store: &dyn ObjectStore,
        full_size: Vec<u8>,
        thumbnail: Vec<u8>,
    ) -> Result<()> {
        store
            .put(&self.build_path(MediaVariant::FullSize), full_size.into())
            .await?;
        store
            .put(&self.build_path(MediaVariant::Thumbnail), thumbnail.into())
            .await?;
        Ok(())
    }

    pub async fn delete_objects(self, store: &dyn ObjectStore) -> Result<()> {
        store
            .delete(&self.build_path(MediaVariant::FullSize))
            .await?;
        store
            .delete(&self.build_path(MediaVariant::Thumbnail))
            .await
    }

    fn build_path(self, variant: MediaVariant) -> Path {
        let suffix = match variant {
            MediaVariant::FullSize => "",
            MediaVariant::Thumbnail => "-thumbnail",
        };
        Path::from(format!("{}/{}{suffix}", self.workshop_id, self.id))
    }
}
