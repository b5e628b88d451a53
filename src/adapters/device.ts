import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';

import type { AppLifecycle, Clock, Device, Logger, Network } from '../platform/device';
import { deleteCachedMedia } from './deleteCachedMedia';

const KEEP_AWAKE_TAG = 'visit-log';

export function createClock(): Clock {
  return {
    getTimestamp: () => Date.now(),
    getUtcOffsetMinutes: () => -new Date().getTimezoneOffset(),
  };
}

export function createLogger(): Logger {
  return { logError: (message, error) => console.error(message, error) };
}

export function createAppLifecycle(): AppLifecycle {
  return {
    addListener(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener('foreground');
        if (state === 'background') listener('background');
      });
      return () => subscription.remove();
    },
  };
}

/** Ignores `isInternetReachable`: Android probes Google's servers, which mainland China blocks. */
function isConnected(state: NetworkState): boolean {
  return state.isConnected ?? false;
}

export function createNetwork(): Network {
  return {
    isOnline: async () => isConnected(await getNetworkStateAsync()),
    addListener(listener) {
      const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
      return () => subscription.remove();
    },
  };
}

export function createDevice(logger: Logger): Device {
  return {
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    getAppVersion: () => Constants.expoConfig?.version ?? '',
    clearCache() {
      deleteCachedMedia(logger);
      Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]).catch((error: unknown) =>
        logger.logError('Failed to clear the image cache', error),
      );
    },
    setKeepAwake(isEnabled) {
      const updateKeepAwake = isEnabled ? activateKeepAwakeAsync : deactivateKeepAwake;
      updateKeepAwake(KEEP_AWAKE_TAG).catch((error: unknown) =>
        logger.logError(`setKeepAwake(${isEnabled}) failed`, error),
      );
    },
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
