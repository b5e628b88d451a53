import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

import type { Logger } from '../platform/device';
import type { ExternalFile } from '../platform/FileSystem';
import type { IncomingFiles } from '../platform/IncomingFiles';
import { INCOMING_DIRECTORY_NAME } from './deleteCachedMedia';

/** iOS sends a copy in Documents/Inbox; Android sends a URI of the sender's content provider. */
const FILE_URI_SCHEME = /^(file|content):/;

function describeFile(uri: string): ExternalFile {
  const { name, size } = new File(uri);
  return { name, uri, byteCount: size };
}

/** A content provider can return a pipe, while reading a backup needs random access. */
async function copyToCache(uri: string): Promise<ExternalFile> {
  const outputDirectory = new Directory(Paths.cache, INCOMING_DIRECTORY_NAME, String(Date.now()));
  outputDirectory.create({ intermediates: true });
  const copy = new File(outputDirectory, 'content');
  try {
    // File.copy transfers the descriptor's size, which is 0 for a pipe. copyAsync reads to the end.
    await copyAsync({ from: uri, to: copy.uri });
  } catch (error) {
    outputDirectory.delete();
    throw error;
  }
  return { ...describeFile(copy.uri), name: Paths.basename(uri) };
}

export function createIncomingFiles(logger: Logger): IncomingFiles {
  return {
    addListener(listener) {
      function handleUri(uri: string | null) {
        if (!uri || !FILE_URI_SCHEME.test(uri)) return;
        // expo-linking retains the latest URL, which the next listener would receive again.
        clearInitialURL();
        if (uri.startsWith('file:')) return listener(describeFile(uri));
        copyToCache(uri).then(listener, (error: unknown) => {
          logger.logError('Failed to copy an incoming file to the cache', error);
          // The screen that reads the original reports the cause, such as a full disk.
          listener(describeFile(uri));
        });
      }

      const subscription = addEventListener('url', ({ url }) => handleUri(url));
      handleUri(getLinkingURL());
      return () => subscription.remove();
    },
  };
}
