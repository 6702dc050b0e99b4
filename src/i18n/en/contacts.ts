export const contacts = {
  ownQuote: 'Own quote',
  customer: {
    name: 'Customer',
    new: 'New customer',
    none: 'Walk-in',
    emptyTitle: 'No customers yet',
  },
  supplier: {
    name: 'Supplier',
    new: 'New supplier',
    none: 'No supplier',
    emptyTitle: 'No suppliers yet',
  },
  balanceStatuses: {
    owesYou: 'Owes you',
    youOwe: 'You owe',
    inCredit: 'In credit',
    yourCredit: 'Your credit',
    settled: 'All settled',
  },
  list: {
    search: 'Name or phone',
  },
  picker: {
    searchOrAdd: 'Search or type a new name',
    addNamed: 'Add "{{name}}"',
    paidInFull: 'Paid in full, no account',
    emptyMessage: 'Type a name above to add one.',
  },
};
