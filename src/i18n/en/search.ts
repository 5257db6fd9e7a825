export const search = {
  title: 'Search',
  placeholders: {
    office: 'Plate, name, phone or number',
    store: 'Part name or SKU',
    technician: 'Plate, VIN or order number',
    customer: 'Plate, order or invoice number',
  },
  hints: {
    office: 'Find cars, customers and orders. Plates work in Arabic or English letters.',
    store: 'Find any part in the store, in Arabic or English.',
    technician: 'Find the orders that are assigned to you.',
    customer: 'Find your cars, orders and invoices.',
  },
  emptyTitle: 'What are you looking for?',
  typeMore: 'Type 3 or more characters to search everything.',
  recent: 'Recent',
  clearRecent: 'Clear recent items',
  groups: {
    work_orders: 'Work orders',
    vehicles: 'Cars',
    customers: 'Customers',
    invoices: 'Invoices',
    parts: 'Parts',
  },
  inStock: '{{quantity}} in stock',
};
