import type { Database } from '@nozbe/watermelondb';

import type { I18n } from '../i18n';
import type { Platform } from '../platform/Platform';
import type { CloudSummary } from './cloudSummary';
import type { Interpreter } from './interpreter/interpreter';
import type { LanguageModels } from './languageModels';
import type { MediaStore } from './mediaStore';
import type { Playback } from './playback';
import type { Recorder } from './recorder';
import type { TranscriptionQueue } from './transcriptionQueue';

/** The stateful dependencies that live as long as the app. */
export interface Services {
  readonly database: Database;
  readonly platform: Platform;
  readonly i18n: I18n;
  readonly cloudSummary: CloudSummary;
  readonly interpreter: Interpreter;
  readonly languageModels: LanguageModels;
  readonly mediaStore: MediaStore;
  readonly playback: Playback;
  readonly recorder: Recorder;
  readonly transcriptionQueue: TranscriptionQueue;
}
