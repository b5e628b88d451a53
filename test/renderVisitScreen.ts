import { act, fireEvent, screen } from '@testing-library/react-native';

import { getBuiltInTemplate } from '../src/domain/template/builtInTemplates';
import { createTestContext } from './createTestContext';
import { createTestVisit } from './factories/records';
import { renderApp } from './renderApp';

/** Opens an active Chinese visit that uses the motors template. */
export async function renderVisitScreen(configurePlatform?) {
  const context = await createTestContext();
  configurePlatform?.(context.platform);
  const visit = await createTestVisit(context.database, { template: getBuiltInTemplate('motors') });
  await renderApp(context, { name: 'Visit', params: { visitId: visit.id } });
  await screen.findByLabelText('Finish visit');
  return { ...context, visit };
}

/** Presses the first control named `label` and feeds the microphone `durationMs` of speech. */
export async function startRecording(platform, label = 'Record answer', durationMs = 2000) {
  fireEvent.press(screen.getAllByLabelText(label)[0]);
  await screen.findByLabelText('Stop recording');
  act(() => platform.microphone.emitAudio(durationMs));
}

export async function recordClip(platform, label?, durationMs?) {
  await startRecording(platform, label, durationMs);
  await act(async () => fireEvent.press(screen.getByLabelText('Stop recording')));
  await screen.findByLabelText('Finish visit');
}
