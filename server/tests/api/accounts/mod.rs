mod deletion;
mod profile;
