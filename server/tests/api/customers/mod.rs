mod linking;
mod records;
mod search;
