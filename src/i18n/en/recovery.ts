export const recovery = {
  screenFailed: {
    title: 'This screen stopped working',
    message: 'Everything you saved is still on this phone. Try again to carry on.',
  },
  databaseFailed: {
    title: 'Your records couldn’t be opened',
    message: 'Nothing has been deleted. Check that the phone has free space, then try again.',
  },
  updateRequired: {
    title: 'Update the app to continue',
    message:
      'This version can’t read your records. They are untouched and will open after you update.',
  },
  databaseMissing: {
    title: 'Your visit records are missing',
    message: 'Your recordings and photos are still on this phone. Export them now to keep a copy.',
  },
  databaseCorrupt: {
    title: 'Your visit records are damaged',
    message:
      'Your recordings and photos are still on this phone. Export a copy, then start again and restore your latest backup.',
  },
  uninstallWarning: 'Don’t delete the app. That would erase your data.',
  startAgain: {
    action: 'Start again',
    title: 'Start again without your records?',
    message:
      'The app opens with no shows or visits. Your old files stay on this phone. In Settings you can export them or restore a backup.',
    confirm: 'Start with no records',
    failed: 'The app couldn’t start again. Free up some space, then try once more.',
  },
  tryAgain: 'Try again',
  exportData: 'Export my data',
  exportFailed: 'The export didn’t finish. Free up some space, then export again.',
};
