export const auth = {
  appName: 'Tillbook',
  tagline: 'Sales, stock and books. Even offline.',
  waitMinutes_one: 'Too many tries. Try again in a minute.',
  waitMinutes_other: 'Too many tries. Try again in {{count}} minutes.',
  signIn: {
    title: 'Sign in or open your shop',
    subtitle: "We'll send you a six-digit code.",
    phoneTab: 'Phone',
    emailTab: 'E-mail',
    phone: 'Phone number',
    email: 'E-mail address',
    country: 'Country',
    sendCode: 'Send code',
    footnote: 'Free for one store. No password to remember.',
  },
  code: {
    title: 'Enter your code',
    message: 'We sent you a six-digit code. It works for 10 minutes.',
    label: 'Six-digit code',
    verify: 'Sign in',
    resendIn: 'You can ask for a new code in {{seconds}} s',
    resend: 'Send a new code',
    resent: 'A new code is on its way.',
  },
  invitations: {
    title: "You're invited",
    message: 'Join a shop to sell and count stock with its team.',
    join: 'Join',
    joinShop: 'Join {{shopName}}',
    openOwnShop: 'Open my own shop instead',
    roles: { owner: 'As an owner', staff: 'As staff' },
  },
  setup: {
    title: 'Set up your shop',
    name: 'Shop name',
    addressHint: 'Printed on receipts and statements.',
    currency: 'Currency',
    currencyHint: 'It is fixed once you save your first document.',
    storeName: 'Default warehouse',
    storeNameHint: 'Where you keep your stock.',
    ownerName: 'Your name',
    ownerNameHint: 'Shown on the documents that you make.',
    submit: 'Open my shop',
  },
  defaults: {
    store: 'Main store',
    cashAccount: 'Cash',
    retailLevel: 'Retail',
    wholesaleLevel: 'Wholesale',
  },
  elsewhere: {
    otherDevice: {
      title: 'Your books are on another phone',
      message: 'On the free plan, your books stay on the phone where you made them.',
    },
    notUploaded: {
      title: 'Your books are on another phone',
      message: 'Open Tillbook on that phone while it is online, and they arrive here.',
    },
    lapsed: {
      title: 'Your plan has ended',
      message:
        'Your books are kept in the cloud. Start here and renew under More › Subscription to get them back.',
    },
    missing: {
      title: 'Your books are not on this phone',
      message: 'They were here before. A backup brings them back.',
    },
    backup: {
      title: 'Use a backup',
      message:
        'Save one under More › Backup on the phone that has your books, then restore it here.',
    },
    upgrade: {
      title: 'Or use both phones',
      message: 'Upgrade on your other phone, and your books arrive here by themselves.',
    },
    startEmpty: 'Start with empty books',
    confirm: {
      title: 'Start with empty books?',
      emptyEffect: 'This phone starts with no goods, contacts or documents.',
      mergeEffect: 'Restoring a backup or upgrading later adds your earlier records.',
      action: 'Start empty',
    },
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    keptEffect: 'Your books stay on this phone, locked until you sign in again.',
    networkEffect: 'Signing in again needs an internet connection.',
    pendingEffect_one: '{{count}} change has not synced yet. It is sent when you sign in again.',
    pendingEffect_other:
      '{{count}} changes have not synced yet. They are sent when you sign in again.',
  },
  recovery: {
    tryAgain: 'Try again',
    continueWithout: 'Continue without them',
    writeFailed: "Your drafts and settings couldn't be saved. Free up some storage.",
    crash: {
      title: 'Something went wrong',
      message: 'Everything that you saved is safe.',
      action: 'Reopen Tillbook',
    },
    device: {
      title: "Your settings couldn't be read",
      message:
        'Your books are not affected. If you continue without your settings, you may need to sign in again.',
    },
    shop: {
      title: "Your drafts couldn't be read",
      message:
        'Saved documents are not affected. If you continue, you may lose drafts, carts, printers or waiting print jobs.',
    },
    database: {
      title: "Your books couldn't be opened",
      message: "Nothing has been deleted. Please don't uninstall Tillbook.",
      storage: {
        title: 'Free up storage',
        message: "A full phone can't open the books. Make room, then try again.",
      },
      update: {
        title: 'Update Tillbook',
        message: 'Books saved by a newer version need that version.',
      },
      confirmTitle: 'Set these books aside?',
      keptEffect: "The file that won't open is kept on this phone, but no longer used.",
      confirmAction: 'Set aside and continue',
      cloud: {
        action: 'Download the synced books',
        effect: 'Changes that had not synced will be missing.',
      },
      backup: {
        action: 'Restore from a backup',
        effect: 'Anything since your last backup will be missing.',
      },
    },
  },
  errors: {
    invalid: {
      phone: 'Check the number and the country.',
      email: 'Enter an address like name@example.com.',
    },
  },
};
