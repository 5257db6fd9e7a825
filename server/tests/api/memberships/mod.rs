mod joining;
mod team;
mod unassignment;
