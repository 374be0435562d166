const EXPIRY_DATE = '{{expiresAt, datetime(year: numeric; month: long; day: numeric)}}';

export const pro = {
  title: 'Listwren Pro',
  appleOnly: 'Pro and iCloud sync are Apple services, available on iPhone and iPad.',
  activated: 'Listwren Pro is active',
  activatedForSync: 'Listwren Pro is active. Turn on Cloud sync to back up your lists.',
  restore: 'Restore purchases',
  terms: 'Terms',
  termsFailed: "Couldn't open the terms. Try again.",
  reasons: {
    lists: {
      title: 'Room for every list',
      message:
        'The free plan holds {{activeLists}} active lists. Go Pro, or archive one to make room.',
    },
    items: {
      title: 'Room for every item',
      message: 'The free plan holds {{itemsPerList}} items in a list. Go Pro for longer lists.',
    },
    ai: {
      title: 'More lists, written for you',
      message: "You've used this month's {{generationsPerMonth}} free AI generations.",
    },
    export: {
      title: 'Take your lists anywhere',
      message: 'Export is part of Pro. Share a list as text, or keep a backup file.',
    },
    import: {
      title: 'Bring everything with you',
      message:
        "This import is bigger than the free plan's {{activeLists}} active lists of {{itemsPerList}} items.",
    },
    sync: {
      title: 'Your lists on every device',
      message: 'Cloud sync is part of Pro. It keeps your iPhone and iPad in step.',
    },
    upgrade: {
      title: 'Do more with Listwren',
      message:
        'The free plan has {{activeLists}} active lists of {{itemsPerList}} items, and {{generationsPerMonth}} AI generations a month.',
    },
  },
  benefits: {
    unlimited: 'Unlimited lists and items',
    ai: 'Up to {{generationsPerDay}} AI checklists a day',
    sync: 'Backup and sync in your own iCloud',
    export: 'Export as text or JSON',
  },
  plan: 'Plan',
  plans: {
    annual: { title: 'Annual', price: '{{displayPrice}} a year', buy: 'Buy annual' },
    monthly: { title: 'Monthly', price: '{{displayPrice}} a month', buy: 'Buy monthly' },
  },
  productsUnavailable: "Couldn't load the plans from the App Store. Check your connection.",
  renewalSummary: 'Renews automatically at {{price}}.',
  renewalTerms:
    'Payment is charged to your Apple Account. To avoid the next charge, cancel in your App Store settings at least 24 hours before the period ends. Your lists stay yours either way.',
  results: {
    unconfirmed:
      "The App Store hasn't confirmed your purchase yet. If Pro doesn't unlock soon, tap Restore purchases.",
    pending: 'Waiting for approval. Pro unlocks as soon as the purchase is approved.',
    purchaseCancelled: "Purchase cancelled. You haven't been charged.",
    purchaseFailed: "Couldn't complete the purchase. Try again.",
    restored: 'Your subscription is restored',
    nothingToRestore: 'Nothing to restore. This Apple Account has no active subscription.',
    restoreCancelled: 'Restore cancelled.',
    restoreFailed: "Couldn't restore purchases. Check your connection and try again.",
  },
  tickedItems_one: '{{count}} ticked item counts towards the limit.',
  tickedItems_other: '{{count}} ticked items count towards the limit.',
  settings: {
    title: 'Subscription',
    freePlan: 'Free plan',
    statuses: {
      free: 'Up to {{activeLists}} active lists of {{itemsPerList}} items',
      lapsed: `Pro ended on ${EXPIRY_DATE}`,
      renewing: `Renews on ${EXPIRY_DATE}`,
      expiring: `Active until ${EXPIRY_DATE}`,
      gracePeriod: `Payment failed. Update your payment method by ${EXPIRY_DATE} to keep Pro.`,
    },
    upgrade: 'Upgrade to Pro',
    manage: 'Manage subscription',
    manageFailed: "Couldn't reach the App Store. Try again.",
  },
} as const;
