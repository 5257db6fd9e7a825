mod cancellation;
mod detail;
mod editing;
mod handover;
mod listing;
