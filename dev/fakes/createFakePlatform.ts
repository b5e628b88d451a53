import { Fragment } from 'react';

import { FakeAudioPlayer } from './FakeAudioPlayer';
import { createCameraPreview, FakeCamera } from './FakeCamera';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeAppLifecycle, FakeClock, FakeDevice, FakeLogger, FakeNetwork } from './fakeDevice';
import { FakeDialogs } from './FakeDialogs';
import { FakeFilePicker } from './FakeFilePicker';
import { FakeHaptics } from './FakeHaptics';
import { FakeMicrophone } from './FakeMicrophone';
import { FakePdfPrinter } from './FakePdfPrinter';
import { FakePermissions } from './FakePermissions';
import { FakeShareSheet } from './FakeShareSheet';
import { FakeToaster } from './FakeToaster';
import { FakeTranscriber } from './FakeTranscriber';
import { FakeTranslator } from './FakeTranslator';
import type { Platform } from '../../src/platform/Platform';
import type { PlatformViews } from '../../src/platform/views';

type PlatformOverrides = Pick<Platform, 'fileSystem' | 'imageProcessor'> & Partial<Platform>;

/** A Platform whose members keep their concrete types, plus the `camera` behind CameraPreview. */
export type FakePlatform<Overrides = Pick<Platform, 'fileSystem' | 'imageProcessor'>> = Omit<
  ReturnType<typeof createFakes>,
  keyof Overrides
> &
  Overrides;

function createFakes(overrides: PlatformOverrides) {
  const camera = new FakeCamera();
  const fakeNetwork = new FakeNetwork();
  const fakePermissions = new FakePermissions();
  const { fileSystem, network = fakeNetwork, permissions = fakePermissions } = overrides;
  const views: PlatformViews = {
    CameraPreview: createCameraPreview(camera),
    DatePicker: FakeDatePicker,
    sheetPresenter: { presentation: 'formSheet', Frame: Fragment, dismissalDurationMs: 0 },
  };

  return {
    appLifecycle: new FakeAppLifecycle(),
    audioPlayer: new FakeAudioPlayer(),
    camera,
    clock: new FakeClock(),
    device: new FakeDevice(),
    dialogs: new FakeDialogs(),
    filePicker: new FakeFilePicker(),
    haptics: new FakeHaptics(),
    logger: new FakeLogger(),
    microphone: new FakeMicrophone(permissions),
    network: fakeNetwork,
    pdfPrinter: new FakePdfPrinter(fileSystem),
    permissions: fakePermissions,
    shareSheet: new FakeShareSheet(fileSystem),
    toaster: new FakeToaster(),
    transcriber: new FakeTranscriber(network, permissions),
    translator: new FakeTranslator(network),
    views,
  };
}

export function createFakePlatform<Overrides extends PlatformOverrides>(
  overrides: Overrides,
): FakePlatform<Overrides> {
  return { ...createFakes(overrides), ...overrides };
}
