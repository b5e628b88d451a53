import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import type { Photo } from '../../photo/photo';
import { getImagePath } from '../reportDocument';

// docx hashes and deflates every image synchronously, and has no option to store one uncompressed.
// It therefore receives each photo's path as the image data, which embedJpegs then replaces.

const MEDIA_ENTRY_PREFIX = 'word/media/';

export function createImageReference(photo: Photo): Uint8Array {
  return strToU8(getImagePath(photo));
}

/** Returns `wordFile` with each image reference replaced by its JPEG file. */
export function embedJpegs(
  wordFile: Uint8Array,
  jpegsByImagePath: ReadonlyMap<string, Uint8Array>,
): Uint8Array {
  const entries = Object.entries(unzipSync(wordFile)).map(([name, bytes]) => {
    if (!name.startsWith(MEDIA_ENTRY_PREFIX)) return [name, bytes] as const;
    const imagePath = strFromU8(bytes);
    const jpeg = jpegsByImagePath.get(imagePath);
    if (!jpeg) throw new Error(`jpegsByImagePath has no entry for ${imagePath}`);
    return [name, jpeg] as const;
  });
  return zipSync(Object.fromEntries(entries), { level: 0 });
}
