import { BehaviorSubject, ReplaySubject } from 'rxjs';

import { INITIAL_METER, type RecordingMeter } from '../../domain/audio/recordingMeter';
import {
  type ConversationOptions,
  type ConversationState,
  type ConversationStatus,
  isBusyStatus,
} from '../../domain/interpreter/conversationState';
import type { Side, TurnContent } from '../../domain/interpreter/interpreterTurn';
import type { Language } from '../../domain/language/language';
import { LanguageError } from '../../domain/language/LanguageError';
import type { Services } from '../Services';
import { createTurnStore } from './turnStore';
import {
  createEmptyTurn,
  interpretSpeech,
  interpretText,
  type TaskDependencies,
  translateTurn,
  type TurnTask,
} from './turnTasks';

export type ConversationDependencies = TaskDependencies &
  Pick<Services, 'database' | 'i18n' | 'mediaStore'>;

/**
 * Interprets one turn at a time. A command that starts a turn is ignored while another is in
 * progress, resolves when the turn ends, and reports a failure in `state.status`.
 */
export interface Conversation {
  readonly state: BehaviorSubject<ConversationState>;
  /** Emits for every microphone buffer. */
  readonly meter: BehaviorSubject<RecordingMeter>;
  startListening(side: Side): Promise<void>;
  stopListening(): Promise<void>;
  submitText(side: Side, text: string): Promise<void>;
  correctTurn(turn: TurnContent, text: string): Promise<void>;
  /** Translates the displayed turn again when `side` is its listener. */
  setLanguage(side: Side, language: Language): Promise<void>;
  /** Repeats the transcription or translation that failed, or else clears the error. */
  retryTurn(): Promise<void>;
  cancelTranscription(): void;
  /** Stops displaying the turn with `turnId`. */
  dismissTurn(turnId: string): void;
  attachToVisit(visitId: string): Promise<void>;
  /** Completes the turn in progress, then releases the temporary audio. Never rejects. */
  endConversation(): Promise<void>;
}

export function createConversation(
  dependencies: ConversationDependencies,
  options: ConversationOptions,
): Conversation {
  const { logger } = dependencies.platform;
  const state = new BehaviorSubject<ConversationState>({
    ...options,
    status: 'idle',
    speaker: 'me',
    turn: null,
  });
  const meter = new BehaviorSubject(INITIAL_METER);
  const store = createTurnStore(dependencies, options.visitId);
  let lastTask = Promise.resolve();
  let retryTask: TurnTask | undefined;
  let controller: AbortController | undefined;
  let release: ReplaySubject<void> | undefined;

  function updateState(changes: Partial<ConversationState>) {
    state.next({ ...state.value, ...changes });
  }

  function handleTaskError(error: unknown): ConversationStatus {
    if (controller?.signal.aborted) return 'idle';
    // After a timeout the recognizer is still running.
    controller?.abort();
    const status =
      error instanceof LanguageError && error.code !== 'cancelled' ? error.code : 'failed';
    if (status === 'failed') logger.logError('Failed to interpret a turn', error);
    return status;
  }

  function runTask(task: TurnTask): Promise<void> {
    if (isBusyStatus(state.value.status)) return lastTask;
    controller = new AbortController();
    retryTask = undefined;
    lastTask = task({
      ...dependencies,
      store,
      meter,
      signal: controller.signal,
      getState: () => state.value,
      updateState,
      setRetryTask: (nextTask) => (retryTask = nextTask),
    })
      .catch(handleTaskError)
      .then((status) => updateState({ status }));
    return lastTask;
  }

  function stopListening(): Promise<void> {
    release?.next();
    return lastTask;
  }

  return {
    state,
    meter,
    startListening: (side) =>
      runTask((context) => {
        release = new ReplaySubject(1);
        return interpretSpeech(context, side, release);
      }),
    stopListening,
    submitText: (side, text) =>
      runTask((context) => interpretText(context, createEmptyTurn(context, side), text)),
    correctTurn: (turn, text) => runTask((context) => interpretText(context, turn, text)),
    setLanguage: (side, language) =>
      runTask(async (context) => {
        const { languages, turn } = state.value;
        updateState({ languages: { ...languages, [side]: language } });
        return turn && turn.side !== side ? translateTurn(context, turn) : 'idle';
      }),
    retryTurn: () => runTask(retryTask ?? (() => Promise.resolve('idle'))),
    cancelTranscription: () => controller?.abort(),
    dismissTurn(turnId) {
      if (state.value.turn?.id === turnId) updateState({ status: 'idle', turn: null });
    },
    attachToVisit: (visitId) => store.attachTurns(visitId).then(() => updateState({ visitId })),
    endConversation: () =>
      stopListening()
        .then(() => store.releaseRecordings())
        .catch((error: unknown) =>
          logger.logError('Failed to release temporary turn audio', error),
        ),
  };
}
