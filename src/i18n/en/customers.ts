export const customers = {
  title: 'Customers',
  searchPlaceholder: 'Name, phone or plate',
  add: 'Add customer',
  added: 'Customer added',
  newTitle: 'New customer',
  emptyTitle: 'No customers yet',
  emptyMessage: 'Add your first customer, with or without a car.',
};
