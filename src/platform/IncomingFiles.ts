import type { ExternalFile } from './FileSystem';

/** Files that another app sends with "Open in". */
export interface IncomingFiles {
  /**
   * Calls `listener` once for each file, starting with one that arrived before the call, such as
   * the file that launched the app. Returns a function that removes the listener.
   */
  addListener(listener: (file: ExternalFile) => void): () => void;
}
