export const settings = {
  title: 'Settings',
  interfaceLanguage: 'App language',
  deviceLanguage: 'Same as phone',
  counterpartLanguage: 'Default language at the booths',
  templatesDescription: 'Questions and checkpoints by industry',
  storage: {
    title: 'Storage used',
    free: '{{size}} free on this phone',
    failed: 'Storage couldn’t be measured.',
    recordings: 'Recordings',
    photos: 'Photos',
    plans: 'Floor plans',
    temporary: 'Temporary files',
  },
  data: {
    title: 'Your data',
    exportDescription: 'Raw files to open on a computer. They can’t be restored here.',
  },
  deletion: {
    action: 'Delete all data',
    description: 'Return the app to its first launch',
    pending: 'Deleting…',
    title: 'Delete all data?',
    message: 'Every show, phrase, template of your own and setting will be erased.',
    emptyMessage: 'Any recordings and photos go too. You can’t undo it.',
    confirm: 'Delete everything',
    done: 'All data deleted',
    incompleteTitle: 'Some files are still on this phone',
    incompleteMessage: 'Your records are deleted. Reopen the app, then use Delete all data again.',
  },
  about: {
    title: 'About',
    appName: 'Trade Show Visit Log',
    version: 'Version {{version}}',
    translationTitle: 'Speech and translation',
    onDevice:
      'Speech is transcribed and translated on this phone. Machine translation can be wrong, so confirm prices and quantities in writing.',
    apple: 'Translation is provided by Apple.',
    google:
      'Translation is powered by Google Translate. Google gives no warranty for translations, express or implied, including accuracy, reliability, merchantability, fitness for a particular purpose and non-infringement.',
    licensesTitle: 'Open-source licences',
  },
};
