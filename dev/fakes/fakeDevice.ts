import { BehaviorSubject, type Observable, skip, Subject } from 'rxjs';

import type { Timestamp } from '../../src/domain/time/time';
import type {
  AppLifecycle,
  Clock,
  Device,
  Logger,
  Network,
  Unsubscribe,
} from '../../src/platform/device';

export const SHANGHAI_UTC_OFFSET_MINUTES = 480;

function subscribeListener<Value>(
  source: Observable<Value>,
  listener: (value: Value) => void,
): Unsubscribe {
  const subscription = source.subscribe(listener);
  return () => subscription.unsubscribe();
}

/** Advances with `Date.now()` from a settable origin. */
export class FakeClock implements Clock {
  utcOffsetMinutes = SHANGHAI_UTC_OFFSET_MINUTES;
  private offsetMs = 0;

  setTimestamp(timestamp: Timestamp): void {
    this.offsetMs = timestamp - Date.now();
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  getTimestamp(): Timestamp {
    return Date.now() + this.offsetMs;
  }

  getUtcOffsetMinutes(): number {
    return this.utcOffsetMinutes;
  }
}

type AppState = 'foreground' | 'background';

export class FakeAppLifecycle implements AppLifecycle {
  private readonly states = new Subject<AppState>();

  emitState(state: AppState): void {
    this.states.next(state);
  }

  addListener(listener: (state: AppState) => void): Unsubscribe {
    return subscribeListener(this.states, listener);
  }
}

/** Starts offline, as at a venue. */
export class FakeNetwork implements Network {
  private readonly connectivity = new BehaviorSubject(false);

  setOnline(isOnline: boolean): void {
    this.connectivity.next(isOnline);
  }

  async isOnline(): Promise<boolean> {
    return this.connectivity.value;
  }

  addListener(listener: (isOnline: boolean) => void): Unsubscribe {
    return subscribeListener(this.connectivity.pipe(skip(1)), listener);
  }
}

export class FakeDevice implements Device {
  languageTags: readonly string[] = ['en-US'];
  isKeepAwakeEnabled = false;
  isSplashScreenVisible = true;
  isCacheCleared = false;

  getLanguageTags(): readonly string[] {
    return this.languageTags;
  }

  getAppVersion(): string {
    return '0.0.0';
  }

  clearCache(): void {
    this.isCacheCleared = true;
  }

  setKeepAwake(isEnabled: boolean): void {
    this.isKeepAwakeEnabled = isEnabled;
  }

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false;
  }
}

export class FakeLogger implements Logger {
  readonly entries: { message: string; error: unknown }[] = [];

  logError(message: string, error: unknown): void {
    this.entries.push({ message, error });
  }
}
