import type { BehaviorSubject, Observable } from 'rxjs';

import { generateId } from '../../database/generateId';
import {
  advanceMeter,
  INITIAL_METER,
  type RecordingMeter,
} from '../../domain/audio/recordingMeter';
import type {
  ConversationState,
  ConversationStatus,
} from '../../domain/interpreter/conversationState';
import {
  getOppositeSide,
  type Side,
  type TurnContent,
} from '../../domain/interpreter/interpreterTurn';
import { transcribeAudio, translateTranscript } from '../languageCalls';
import type { Services } from '../Services';
import { recordTurn } from './recordTurn';
import type { TurnStore } from './turnStore';

export type TaskDependencies = Pick<
  Services,
  'platform' | 'playback' | 'recorder' | 'transcriptionQueue'
>;

export interface TaskContext extends TaskDependencies {
  readonly store: TurnStore;
  readonly meter: BehaviorSubject<RecordingMeter>;
  readonly signal: AbortSignal;
  getState(): ConversationState;
  updateState(changes: Partial<ConversationState>): void;
  /** Registers the step to repeat if the running task fails. */
  setRetryTask(task: TurnTask): void;
}

/** Publishes a busy status before its first await, and resolves with the final status. */
export type TurnTask = (context: TaskContext) => Promise<ConversationStatus>;

export function createEmptyTurn(context: TaskContext, side: Side): TurnContent {
  const { languages } = context.getState();
  return {
    id: generateId(),
    side,
    sourceLanguage: languages[side],
    targetLanguage: languages[getOppositeSide(side)],
    original: '',
    translation: '',
    spokenAt: context.platform.clock.getTimestamp(),
  };
}

/** Translates into the listener's current language. A failure leaves the stored turn unchanged. */
export async function translateTurn(
  context: TaskContext,
  content: TurnContent,
): Promise<ConversationStatus> {
  const targetLanguage = context.getState().languages[getOppositeSide(content.side)];
  const turn = { ...content, targetLanguage, translation: '' };
  context.setRetryTask((retryContext) => translateTurn(retryContext, turn));
  context.updateState({ status: 'translating', speaker: turn.side, turn });

  const translation = await translateTranscript(context.platform, turn.original, turn);
  context.updateState({ turn: { ...turn, translation } });
  await context.store.saveTurn({ ...turn, translation });
  return 'idle';
}

/** Sets the turn's text to `original` and translates it. The text is saved even if that fails. */
export async function interpretText(
  context: TaskContext,
  content: TurnContent,
  original: string,
): Promise<ConversationStatus> {
  const turn = { ...content, original, translation: '' };
  try {
    return await translateTurn(context, turn);
  } catch (error) {
    await context.store.saveTurn(turn);
    throw error;
  }
}

async function interpretRecording(
  context: TaskContext,
  turn: TurnContent,
  durationMs: number,
): Promise<ConversationStatus> {
  if (durationMs === 0) return 'nothingHeard';
  const previousTurn = context.getState().turn;
  context.setRetryTask((retryContext) =>
    context.transcriptionQueue.runWithPriority(() =>
      interpretRecording(retryContext, turn, durationMs),
    ),
  );
  context.updateState({ status: 'translating', turn: null });

  const audio = { ...turn, durationMs, audioPath: context.store.getRecordingPath(turn.id) };
  context.store.markUntranscribed(turn);
  const { text } = await transcribeAudio(context.platform, audio, context.signal);
  context.store.markTranscribed(turn.id);
  if (text !== '') return interpretText(context, turn, text);
  // An accidental press must not remove the text that the other side is reading.
  context.updateState({ turn: previousTurn });
  return 'nothingHeard';
}

function publishLevel(context: TaskContext, level: number, durationMs: number) {
  context.meter.next(advanceMeter(context.meter.value, level, durationMs));
  if (context.getState().status !== 'starting') return;
  context.updateState({ status: 'listening' });
  context.platform.haptics.playEffect('recordingStart');
}

/** Records `side` until `release` emits, then transcribes and translates the audio. */
export async function interpretSpeech(
  context: TaskContext,
  side: Side,
  release: Observable<void>,
): Promise<ConversationStatus> {
  const { permissions } = context.platform;
  context.meter.next(INITIAL_METER);
  context.updateState({ status: 'starting', speaker: side });
  if ((await permissions.getStatus('microphone')) !== 'granted') {
    // The system prompt cancels the press, so recording starts with the next one.
    const status = await permissions.requestPermission('microphone');
    return status === 'granted' ? 'idle' : 'microphoneDenied';
  }

  const turn = createEmptyTurn(context, side);
  const recording = recordTurn(context, {
    audioPath: context.store.getRecordingPath(turn.id),
    release,
    onLevel: (level, durationMs) => publishLevel(context, level, durationMs),
  });
  // The queue releases the recognizer during the recording, which does not wait for it.
  const [status] = await Promise.all([
    context.transcriptionQueue.runWithPriority(async () =>
      interpretRecording(context, turn, await recording),
    ),
    recording,
  ]);
  return status;
}
