export const account = {
  storeCount_one: '{{count}} store',
  storeCount_other: '{{count}} stores',
  staffCount_one: '{{count}} staff member',
  staffCount_other: '{{count}} staff',
  usage: '{{usedCount}} of {{limit}}',
  lastSynced: 'Last synced: {{time}}',
  neverSynced: 'Not synced yet',
  appStores: { ios: 'the App Store', android: 'Google Play' },
  plans: { free: 'Free', pro: 'Pro', small: 'Pro Shop', medium: 'Pro Team', large: 'Pro Chain' },
  subscription: {
    title: 'Subscription',
    yourPlan: 'Your plan',
    active: 'Active',
    current: 'Current',
    paidUntil: 'Paid until {{date}}',
    freeLimits: 'One store, owner only, books on this phone. Free for as long as you like.',
    stores: 'Stores',
    staff: 'Staff',
    upTo: 'Up to {{limit}}',
    choosePlan: 'Choose a plan',
    changePlan: 'Change plan',
    perMonth: 'a month',
    subscribe: 'Subscribe for {{price}} a month',
    switchPlan: 'Switch for {{price}} a month',
    confirming: 'Confirming your purchase',
    renewalSummary: 'Renews every month. Cancel any time.',
    backOffice: 'Use Tillbook on your computer',
    restore: 'Restore purchase',
    manage: 'Manage or cancel',
    ownerOnly: "Only the shop's owner can change the plan.",
    boughtElsewhere:
      'This plan was bought with another phone or app store account. Change it there, so that you never pay twice.',
    tooSmall:
      'This plan is smaller than your shop. You keep your stores but can add no more, and only the first {{staffLimit}} staff go on syncing.',
    lapsed: {
      title: 'Your plan ended on {{date}}',
      message:
        'Sync is paused. You can keep selling: nothing is lost, and it all uploads when you subscribe again.',
    },
    reasons: {
      staff: 'To invite more staff, choose a larger plan.',
      stores: 'To add another store, choose a larger plan.',
    },
  },
  pitch: {
    titles: {
      general: 'Run your shop together',
      staff: 'Upgrade to invite staff',
      stores: 'Upgrade to add a store',
    },
    sync: 'Every device shows the same stock and sales, and still works offline.',
    staff: 'Staff sign in on their own phones and see only what you allow.',
    computer: 'Work on your books from a computer, in the browser.',
    cloud: 'Your whole history is kept in the cloud, so a lost phone loses no synced sale.',
  },
  terms: {
    renewal:
      'You pay through {{appStore}} when you confirm. The subscription lasts one month and renews at the price shown unless you cancel at least 24 hours before the month ends. Cancel in your subscriptions in {{appStore}}. If you stop, your books stay on this phone.',
    termsOfUse: 'Terms of use',
    privacy: 'Privacy',
  },
  privacy: {
    account: {
      title: 'Your account',
      message:
        "Tillbook's server holds your name, phone number or e-mail, shop details and device names.",
    },
    books: {
      title: 'Your books',
      message:
        'They upload only on a paid plan. Pictures, the mini-shop and cloud printing send just what they need.',
    },
    payment: {
      title: 'Your payment',
      message: 'The app store takes it. Tillbook sees the receipt, never your card.',
    },
    crashes: {
      title: 'Crash reports',
      message: 'They go to Firebase Crashlytics, without names or amounts.',
    },
    deletion: {
      title: 'Leaving',
      message: "Deleting the owner's account removes the shop from the server.",
    },
  },
  outcomes: {
    active: 'Your plan is active. Your books sync by themselves from now on.',
    deferred: 'Your change is confirmed. The app store applies it by the next renewal.',
    cancelled: 'Purchase cancelled. You were not charged.',
    pending:
      'Your payment is waiting for approval. The plan starts by itself once it goes through.',
    checking:
      "Your purchase is safe, but isn't confirmed yet. Tillbook will finish it by itself. Don't buy it again.",
    expired: 'That subscription has ended. Subscribe again to carry on syncing.',
    invalid: 'The app store did not confirm this purchase, so your plan has not changed.',
    wrong_shop: 'That subscription was bought for another shop. Sign in to that shop to use it.',
    notFound: 'This app store account has no Tillbook subscription.',
  },
  team: {
    title: 'Staff & Stores',
    tabs: { staff: 'Staff', stores: 'Stores', devices: 'Devices' },
    seePlans: 'See plans',
  },
  roles: { owner: 'Owner', staff: 'Staff' },
  permissions: {
    reports: { title: 'Reports', detail: "The day's totals, costs and profit" },
    funds: { title: 'Funds', detail: 'Balances, expenses, transfers and cash counts' },
    settings: { title: 'Settings', detail: 'Change prices and shop details, and import' },
    void: { title: 'Void', detail: 'Void and correct documents' },
  },
  staff: {
    invite: 'Invite staff',
    usage: 'Staff on your plan',
    you: 'You',
    invited: 'Invited',
    allStores: 'All stores',
    members: 'People',
    invitations: 'Waiting to join',
    overLimit: 'Not syncing',
    empty: {
      title: 'Share the work',
      message:
        'Staff sell, receive and count on their own phones. You choose their store and what they can see.',
      needsPlan: 'Comes with a paid plan',
    },
  },
  form: {
    phone: 'Phone number',
    phoneHint: 'We text them an invitation. They sign in with this number.',
    role: 'Role',
    store: 'Works in',
    permissions: 'Can also use',
    staffHint: 'Staff sell, check out, receive and count stock in their own store.',
    ownerHint:
      'An owner sees everything in every store, and can manage staff, devices and the plan.',
    send: 'Send invitation',
    sendAgain: 'Send again',
    sent: 'Invitation sent to {{name}}',
    saved: 'Access saved',
  },
  removal: {
    member: {
      action: 'Remove from shop',
      title: 'Remove {{name}}?',
      done: '{{name}} was removed',
      accessEffect: 'They lose access on every device at once.',
      documentsEffect: 'The documents they made stay in your books.',
    },
    invitation: {
      action: 'Withdraw invitation',
      title: 'Withdraw the invitation to {{name}}?',
      done: 'Invitation withdrawn',
      accessEffect: 'They can no longer join your shop.',
    },
    unsentEffect:
      'Anything not yet synced stays on their device, and arrives if you give access back.',
  },
  stores: {
    add: 'Add store',
    usage: 'Stores on your plan',
    workingIn: 'Work in',
    hint: 'New sales, deliveries and counts on this phone go to the ticked store.',
    switched: 'Now working in {{name}}',
    rename: 'Rename {{name}}',
    renameTitle: 'Rename store',
    name: 'Store name',
    transfer: 'Transfer stock',
    transferDetail: 'Move goods from one store to another',
  },
  devices: {
    current: 'This device',
    revoked: 'Revoked',
    hint: 'Lost a phone? Revoke it, and it can no longer reach your shop.',
    revoke: 'Revoke',
    revokeDevice: 'Revoke {{name}}',
    restoreDevice: 'Restore {{name}}',
    revokeTitle: 'Revoke {{name}}?',
    revokeAction: 'Revoke device',
    revokeEffect: 'It is signed out as soon as it is online.',
    restored: '{{name}} can sign in again',
  },
  deletion: {
    title: 'Delete account',
    owner: {
      title: 'Delete your account and shop',
      message: "This can't be undone.",
      action: 'Delete account and shop',
      effectsTitle: 'What goes',
      confirmTitle: 'Delete {{shopName}} for good?',
    },
    member: {
      title: 'Delete your account',
      message: "You leave {{shopName}}. This can't be undone.",
      action: 'Delete my account',
      effectsTitle: 'What happens',
      confirmTitle: 'Delete your account for good?',
    },
    effects: {
      server: {
        title: 'The cloud copy',
        message: 'Every document, product, contact and picture, and your mini-shop.',
      },
      device: { title: 'The books on this phone', message: 'They are erased, with your drafts.' },
      people: {
        title: "Everyone's access",
        message: 'Staff and your other devices lose the shop.',
      },
      account: {
        title: 'Your sign-in',
        message: 'Your account is removed, with its phone number or e-mail.',
      },
      documents: {
        title: 'The shop keeps its books',
        message: 'Documents you made stay in them, with your name.',
      },
    },
    unsentChanges_one:
      '{{count}} change has not reached the shop yet. Sync first, or it stays locked on this phone.',
    unsentChanges_other:
      '{{count}} changes have not reached the shop yet. Sync first, or they stay locked on this phone.',
    openSync: 'Sync',
    subscription: 'Deleting does not stop your subscription. Cancel it in the app store first.',
    backup: { title: 'Save a backup first', message: 'A new shop can restore it later.' },
    confirmLabel: "Type the shop's name to confirm",
    confirm: 'Delete for good',
    done: 'Your account was deleted',
  },
  errors: {
    appStoreUnreachable: "Can't reach the app store. Check your connection and try again.",
    purchaseFailed:
      "The purchase didn't go through, and your plan has not changed. Please try again.",
    linkUnavailable: "This phone can't open that page.",
    invalidPhone: 'Enter a full phone number.',
    duplicateStore: 'Another store has this name.',
    storeLimit: 'Your plan has no room for another store.',
    largestPlan: 'You have reached the limit of the largest plan.',
  },
};
