export const visits = {
  title: 'Visits',
  unnamed: 'Unnamed visit',
  inProgress: 'In progress',
  visitCount_one: '{{count}} visit',
  visitCount_other: '{{count}} visits',
  clipCount_one: '{{count}} clip',
  clipCount_other: '{{count}} clips',
  openFollowUpCount_one: '{{count}} follow-up',
  openFollowUpCount_other: '{{count}} follow-ups',
  duration: '{{minutes}} min',
  ratingValue: 'Rated {{rating}} of 5',
  empty: {
    title: 'No visits yet',
    message: 'Start a visit at a booth, and its answers, photos and summary will be kept here.',
    action: 'Find an exhibitor',
  },
};
