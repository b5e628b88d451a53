import { File } from 'expo-file-system';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

import type { IncomingFiles } from '../platform/IncomingFiles';

/** iOS sends a copy in Documents/Inbox; Android sends a URI of the sender's content provider. */
const FILE_URI_SCHEME = /^(file|content):/;

export function createIncomingFiles(): IncomingFiles {
  return {
    addListener(listener) {
      function handleUri(uri: string | null) {
        if (!uri || !FILE_URI_SCHEME.test(uri)) return;
        // expo-linking retains the latest URL, which the next listener would receive again.
        clearInitialURL();
        const { name, size } = new File(uri);
        listener({ name, uri, byteCount: size });
      }

      const subscription = addEventListener('url', ({ url }) => handleUri(url));
      handleUri(getLinkingURL());
      return () => subscription.remove();
    },
  };
}
