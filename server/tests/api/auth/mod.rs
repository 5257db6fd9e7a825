mod id_tokens;
mod password_reset;
mod provider_callback;
mod provider_linking;
mod sessions;
mod sign_in;
mod smtp;
