export const common = {
  appName: 'Listwren',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  dismiss: 'Dismiss',
  fraction: '{{value}}/{{total}}',
  loading: 'Loading',
  pro: 'Pro',
  retry: 'Try again',
  save: 'Save',
  tooLong: 'Keep it to {{maxLength}} characters.',
  undo: 'Undo',
  undoAvailable: '{{message}}. Undo is available.',
  discard: {
    title: 'Discard changes?',
    message: 'What you entered has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
} as const;

export const colors = {
  indigo: 'Indigo',
  blue: 'Blue',
  cyan: 'Cyan',
  teal: 'Teal',
  green: 'Green',
  olive: 'Olive',
  amber: 'Amber',
  orange: 'Orange',
  red: 'Red',
  pink: 'Pink',
  purple: 'Purple',
  slate: 'Slate',
} as const;

export const crash = {
  title: 'Something went wrong',
  hint: 'Your lists are safe. Try again to go back to them.',
} as const;

export const storage = {
  loadFailedTitle: "Couldn't open your lists",
  loadFailedHint: 'Nothing has been changed or removed. Try again, or restart your device.',
  writeFailed:
    "Couldn't save your latest changes. This device may be full. Free up some space and keep Listwren open: it will keep trying.",
  corrupt: "Some saved data couldn't be read. It has been kept as it is, and the rest is here.",
  newerVersion:
    'Some data was saved by a newer version of Listwren. It has been kept: update the app to see it.',
} as const;
