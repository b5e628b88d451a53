import { Dimensions } from 'react-native';
import { BehaviorSubject } from 'rxjs';

import { App } from '../../src/App';
import { useObservableValue } from '../../src/hooks/useObservableValue';
import type { AppRoute } from '../../src/routes';
import { createServices } from '../../src/services/createServices';
import type { Services } from '../../src/services/Services';
import { createBrowserPlatform } from '../browser/createBrowserPlatform';
import { createLokiAdapterFactory } from '../browser/createLokiAdapterFactory';
import { FakeSystemUi } from '../fakes/FakeSystemUi';
import { findAnswerTopic } from '../scenarios/answerQuestions';
import { seedScenario } from '../scenarios/seedScenario';
import { parsePreviewOptions } from './parsePreviewOptions';
import type { PreviewContext } from './PreviewContext';
import { SharedFileDialog } from './SharedFileDialog';
import { SharedTextDialog } from './SharedTextDialog';

const TRANSCRIPTION_LATENCY_MS = 700;

/** Makes each simulated transcript answer the question that was asked. */
function simulateSupplier({ platform, services }: PreviewContext): void {
  platform.transcriber.latencyMs = TRANSCRIPTION_LATENCY_MS;
  services.recorder.state.subscribe((state) => {
    if (state.status !== 'recording') return;
    platform.transcriber.fixedTopic = findAnswerTopic(state.request.question);
  });
}

export function createPreviewApp() {
  const { language, fontScale, scenario, screen } = parsePreviewOptions(window.location.search);
  const initialRoutes = new BehaviorSubject<readonly AppRoute[]>([]);
  const platform = createBrowserPlatform();
  if (language) platform.device.languageTags = [language];
  if (fontScale) Object.assign(Dimensions.get('window'), { fontScale });

  // A scenario runs in memory, so that it never changes the data entered in the plain preview.
  const isPersistent = !scenario;
  const createDatabaseAdapter =
    scenario === 'databaseError'
      ? () => Promise.reject(new Error('Injected failure of scenario databaseError'))
      : createLokiAdapterFactory(isPersistent);

  async function loadServices(): Promise<Services> {
    if (isPersistent) await platform.fileSystem.enablePersistence();
    const services = await createServices({ platform, createDatabaseAdapter });
    const context = { platform, services };
    if (scenario && scenario !== 'databaseError') {
      const ids = await seedScenario(context, scenario);
      // Each route reads the ids that it needs and ignores the others.
      if (screen) initialRoutes.next([{ name: screen, params: ids } as AppRoute]);
    }
    simulateSupplier(context);
    window.preview = context;
    await window.configurePreview?.(context);
    return services;
  }

  return function PreviewApp() {
    const routes = useObservableValue(initialRoutes);
    return (
      <>
        <App platform={platform} loadServices={loadServices} initialRoutes={routes} />
        <SharedFileDialog shareSheet={platform.shareSheet} />
        <SharedTextDialog shareSheet={platform.shareSheet} />
        <FakeSystemUi platform={platform} />
      </>
    );
  };
}
