use std::sync::Arc;

use anyhow::{Context, anyhow, bail};
use object_store::ObjectStore;
use object_store::aws::AmazonS3Builder;
use object_store::local::LocalFileSystem;
use object_store::prefix::PrefixStore;
use url::Url;

/// Opens a `file://` directory, or an `s3://bucket/prefix` with the `AWS_*` environment variables.
pub fn open_media_store(url: &Url) -> anyhow::Result<Arc<dyn ObjectStore>> {
    match url.scheme() {
        "file" => {
            let directory = url
                .to_file_path()
                .map_err(|()| anyhow!("MEDIA_STORE_URL {url} is not a path"))?;
            std::fs::create_dir_all(&directory)
                .with_context(|| format!("cannot create MEDIA_STORE_URL directory {url}"))?;
            Ok(Arc::new(
                LocalFileSystem::new_with_prefix(directory)?.with_fsync(true),
            ))
        }
        "s3" => {
            let bucket = AmazonS3Builder::from_env().with_url(url.as_str()).build()?;
            Ok(Arc::new(PrefixStore::new(bucket, url.path())))
        }
        scheme => bail!("MEDIA_STORE_URL scheme {scheme} is neither file nor s3"),
    }
}
