export const visitReview = {
  title: 'Visit review',
  startedAt: '{{date}}, {{time}}',
  summary: 'Summary',
  summaryPlaceholder: 'Sum up this visit in a sentence or two',
  rating: 'Rating',
  starCount_one: '{{count}} star',
  starCount_other: '{{count}} stars',
  pendingClips_one:
    '{{count}} recording isn’t in the summary yet. It’s added once its text is ready.',
  pendingClips_other:
    '{{count}} recordings aren’t in the summary yet. They’re added once their text is ready.',
  keyPoints: {
    title: 'Key points',
    add: 'Add a key point',
    itemLabel: 'Key point {{number}}',
    delete: 'Delete key point {{number}}',
    placeholder: 'A price, a lead time, an impression',
  },
  followUps: {
    title: 'Follow-ups',
    add: 'Add a follow-up',
    itemLabel: 'Follow-up {{number}}',
    delete: 'Delete follow-up {{number}}',
    placeholder: 'What happens next?',
  },
  followUpDone: 'Done: {{text}}',
  photos: 'Photos',
  notes: 'Notes',
  notesPlaceholder: 'Anything else worth remembering',
  clips: 'Recordings',
  clipKinds: { answer: 'Other recording', memo: 'My memo' },
  nextBooth: 'Next booth',
  record: {
    memo: 'Voice memo',
    answer: 'Record answer',
    questionTitle: 'Which question is it for?',
    noQuestion: 'No particular question',
  },
  menu: {
    label: 'Visit options',
    company: 'Change company',
    exhibitor: 'Exhibitor details',
  },
  notFound: {
    title: 'This visit was deleted',
    message: 'Its recordings, photos and notes are no longer on this phone.',
  },
};
