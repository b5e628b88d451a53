import type { PermissionResponse } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

import type { Permissions, PermissionStatus } from '../platform/Permissions';

const PERMISSION_APIS = {
  microphone: {
    getPermission: getRecordingPermissionsAsync,
    requestPermission: requestRecordingPermissionsAsync,
  },
  camera: {
    getPermission: Camera.getCameraPermissionsAsync,
    requestPermission: Camera.requestCameraPermissionsAsync,
  },
};

/** Android allows a second prompt after the first refusal, which counts as `undetermined`. */
function convertToPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export function createPermissions(isSpeechDenied: () => boolean): Permissions {
  // On-device recognition needs no prompt, and the iOS prompt says that audio is sent to Apple.
  const getSpeechStatus = (): PermissionStatus => (isSpeechDenied() ? 'denied' : 'granted');

  return {
    async getStatus(kind) {
      if (kind === 'speech') return getSpeechStatus();
      return convertToPermissionStatus(await PERMISSION_APIS[kind].getPermission());
    },
    async requestPermission(kind) {
      if (kind === 'speech') return getSpeechStatus();
      return convertToPermissionStatus(await PERMISSION_APIS[kind].requestPermission());
    },
    openSystemSettings: () => Linking.openSettings(),
  };
}
