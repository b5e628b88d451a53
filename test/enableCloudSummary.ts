import { updateSettings } from '../src/database/settings';

export const BACKEND_URL = 'https://summary.example.com';

/** Stores consent and brings the fake network online. */
export function enableCloudSummary({ database, platform }) {
  platform.network.setOnline(true);
  return updateSettings(database, {
    isCloudSummaryEnabled: true,
    consentAt: platform.clock.getTimestamp(),
    backendUrl: BACKEND_URL,
  });
}
