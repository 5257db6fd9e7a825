mod linking;
mod links;
mod page;
