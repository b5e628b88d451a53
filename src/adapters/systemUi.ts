import { toast } from 'burnt';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { FilePicker, ShareSheet, Toaster } from '../platform/systemUi';
import { getDocumentUri } from './documentFiles';

const TOAST_PRESETS = { success: 'done', error: 'error', neutral: 'none' } as const;
const TOAST_DURATION_SECONDS = 3;

export function createFilePicker(): FilePicker {
  return {
    async pickDocument() {
      // No type filter: Android providers often report JSON and CSV under generic MIME types.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return null;
      return { name: asset.name, uri: asset.uri, byteCount: new File(asset.uri).size };
    },

    async pickImages(maxImageCount) {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: maxImageCount > 1,
        selectionLimit: maxImageCount,
        orderedSelection: true,
      });
      return assets?.map((asset) => asset.uri) ?? [];
    },

    async captureImage() {
      const { assets } = await launchCameraAsync({ mediaTypes: 'images' });
      return assets?.[0]?.uri ?? null;
    },
  };
}

export function createShareSheet(): ShareSheet {
  return {
    shareFile: (path, mimeType) => shareAsync(getDocumentUri(path), { mimeType }),
    async shareText(message) {
      await Share.share({ message });
    },
  };
}

export function createToaster(): Toaster {
  return {
    showToast(title, tone) {
      toast({ title, preset: TOAST_PRESETS[tone], duration: TOAST_DURATION_SECONDS });
    },
  };
}
