//! Keys generated once per process, so that none is committed.

use std::sync::LazyLock;

use aws_lc_rs::encoding::AsDer;
use aws_lc_rs::rsa::{KeyPair, KeySize};
use aws_lc_rs::signature::{ECDSA_P256_SHA256_FIXED_SIGNING, EcdsaKeyPair};
use base64::Engine;
use base64::prelude::BASE64_STANDARD;
use jsonwebtoken::EncodingKey;

/// Signs ID tokens.
pub static SIGNING_KEY: LazyLock<EncodingKey> = LazyLock::new(|| {
    let key_pair = KeyPair::generate(KeySize::Rsa2048).unwrap();
    EncodingKey::from_rsa_pem(&encode_pem(key_pair.as_der().unwrap().as_ref())).unwrap()
});

/// Stands for the .p8 file with which the server signs its Apple client secret.
pub static APPLE_CLIENT_KEY: LazyLock<EncodingKey> = LazyLock::new(|| {
    let key_pair = EcdsaKeyPair::generate(&ECDSA_P256_SHA256_FIXED_SIGNING).unwrap();
    EncodingKey::from_ec_pem(&encode_pem(key_pair.to_pkcs8v1().unwrap().as_ref())).unwrap()
});

fn encode_pem(pkcs8: &[u8]) -> Vec<u8> {
    let body = BASE64_STANDARD.encode(pkcs8);
    format!("-----BEGIN PRIVATE KEY-----\n{body}\n-----END PRIVATE KEY-----\n").into()
}
