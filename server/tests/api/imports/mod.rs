mod customers;
mod file_formats;
mod parts;
