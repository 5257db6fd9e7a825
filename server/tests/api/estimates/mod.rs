mod corrections;
mod drafts;
mod quick_jobs;
mod responses;
mod sending;
mod totals;
mod unbilled_parts;
