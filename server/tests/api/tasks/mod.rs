mod assignments;
mod planning;
mod progress;
