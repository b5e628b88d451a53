import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { createPhonePlatform } from './src/adapters/createPhonePlatform';
import { createDatabaseAdapter } from './src/adapters/database';
import { deleteCachedMedia } from './src/adapters/deleteCachedMedia';
import { App } from './src/App';
import { createServices } from './src/services/createServices';

const platform = createPhonePlatform();
const loadServices = () => createServices({ platform, createDatabaseAdapter });

function PhoneApp() {
  return createElement(App, { platform, loadServices });
}

void preventAutoHideAsync();
deleteCachedMedia(platform.logger);
registerRootComponent(PhoneApp);
