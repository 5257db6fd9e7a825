mod allocation;
mod concurrency;
mod receipts;
mod recording;
