export const common = {
  add: 'Add',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  edit: 'Edit',
  loading: 'Loading',
  more: 'More',
  ok: 'OK',
  retry: 'Retry',
  save: 'Save',
  actionFailed: {
    title: 'That didn’t go through',
    message: 'Your earlier records are safe. Check that the phone has free space, then try again.',
  },
  languages: { zh: 'Chinese', ja: 'Japanese', en: 'English', ko: 'Korean' },
};
