import type { PreviewCallback } from '../preview';
import { registerScreenshots } from '../registerScreenshots';

const SCREENS_BY_NAME = {
  shows: undefined,
  'show-home': 'ShowHome',
  exhibitors: 'Exhibitors',
  exhibitor: 'ExhibitorDetail',
  plan: 'FloorPlan',
  readiness: 'OfflineReadiness',
  visit: 'Visit',
  visits: 'Visits',
  review: 'VisitReview',
  phrases: 'Phrases',
  report: 'Report',
  comparison: 'Comparison',
  'follow-ups': 'FollowUps',
} as const;

const suspendQueries: PreviewCallback = ({ services }) => {
  services.database.adapter.underlyingAdapter.unsafeQueryRaw = () => {};
};

for (const [name, screen] of Object.entries(SCREENS_BY_NAME)) {
  registerScreenshots(`${name}-loading`, {
    scenario: 'imported',
    screen,
    configureFakes: suspendQueries,
  });
}
