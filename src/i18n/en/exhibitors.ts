export const exhibitors = {
  title: 'Exhibitors',
  search: {
    label: 'Search exhibitors',
    placeholder: 'Name, booth, category or country',
    clear: 'Clear search',
  },
  filters: { all: 'All', targets: 'Targets', visited: 'Visited', notVisited: 'Not visited' },
  targetToggle: 'Target: {{name}}',
  showAll: 'Show all exhibitors',
  empty: {
    all: {
      title: 'No exhibitors yet',
      message: 'Import this show’s exhibitor list to search it and pick your targets.',
    },
    targets: {
      title: 'No targets yet',
      message: 'Tap the star beside each company you want to visit.',
    },
    visited: {
      title: 'No visits yet',
      message: 'A company appears here when you finish a visit to its booth.',
    },
    notVisited: {
      title: 'You’ve seen them all',
      message: 'Every exhibitor at this show has a finished visit.',
    },
  },
  noResults: {
    title: 'No match for “{{query}}”',
    message: 'Try part of the name, a booth number or a category.',
    otherMatches_one: '{{count}} exhibitor matches outside this filter.',
    otherMatches_other: '{{count}} exhibitors match outside this filter.',
    showAllMatches: 'Show all matches',
  },
  detail: {
    title: 'Exhibitor',
    target: 'Target',
    booth: 'Booth',
    hall: 'Hall',
    country: 'Country',
    categories: 'Categories',
    website: 'Website',
    notListed: 'Not listed',
    pastVisits: 'Past visits',
    rating: 'Rated {{rating}} of 5',
    noVisits: 'No visits yet',
    templateHint: 'Your visit starts with the “{{template}}” questions.',
    missing: { title: 'This exhibitor is gone', message: 'It was deleted from this phone.' },
  },
};
