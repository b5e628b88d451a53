import { splitPrintableLines } from './plainText';

/** Reserved by Windows or POSIX, or significant in a file URI. */
const RESERVED_CHARACTERS = /[\\/:*?"<>|#%[\]]/g;
/** At up to 4 bytes each in UTF-8, the name stays under the 255-byte limit. */
const MAX_CHARACTER_COUNT = 60;

/** Returns a file name for `title` that is valid on iOS, Android, Windows and macOS. */
export function createFileName(title: string, extension: string): string {
  const singleLine = splitPrintableLines(title)
    .join(' ')
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(/\s+/g, ' ');
  const baseName = Array.from(singleLine)
    .slice(0, MAX_CHARACTER_COUNT)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${baseName || 'export'}.${extension}`;
}
