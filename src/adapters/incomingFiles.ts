import { Directory, File, Paths } from 'expo-file-system';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

import type { Logger } from '../platform/device';
import type { ExternalFile } from '../platform/FileSystem';
import type { IncomingFiles } from '../platform/IncomingFiles';
import { INCOMING_DIRECTORY_NAME } from './deleteCachedMedia';

/** iOS sends a copy in Documents/Inbox; Android sends a URI of the sender's content provider. */
const FILE_URI_SCHEME = /^(file|content):/;

/** A content provider can return a pipe, while reading a backup needs random access. */
async function copyToCache(file: ExternalFile): Promise<ExternalFile> {
  const outputDirectory = new Directory(Paths.cache, INCOMING_DIRECTORY_NAME, String(Date.now()));
  outputDirectory.create({ intermediates: true });
  const copy = new File(outputDirectory, 'content');
  try {
    await new File(file.uri).copy(copy);
  } catch (error) {
    outputDirectory.delete();
    throw error;
  }
  return { name: file.name, uri: copy.uri, byteCount: copy.size };
}

export function createIncomingFiles(logger: Logger): IncomingFiles {
  return {
    addListener(listener) {
      function handleUri(uri: string | null) {
        if (!uri || !FILE_URI_SCHEME.test(uri)) return;
        // expo-linking retains the latest URL, which the next listener would receive again.
        clearInitialURL();
        const { name, size } = new File(uri);
        const file = { name, uri, byteCount: size };
        if (uri.startsWith('file:')) return listener(file);
        copyToCache(file).then(listener, (error: unknown) => {
          logger.logError('Failed to copy an incoming file to the cache', error);
          // The screen that reads the original reports the cause, such as a full disk.
          listener(file);
        });
      }

      const subscription = addEventListener('url', ({ url }) => handleUri(url));
      handleUri(getLinkingURL());
      return () => subscription.remove();
    },
  };
}
