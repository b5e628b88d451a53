export const visitCompany = {
  title: 'Company',
  search: { label: 'Company name or booth', clear: 'Clear' },
  useName: 'Use “{{name}}” as the name',
  useNameHint: 'For a company that isn’t in the list',
  current: 'This visit is with',
  remove: 'Remove',
  removeLabel: 'Remove {{name}} from this visit',
  targets: 'Your targets',
  exhibitors: 'Exhibitors',
  noMatches: 'No exhibitor in this show matches',
  empty: {
    title: 'Type the company’s name',
    message: 'A few words that remind you of it are enough. You can change it later.',
  },
};
