import { Fragment } from 'react';

import { getOnDeviceLanguageModule } from '../../modules/on-device-language';
import { getTextRecognitionModule } from '../../modules/text-recognition';
import type { Platform } from '../platform/Platform';
import { createAudioPlayer } from './audioPlayer';
import {
  createAppLifecycle,
  createClock,
  createDevice,
  createLogger,
  createNetwork,
} from './device';
import { createDialogs } from './dialogs';
import { createFileSystem } from './fileSystem';
import { createHaptics } from './haptics';
import { createImageProcessor } from './imageProcessor';
import { createIncomingFiles } from './incomingFiles';
import { createSpeechRecognition } from './language/speechRecognition';
import { createSpeechSynthesizer } from './language/speechSynthesizer';
import { createTranslator } from './language/translator';
import { createMicrophone } from './microphone';
import { createPdfPrinter } from './pdfPrinter';
import { createPermissions } from './permissions';
import { createSummaryService } from './summaryService';
import { createFilePicker, createShareSheet, createToaster } from './systemUi';
import { createTextRecognizer } from './textRecognizer';
import { CameraPreview } from './views/CameraPreview';
import { DatePicker } from './views/DatePicker';

export function createPhonePlatform(): Platform {
  const logger = createLogger();
  const fileSystem = createFileSystem();
  const languageModule = getOnDeviceLanguageModule();
  const speechRecognition = createSpeechRecognition();

  return {
    appLifecycle: createAppLifecycle(),
    audioPlayer: createAudioPlayer(),
    clock: createClock(),
    device: createDevice(logger),
    dialogs: createDialogs(),
    filePicker: createFilePicker(),
    fileSystem,
    haptics: createHaptics(logger),
    imageProcessor: createImageProcessor(),
    incomingFiles: createIncomingFiles(logger),
    logger,
    microphone: createMicrophone(),
    network: createNetwork(),
    pdfPrinter: createPdfPrinter(),
    permissions: createPermissions(speechRecognition.isDenied),
    shareSheet: createShareSheet(),
    speechSynthesizer: createSpeechSynthesizer(languageModule, logger),
    summaryService: createSummaryService(),
    textRecognizer: createTextRecognizer(getTextRecognitionModule(), fileSystem),
    toaster: createToaster(),
    transcriber: speechRecognition.transcriber,
    translator: createTranslator(languageModule),
    views: {
      CameraPreview,
      DatePicker,
      sheetPresenter: { presentation: 'formSheet', Frame: Fragment, dismissalDurationMs: 500 },
    },
  };
}
