export const more = {
  title: 'More',
  shopDetails: 'Shop details, tax and packs',
  signOut: 'Sign out',
  roles: {
    owner: 'Owner',
    staff: 'Staff',
  },
  sections: {
    account: 'Settings',
  },
  items: {
    preferences: {
      title: 'Preferences',
      detail: 'Theme and language',
    },
  },
};
