//! Random tokens and codes.

use aws_lc_rs::digest::{SHA256, digest};
use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use rand::Rng;

/// Upper-case letters and digits without the look-alikes 0, O, 1, I and L.
const CODE_ALPHABET: &[u8] = b"23456789ABCDEFGHJKMNPQRSTUVWXYZ";

/// Returns 192 random bits as URL-safe text.
pub fn generate_token() -> String {
    BASE64_URL_SAFE_NO_PAD.encode(rand::random::<[u8; 24]>())
}

/// Returns a code that a person reads out and types.
pub fn generate_code(length: usize) -> String {
    let mut random = rand::rng();
    (0..length)
        .map(|_| char::from(CODE_ALPHABET[random.random_range(..CODE_ALPHABET.len())]))
        .collect()
}

pub fn hash_token(token: &str) -> Vec<u8> {
    digest(&SHA256, token.as_bytes()).as_ref().to_vec()
}
