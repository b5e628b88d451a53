import type { AudioPlayer } from './AudioPlayer';
import type { AppLifecycle, Clock, Device, Logger, Network } from './device';
import type { FileSystem } from './FileSystem';
import type { ImageProcessor } from './ImageProcessor';
import type { IncomingFiles } from './IncomingFiles';
import type { Microphone } from './Microphone';
import type { PdfPrinter } from './PdfPrinter';
import type { Permissions } from './Permissions';
import type { SpeechSynthesizer } from './SpeechSynthesizer';
import type { SummaryService } from './SummaryService';
import type { Dialogs, FilePicker, Haptics, ShareSheet, Toaster } from './systemUi';
import type { TextRecognizer } from './TextRecognizer';
import type { Transcriber } from './Transcriber';
import type { Translator } from './Translator';
import type { PlatformViews } from './views';

/** Every device capability that the app uses. An entry point supplies the implementations. */
export interface Platform {
  readonly appLifecycle: AppLifecycle;
  readonly audioPlayer: AudioPlayer;
  readonly clock: Clock;
  readonly device: Device;
  readonly dialogs: Dialogs;
  readonly filePicker: FilePicker;
  readonly fileSystem: FileSystem;
  readonly haptics: Haptics;
  readonly imageProcessor: ImageProcessor;
  readonly incomingFiles: IncomingFiles;
  readonly logger: Logger;
  readonly microphone: Microphone;
  readonly network: Network;
  readonly pdfPrinter: PdfPrinter;
  readonly permissions: Permissions;
  readonly shareSheet: ShareSheet;
  readonly speechSynthesizer: SpeechSynthesizer;
  readonly summaryService: SummaryService;
  readonly textRecognizer: TextRecognizer;
  readonly toaster: Toaster;
  readonly transcriber: Transcriber;
  readonly translator: Translator;
  readonly views: PlatformViews;
}
