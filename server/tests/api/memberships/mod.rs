mod joining;
mod team;
