export const comparison = {
  title: 'Compare suppliers',
  description: 'Price, MOQ and lead time',
  previewTitle: '{{industry}} compared',
  seeAll: 'See all',
  unknownPrice: 'Price unknown',
  columns: {
    rating: 'Rating',
    price: 'Price',
    moq: 'MOQ',
    leadTime: 'Lead time',
    certifications: 'Certificates',
  },
  sort: {
    unsorted: 'Sort by {{column}}',
    ascending: '{{column}}, lowest first',
    descending: '{{column}}, highest first',
  },
  empty: {
    title: 'Nothing to compare yet',
    message: 'Prices, minimum orders and lead times from your finished visits line up here.',
  },
};
