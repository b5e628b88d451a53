import type { PreviewCallback } from '../preview';
import { registerScreenshots } from '../registerScreenshots';

const SCREENS_BY_NAME = {
  shows: undefined,
  'show-home': 'ShowHome',
  exhibitors: 'Exhibitors',
  exhibitor: 'ExhibitorDetail',
  plan: 'FloorPlan',
  readiness: 'OfflineReadiness',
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
