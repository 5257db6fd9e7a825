mod creation;
mod currency_change;
mod settings;
