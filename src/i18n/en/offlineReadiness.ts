export const offlineReadiness = {
  title: 'Offline readiness',
  summaries: {
    actionRequired_one: '{{count, number}} thing to set up',
    actionRequired_other: '{{count, number}} things to set up',
    downloading: 'Downloading languages…',
    limited: 'Ready to record, with limits',
    ready: 'Ready to work offline',
  },
  messages: {
    modelMissing:
      'Language downloads often fail in mainland China. Use Wi-Fi before you travel, or try roaming data if you’re already there.',
    actionRequired: 'Sort this out now, so that nothing holds you up at a booth.',
    downloading: 'Stay online until it finishes. You can keep using the app.',
    limited:
      'This phone can’t transcribe or translate every language below. Recordings, photos and notes still work.',
    ready: 'Recording, transcripts and the interpreter work without a connection at this show.',
  },
  warning: {
    upcoming: {
      title: 'Download languages before you go',
      message:
        'Transcripts and the interpreter need them, and downloads often fail in mainland China.',
    },
    current: {
      title: 'Languages aren’t downloaded yet',
      message: 'Keep recording. Transcripts and translations follow once they’re on this phone.',
    },
    action: 'Get ready',
  },
  direction: '{{from}} to {{to}}',
  downloadAll: 'Download all',
  connectToDownload: 'Go online to download',
  phone: 'Permissions and space',
  permissions: {
    kinds: { microphone: 'Microphone', speech: 'Speech recognition', camera: 'Camera' },
    statuses: { granted: 'Allowed', undetermined: 'Not allowed yet', denied: 'Turned off' },
    allow: 'Allow',
    openSettings: 'Settings',
  },
  storage: {
    free: '{{size}} free',
    unknown: 'Couldn’t check free space',
    recommended: 'Keep {{size}} for a show',
    action: 'Free up',
    instructionsTitle: 'Free up space',
    instructions:
      'Open Storage in your phone’s settings and remove videos or apps you don’t need. You can also delete a past show here after exporting its report. An hour of recording takes about 115 MB.',
  },
};
