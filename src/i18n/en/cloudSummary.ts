export const cloudSummary = {
  unavailable: 'cloud summary unavailable',
  actions: { outdated: 'Regenerate', eligible: 'Use cloud', waiting: 'Send now' },
  settings: {
    title: 'Summaries',
    toggle: 'Enhanced cloud summary',
    disabled: 'Off. Summaries are made on this phone.',
    enabled: 'On. You agreed on {{date}}.',
    description:
      'When you finish a visit, its questions, transcripts, translations and notes are sent to your server and the AI model it uses. Audio and photos are never sent.',
    address: 'Server address',
    addressPlaceholder: 'https://summary.example.com',
    addressHint: 'Changing the address turns cloud summary off until you agree again.',
    addressErrors: {
      empty: 'Enter your company’s summary server address first.',
      invalid: 'Enter an address like https://summary.example.com.',
      insecure: 'The address must start with https://.',
    },
    testConnection: 'Test connection',
    connection: {
      reachable: 'Connected. The server is ready.',
      unreachable: 'No summary server answered. Check the address and your internet connection.',
    },
  },
  consent: {
    title: 'Send visit text to {{host}}?',
    confirm: 'Agree and turn on',
  },
};
