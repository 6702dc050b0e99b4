export const more = {
  title: 'More',
  shopDetails: 'Shop details',
  signOut: 'Sign out',
  roles: {
    owner: 'Owner',
    staff: 'Staff',
  },
  sections: {
    books: 'Books',
    selling: 'Selling',
    stock: 'Stock',
    data: 'Your data',
    account: 'Settings',
  },
  items: {
    reports: {
      title: 'Reports',
      detail: 'Sales, profit, stock and ageing',
    },
    funds: {
      title: 'Funds',
      detail: 'Accounts, expenses and transfers',
    },
    cashCount: {
      title: 'Cash count',
      detail: 'Check the drawer at closing time',
    },
    debtReminders: {
      title: 'Debt reminders',
      detail: 'Who is overdue, and by how much',
    },
    orders: {
      title: 'Orders',
      detail: 'Accept, fulfil or cancel',
    },
    members: {
      title: 'Members',
      detail: 'Cards, points and stored value',
    },
    priceLevels: {
      title: 'Price levels',
      detail: 'Retail, wholesale and your own',
    },
    storefront: {
      title: 'Mini-shop settings',
      detail: 'Take orders from a link',
    },
    reorder: {
      title: 'Reorder list',
      detail: 'What will run out, and when',
    },
    writeOff: {
      title: 'Write off stock',
      detail: 'Damaged, expired or lost goods',
    },
    stockTransfer: {
      title: 'Transfer stock',
      detail: 'Move goods between your stores',
    },
    import: {
      title: 'Import',
      detail: 'Products and contacts from a spreadsheet',
    },
    export: {
      title: 'Export',
      detail: 'Products, contacts and documents as CSV',
    },
    backup: {
      title: 'Backup and restore',
      detail: 'Keep a copy of your books',
    },
    sync: {
      title: 'Sync',
      detail: 'Keep every device up to date',
    },
    printSettings: {
      title: 'Print settings',
      detail: 'Printer, format and what to show',
    },
    scaleLabels: {
      title: 'Scale labels',
      detail: 'Read the weight from a barcode',
    },
    staff: {
      title: 'Staff & Stores',
      detail: 'Invite people and add stores',
    },
    subscription: {
      title: 'Subscription',
      detail: 'Your plan and its limits',
    },
    preferences: {
      title: 'Preferences',
      detail: 'Theme and language',
    },
    deleteAccount: {
      title: 'Delete account',
      detail: 'Remove your account for good',
    },
  },
};
