export const sync = {
  groupTitle: 'iCloud',
  toggle: 'Cloud sync',
  syncNow: 'Sync now',
  lastSynced: 'Last synced {{relativeTime}}',
  lastSyncedNow: 'Last synced just now',
  neverSynced: 'Not synced yet',
  syncing: 'Syncing…',
  pullProgress: 'Syncing… {{processedCount}} received',
  pushProgress: 'Syncing… {{processedCount}} of {{totalCount}} sent',
  phases: {
    off: 'Back up and sync in your own iCloud',
    offline: 'Will sync when online',
    signedOut: 'Sign in to iCloud in system settings',
    cloudFull: 'Your iCloud is full. Free up some space to keep syncing.',
    failed: "Couldn't sync. Your changes are safe on this device.",
    lapsed: 'Sync is paused until you renew Pro',
    unsupported: 'iCloud sync is available on iPhone and iPad',
    needsConfirmation: 'Sync is paused until you confirm it in Settings',
  },
  confirmations: {
    accountChanged:
      'This device is signed in to a different iCloud account. Your lists are still here, and nothing has been sent to it.',
    cloudDataDeleted:
      'Your Listwren data was removed from iCloud. Your lists are still on this device.',
  },
  confirmUpload: 'Upload my lists to this iCloud',
  declineUpload: 'Keep sync off',
} as const;
