import type { Platform } from '../../src/platform/Platform';
import type { PlatformViews } from '../../src/platform/views';
import { FakeAudioPlayer } from './FakeAudioPlayer';
import { FakeCamera } from './FakeCamera';
import { FakeAppLifecycle, FakeClock, FakeDevice, FakeLogger, FakeNetwork } from './fakeDevice';
import { FakeDialogs } from './FakeDialogs';
import { FakeFilePicker } from './FakeFilePicker';
import { FakeHaptics } from './FakeHaptics';
import { FakeIncomingFiles } from './FakeIncomingFiles';
import { FakeMicrophone } from './FakeMicrophone';
import { FakePdfPrinter } from './FakePdfPrinter';
import { FakePermissions } from './FakePermissions';
import { FakeShareSheet } from './FakeShareSheet';
import { FakeSpeechSynthesizer } from './FakeSpeechSynthesizer';
import { FakeSummaryService } from './FakeSummaryService';
import { FakeTextRecognizer } from './FakeTextRecognizer';
import { FakeToaster } from './FakeToaster';
import { FakeTranscriber } from './FakeTranscriber';
import { FakeTranslator } from './FakeTranslator';

type PlatformOverrides = Pick<Platform, 'fileSystem' | 'imageProcessor'> & Partial<Platform>;

/** A Platform whose members keep their concrete types, plus the `camera` behind CameraPreview. */
export type FakePlatform<Overrides = Pick<Platform, 'fileSystem' | 'imageProcessor'>> = Omit<
  ReturnType<typeof createFakes>,
  keyof Overrides
> &
  Overrides;

/** Lets services run without loading React Native. To render the app, use createFakeViews. */
const EMPTY_VIEWS: PlatformViews = {
  CameraPreview: () => null,
  DatePicker: () => null,
  sheetPresenter: { presentation: 'formSheet', Frame: () => null, dismissalDurationMs: 0 },
};

function createFakes(overrides: PlatformOverrides) {
  const fakeNetwork = new FakeNetwork();
  const fakePermissions = new FakePermissions();
  const { fileSystem, network = fakeNetwork, permissions = fakePermissions } = overrides;

  return {
    appLifecycle: new FakeAppLifecycle(),
    audioPlayer: new FakeAudioPlayer(),
    camera: new FakeCamera(),
    clock: new FakeClock(),
    device: new FakeDevice(),
    dialogs: new FakeDialogs(),
    filePicker: new FakeFilePicker(),
    haptics: new FakeHaptics(),
    incomingFiles: new FakeIncomingFiles(),
    logger: new FakeLogger(),
    microphone: new FakeMicrophone(permissions),
    network: fakeNetwork,
    pdfPrinter: new FakePdfPrinter(fileSystem),
    permissions: fakePermissions,
    shareSheet: new FakeShareSheet(fileSystem),
    speechSynthesizer: new FakeSpeechSynthesizer(),
    summaryService: new FakeSummaryService(),
    textRecognizer: new FakeTextRecognizer(),
    toaster: new FakeToaster(),
    transcriber: new FakeTranscriber(network, permissions),
    translator: new FakeTranslator(network),
    views: EMPTY_VIEWS,
  };
}

export function createFakePlatform<Overrides extends PlatformOverrides>(
  overrides: Overrides,
): FakePlatform<Overrides> {
  const fakes = createFakes(overrides);
  const imageProcessor = fakes.textRecognizer.trackImageSources(overrides.imageProcessor);
  return { ...fakes, ...overrides, imageProcessor };
}
