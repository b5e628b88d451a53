import { registerScreenshots } from '../registerScreenshots';

const SCREENS_BY_NAME = {
  shows: 'Shows',
  'show-home': 'ShowHome',
  exhibitors: 'Exhibitors',
  'exhibitor-detail': 'ExhibitorDetail',
  plan: 'FloorPlan',
  visit: 'Visit',
  visits: 'Visits',
  review: 'VisitReview',
  phrases: 'Phrases',
  report: 'Report',
  comparison: 'Comparison',
  'follow-ups': 'FollowUps',
};

for (const [name, screen] of Object.entries(SCREENS_BY_NAME)) {
  registerScreenshots(`${name}-loading`, {
    scenario: 'emptyShow',
    screen,
    // No query resolves, so the screen keeps its skeleton.
    configureFakes: ({ services }) => {
      services.database.adapter.unsafeQueryRaw = () => new Promise(() => {});
    },
  });
}
