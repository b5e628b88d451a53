import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Holds the interpreter button named `name` while the microphone receives `transcript`. */
export async function holdToSpeak({ platform, services }, transcript, name = 'Hold to speak') {
  platform.transcriber.enqueueTranscript(transcript);
  const button = await screen.findByRole('button', { name, disabled: false });
  fireEvent(button, 'pressIn');
  await waitFor(() => expect(platform.microphone.isStreaming).toBe(true));
  act(() => platform.microphone.emitAudio(300));
  fireEvent(button, 'pressOut');
  const { state } = services.interpreter.conversation.value;
  await waitFor(() => expect(state.value.status).not.toMatch(/listening|translating/));
}
