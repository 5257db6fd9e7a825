//! Encryption of secrets that the server has to read again.

use anyhow::{Context, ensure};
use aws_lc_rs::aead::{AES_256_GCM, Aad, NONCE_LEN, Nonce, RandomizedNonceKey};
use aws_lc_rs::hmac;

/// AES-256-GCM. A ciphertext starts with its random nonce.
pub struct Cipher(RandomizedNonceKey);

impl Cipher {
    /// Derives the key from `secret`, apart from the keys that sign with it.
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        let master_key = hmac::Key::new(hmac::HMAC_SHA256, secret.as_bytes());
        let key = hmac::sign(&master_key, b"encryption");
        Ok(Self(RandomizedNonceKey::new(&AES_256_GCM, key.as_ref())?))
    }

    pub fn encrypt_text(&self, text: &str) -> anyhow::Result<Vec<u8>> {
        let mut buffer = text.as_bytes().to_vec();
        let nonce = self.0.seal_in_place_append_tag(Aad::empty(), &mut buffer)?;
        Ok([nonce.as_ref().as_slice(), &buffer].concat())
    }

    pub fn decrypt_text(&self, ciphertext: &[u8]) -> anyhow::Result<String> {
        ensure!(
            ciphertext.len() >= NONCE_LEN,
            "ciphertext is shorter than its nonce"
        );
        let (nonce, sealed_text) = ciphertext.split_at(NONCE_LEN);
        let mut buffer = sealed_text.to_vec();
        let text = self
            .0
            .open_in_place(
                Nonce::try_assume_unique_for_key(nonce)?,
                Aad::empty(),
                &mut buffer,
            )
            .context("ciphertext is damaged or was encrypted with another JWT_SECRET")?;
        Ok(String::from_utf8(text.to_vec())?)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn decrypt_text_rejects_ciphertext_of_another_secret() {
        let ciphertext = Cipher::new("first").unwrap().encrypt_text("token").unwrap();

        assert!(
            Cipher::new("second")
                .unwrap()
                .decrypt_text(&ciphertext)
                .is_err()
        );
    }
}
