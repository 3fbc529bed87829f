export const commonMessages = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  loading: 'Loading',
  offline: "You're offline",
  retry: 'Retry',
  save: 'Save',
} as const;
