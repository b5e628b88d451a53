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
  const hideSplashScreen = jest.spyOn(platform.device, 'hideSplashScreen');

  render(
    <>
      <App platform={platform} loadServices={async () => services} initialRoutes={initialRoutes} />
      <FakeSystemUi platform={platform} />
    </>,
  );
  await waitFor(() => expect(hideSplashScreen).toHaveBeenCalled());
  return context;
}
