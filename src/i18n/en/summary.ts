export const summary = {
  statuses: {
    device: 'Made on this phone',
    cloud: 'Cloud summary',
    requesting: 'Writing the cloud summary…',
    waiting: 'Cloud summary starts when the recordings are ready',
    outdated: 'This visit changed after its cloud summary',
  },
  categories: 'Listed under {{categories}}.',
  contents: 'Visited the booth and saved {{contents}}.',
  noContents: 'Visited the booth.',
  terms: {
    unitPrice: 'unit price {{values}}',
    moq: 'minimum order {{values}}',
    noMoq: 'no minimum order',
    leadTime: 'lead time {{values}}',
  },
};
