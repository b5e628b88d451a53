import { debounceTime, filter } from 'rxjs';

import type { PlatformViews } from '../../src/platform/views';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { createFakeViews } from '../fakes/createFakeViews';
import { BUFFER_DURATION_MS } from '../fakes/FakeMicrophone';
import { BrowserAudioPlayer } from './BrowserAudioPlayer';
import { BrowserFilePicker } from './BrowserFilePicker';
import { BrowserFileSystem } from './BrowserFileSystem';
import { BrowserImageProcessor } from './BrowserImageProcessor';
import { SheetFrame } from './SheetFrame';

const TOAST_DURATION_MS = 3000;

export type BrowserPlatform = ReturnType<typeof createBrowserPlatform>;

export function createBrowserPlatform() {
  const fileSystem = new BrowserFileSystem();
  const platform = createFakePlatform({
    fileSystem,
    imageProcessor: new BrowserImageProcessor(fileSystem),
    audioPlayer: new BrowserAudioPlayer(),
    filePicker: new BrowserFilePicker(),
    logger: { logError: console.warn },
  });
  const { appLifecycle, clock, device, microphone, network, toaster } = platform;

  device.languageTags = navigator.languages;
  clock.utcOffsetMinutes = -new Date().getTimezoneOffset();
  network.setOnline(navigator.onLine);
  window.addEventListener('online', () => network.setOnline(true));
  window.addEventListener('offline', () => network.setOnline(false));
  document.addEventListener('visibilitychange', () =>
    appLifecycle.emitState(document.hidden ? 'background' : 'foreground'),
  );
  setInterval(() => microphone.emitAudio(BUFFER_DURATION_MS), BUFFER_DURATION_MS);
  toaster.visibleToast
    .pipe(filter(Boolean), debounceTime(TOAST_DURATION_MS))
    .subscribe(() => toaster.hideToast());

  const views: PlatformViews = {
    ...createFakeViews(platform.camera),
    sheetPresenter: { presentation: 'transparentModal', Frame: SheetFrame, dismissalDurationMs: 0 },
  };
  return { ...platform, views };
}
