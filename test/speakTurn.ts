import waitForExpect from 'wait-for-expect';

export function waitForMicrophone(platform) {
  return waitForExpect(() => expect(platform.microphone.isStreaming).toBe(true));
}

/** Records one second of audio as `side`, and resolves when the turn ends. */
export async function speakTurn(platform, conversation, side) {
  void conversation.startListening(side);
  await waitForMicrophone(platform);
  platform.microphone.emitAudio(1000);
  await conversation.stopListening();
}
