import type { Transcription } from '../../src/domain/clip/clip';
import type { Language } from '../../src/domain/language/language';
import type { Network } from '../../src/platform/device';
import type { Permissions } from '../../src/platform/Permissions';
import type { Transcriber } from '../../src/platform/Transcriber';
import { cycleItems } from './cycleItems';
import { FakeLanguageEngine } from './FakeLanguageEngine';
import { ANSWER_TOPICS, type AnswerTopic, SUPPLIER_ANSWERS } from './supplierAnswers';

const SEGMENT_DURATION_MS = 3000;
const SENTENCE_BOUNDARY = /(?<=。)|(?<=\.)\s+/;

function createTranscription(text: string): Transcription {
  const segments = text
    .split(SENTENCE_BOUNDARY)
    .filter(Boolean)
    .map((sentence, index) => ({
      text: sentence,
      startMs: index * SEGMENT_DURATION_MS,
      endMs: (index + 1) * SEGMENT_DURATION_MS,
    }));
  return { text, segments };
}

/** Ignores the audio and returns queued transcripts, then SUPPLIER_ANSWERS in rotation. */
export class FakeTranscriber extends FakeLanguageEngine implements Transcriber {
  readonly calls: { audioUri: string; language: Language }[] = [];
  /** While set, it replaces the rotation. */
  fixedTopic: AnswerTopic | undefined;
  private readonly queuedTranscripts: string[] = [];
  private readonly topics = cycleItems(ANSWER_TOPICS);

  constructor(
    network: Network,
    private readonly permissions: Permissions,
  ) {
    super(network);
  }

  /** An empty `text` simulates a recording with no speech. */
  enqueueTranscript(text: string): void {
    this.queuedTranscripts.push(text);
  }

  transcribe(audioUri: string, language: Language, signal?: AbortSignal): Promise<Transcription> {
    this.calls.push({ audioUri, language });
    return new Promise((resolve, reject) => {
      signal?.addEventListener('abort', () => reject(this.createError('cancelled')));
      this.recognizeSpeech(language, signal).then(resolve, reject);
    });
  }

  private async recognizeSpeech(language: Language, signal?: AbortSignal): Promise<Transcription> {
    const { fixedTopic } = this;
    if ((await this.permissions.getStatus('speech')) === 'denied') throw this.createError('denied');
    await this.assertModelsInstalled(language);
    await this.simulateCall();
    if (signal?.aborted) throw this.createError('cancelled');
    return createTranscription(
      this.queuedTranscripts.shift() ??
        SUPPLIER_ANSWERS[fixedTopic ?? this.topics.next().value][language],
    );
  }
}
