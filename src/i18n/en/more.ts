export const more = {
  title: 'More',
  shopDetails: 'Shop details, tax and packs',
  signOut: 'Sign out',
  roles: {
    owner: 'Owner',
    staff: 'Staff',
  },
  sections: {
    selling: 'Selling',
    stock: 'Stock',
    account: 'Settings',
  },
  items: {
    priceLevels: {
      title: 'Price levels',
      detail: 'Retail, wholesale and your own',
    },
    writeOff: {
      title: 'Write off stock',
      detail: 'Damaged, expired or lost goods',
    },
    printSettings: {
      title: 'Print settings',
      detail: 'Printer, format and what to show',
    },
    preferences: {
      title: 'Preferences',
      detail: 'Theme and language',
    },
  },
};
