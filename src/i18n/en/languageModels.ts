export const languageModels = {
  kinds: { speech: 'Speech to text', translation: 'Translation' },
  translationWith: 'Translation to and from {{language}}',
  statuses: {
    checking: 'Checking…',
    installed: 'On this phone',
    downloading: 'Downloading…',
    missing: 'Not downloaded',
    unsupported: 'Not available on this phone',
  },
  download: 'Download',
  downloadLabels: {
    speech: 'Download {{title}} speech to text',
    translation: 'Download {{title}} translation',
  },
  outcomes: {
    offline: 'Connect to the internet first',
    failed: 'The download hasn’t finished',
  },
};
