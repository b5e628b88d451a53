export const report = {
  title: 'Report',
  chooseShow: 'Show',
  chooseFormat: 'File format',
  exportReport: 'Export report',
  exporting: 'Exporting… {{percentage}}%',
  cancelling: 'Cancelling…',
  exportFailed: {
    title: 'The report wasn’t exported',
    message: 'Your records are safe. Check that the phone has free space, then try again.',
  },
  missingPhotos: {
    title_one: '{{count}} photo couldn’t be opened',
    title_other: '{{count}} photos couldn’t be opened',
    message: 'Everything else is in the report.',
  },
  formats: {
    pdf: { label: 'PDF', description: 'Ready to read, with photos' },
    word: { label: 'Word', description: 'To edit before you hand it in' },
    excel: { label: 'Excel', description: 'Visits, comparison and follow-ups as sheets' },
    markdown: { label: 'Markdown', description: 'For a wiki or a notes app' },
    csv: { label: 'CSV', description: 'One row a visit, for a spreadsheet' },
  },
  empty: {
    title: 'Your report writes itself',
    message: 'Finish a visit, and its summary, photos and follow-ups appear here.',
    action: 'Find an exhibitor',
  },
  emptyRange: {
    title: 'No visits on these days',
    message: 'Your finished visits are on other dates.',
    action: 'Show all days',
  },
  totals: {
    companyCount: 'Companies',
    topRatedCount: 'Rated 4 or 5',
    openFollowUpCount: 'Open follow-ups',
  },
  ratingLabel: 'Rated {{rating}} of 5',
  fields: { keyPoints: 'Key points', photos: 'Photos', followUps: 'Follow-ups' },
  unconfirmedTerms: 'Unconfirmed terms',
  shareVisit: 'Share visit as text',
  includeAnswers: 'Include questions and answers',
  activeVisit: {
    message: 'Your visit to “{{name}}” is still in progress. Finish it to add it to the report.',
    action: 'Open visit',
  },
  untranscribedClips_one:
    '{{count}} recording isn’t transcribed yet, so its words aren’t in the report.',
  untranscribedClips_other:
    '{{count}} recordings aren’t transcribed yet, so their words aren’t in the report.',
  reducedPhotos:
    'With this many photos, each is made smaller to keep the file easy to send. Choose fewer days for sharper photos.',
  details: {
    title: 'Author and purpose',
    prompt: 'Add them to the first page',
    hint: 'Your name and department are kept for future reports.',
    authorName: { label: 'Author', placeholder: 'Your name and title' },
    department: { label: 'Department', placeholder: 'Your team' },
    purpose: { label: 'Purpose of the trip', placeholder: 'What did you set out to find?' },
  },
  conclusion: {
    hint: 'The draft follows your records. Once you edit it, it stays as you wrote it.',
    placeholder: 'What do you recommend?',
    omitted: 'Empty, so it’s left out of the report',
    restore: {
      action: 'Draft again from my records',
      title: 'Replace your conclusion?',
      message: 'A new draft replaces what you wrote. This can’t be undone.',
      confirm: 'Replace',
    },
  },
};
