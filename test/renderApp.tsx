import { render, waitFor } from '@testing-library/react-native';

import { createFakeViews } from '../dev/fakes/createFakeViews';
import { FakeSystemUi } from '../dev/fakes/FakeSystemUi';
import { App } from '../src/App';
import { createTestContext } from './createTestContext';

/** Mounts the production App with `initialRoutes` above Shows, and waits for it to start. */
export async function renderApp(existingContext?, ...initialRoutes) {
  const context = existingContext ?? (await createTestContext());
  const { platform, services } = context;
  platform.views = createFakeViews(platform.camera);
  platform.device.isSplashScreenVisible = true;
  // SQLite, files and real timers update the app at any time, so `act` cannot enclose every update.
  // React schedules those updates as on a phone, and tests wait for them with `findBy` or `waitFor`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  render(
    <>
      <App platform={platform} loadServices={async () => services} initialRoutes={initialRoutes} />
      <FakeSystemUi platform={platform} />
    </>,
  );
  await waitFor(() => expect(platform.device.isSplashScreenVisible).toBe(false));
  return context;
}
