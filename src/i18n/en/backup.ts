export const backup = {
  title: 'Backup',
  systemNote:
    'Your phone’s system backup (iCloud or Google) excludes this app’s data. Keep a backup file somewhere else.',
  create: {
    action: 'Back up',
    description: 'One show or everything',
    heading: 'Keep a copy off this phone',
    message: 'One zip file that you can send to your computer, your drive or yourself.',
    scope: 'What to back up',
    everything: 'Everything',
    everythingDescription: 'Every show, with your templates and phrases',
    full: { title: 'Full backup', description: 'Records, photos, floor plans and audio' },
    small: {
      title: 'Without audio',
      description: 'Keeps the transcripts. A full backup adds the audio later.',
    },
    privacy: 'The file has no password. Anyone who has it can read your records.',
    submit: 'Create backup',
    pending: 'Creating your backup',
  },
  ready: {
    title: 'Did you save the file?',
    message: 'A backup protects you only once it’s somewhere other than this phone.',
    confirm: 'Yes, it’s saved',
    shareAgain: 'Share again',
    saved: 'Backup saved',
  },
  progress: {
    label: 'Progress',
    message: 'Keep this screen open until it’s finished.',
    percentage: '{{percentage}}% done',
    cancelling: 'Cancelling…',
  },
  restore: {
    title: 'Restore',
    action: 'Restore from backup',
    description: 'Adds what this phone is missing',
    createdAt: 'Backup of {{date}}, {{time}}',
    additions: 'What will be added',
    counts: {
      showCount: 'Shows',
      visitCount: 'Visits',
      photoCount: 'Photos',
      audioFileCount: 'Recordings',
    },
    otherRecords: 'Other records and files',
    assurance: 'Nothing on this phone is deleted or overwritten.',
    submit: 'Restore',
    pending: 'Restoring your records',
    done: {
      title: 'Backup restored',
      message: 'The records in this backup are on this phone now.',
    },
    nothingNew: {
      title: 'Nothing new to add',
      message: 'Everything in this backup is already on this phone.',
    },
    openShow: 'Open show',
    openShows: 'See my shows',
    chooseAgain: 'Choose another file',
    unchanged: 'Nothing on this phone was changed.',
  },
  chooseShow: 'Choose one show',
  errors: {
    archiveTooLarge: {
      title: 'Too large for one file',
      message: 'A backup holds up to {{limit}}. Back up one show at a time, or without audio.',
    },
    insufficientSpace: {
      title: 'Not enough free space',
      message: 'Free up {{size}} on this phone, then try again.',
    },
    notABackup: {
      title: 'This isn’t a backup',
      message: 'Choose a zip file that was made with Back up in this app.',
    },
    corruptArchive: {
      title: 'This backup is incomplete',
      message: 'The file was cut short or damaged. Download or copy it again.',
    },
    newerVersion: {
      title: 'Update the app first',
      message: 'A newer version of the app made this backup.',
    },
    unsafePath: {
      title: 'This backup isn’t safe to open',
      message: 'It was changed and holds files that don’t belong in a backup. Use the original.',
    },
    unexpected: {
      title: 'Couldn’t finish',
      message: 'Check that the phone has free space, then try again.',
    },
  },
  status: {
    never: 'Not backed up yet',
    latest: 'Last backup: {{date}}, {{time}}',
  },
  reminder: {
    title_one: '{{count, number}} visit isn’t backed up',
    title_other: '{{count, number}} visits aren’t backed up',
    message: 'This phone holds the only copy. A backup without audio is quick to send.',
    action: 'Back up now',
  },
  missingAudio: {
    title: 'Audio isn’t on this phone',
    message: 'Restore a full backup to add it.',
  },
};
