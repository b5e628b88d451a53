export const visits = {
  title: 'Visits',
  inProgress: 'In progress',
  visitCount_one: '{{count}} visit',
  visitCount_other: '{{count}} visits',
  clipCount_one: '{{count}} clip',
  clipCount_other: '{{count}} clips',
  openFollowUpCount_one: '{{count}} follow-up',
  openFollowUpCount_other: '{{count}} follow-ups',
  duration: '{{minutes}} min',
  ratingValue: 'Rated {{rating}} of 5',
  search: {
    label: 'Search visits',
    placeholder: 'Company, notes or what was said',
    clear: 'Clear search',
  },
  sources: {
    notes: 'In your notes',
    summary: 'In the summary',
    keyPoint: 'In a key point',
    followUp: 'In a follow-up',
    translation: 'In a translation',
    transcript: 'In a transcript',
  },
  noResults: {
    title: 'No visits match “{{query}}”',
    message: 'Try fewer words, or a word in the language that was spoken.',
  },
  empty: {
    title: 'No visits yet',
    message: 'Start a visit at a booth, and its answers, photos and summary will be kept here.',
    action: 'Find an exhibitor',
  },
};
