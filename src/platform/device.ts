import type { Timestamp } from '../domain/time/time';

export type Unsubscribe = () => void;

export interface Clock {
  getTimestamp(): Timestamp;
  /** Minutes east of UTC: 480 in Shanghai. */
  getUtcOffsetMinutes(): number;
}

export interface AppLifecycle {
  /** A system prompt over the app (`inactive` on iOS) does not count as `background`. */
  addListener(listener: (state: 'foreground' | 'background') => void): Unsubscribe;
}

export interface Network {
  isOnline(): Promise<boolean>;
  addListener(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Device {
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): readonly string[];
  getAppVersion(): string;
  /** Deletes the copies that the camera, the pickers and the printer keep outside the app's files. */
  clearCache(): void;
  setKeepAwake(isEnabled: boolean): void;
  hideSplashScreen(): void;
}

export interface Logger {
  /** Writes to the device log only. `message` must not contain user content. */
  logError(message: string, error: unknown): void;
}
