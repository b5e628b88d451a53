import { File, Paths } from 'expo-file-system';

/** Valid in a WHATWG URL path, so Paths.join keeps them, but rejected by java.net.URI. */
const UNESCAPED_URI_CHARACTERS = /[[\]^|]/g;

export function getDocumentUri(path: string): string {
  return Paths.join(Paths.document, path).replace(UNESCAPED_URI_CHARACTERS, encodeURIComponent);
}

/** Returns the file at `path`, after creating its missing parent directories. */
export function prepareOutputFile(path: string): File {
  const file = new File(getDocumentUri(path));
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Moves a file that a library wrote to the cache directory, replacing any file at `outputPath`. */
export async function moveToDocuments(sourceUri: string, outputPath: string): Promise<void> {
  await new File(sourceUri).move(prepareOutputFile(outputPath), { overwrite: true });
}
