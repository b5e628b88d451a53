import { getPlanDirectory, MEDIA_DIRECTORY, TEMPORARY_DIRECTORY } from '../domain/media/mediaPaths';
import type { Services } from './Services';

export const STORAGE_CATEGORIES = ['recordings', 'photos', 'plans', 'temporary'] as const;
export type StorageCategory = (typeof STORAGE_CATEGORIES)[number];

export interface StorageUsage {
  readonly byteCounts: Readonly<Record<StorageCategory, number>>;
  readonly totalByteCount: number;
  readonly freeByteCount: number;
}

function classifyPath(path: string): StorageCategory {
  if (path.startsWith(TEMPORARY_DIRECTORY)) return 'temporary';
  if (path.startsWith(getPlanDirectory(''))) return 'plans';
  return path.endsWith('.wav') ? 'recordings' : 'photos';
}

/** Measures media and temporary files. The database and the language models are not included. */
export async function measureStorageUsage({
  platform: { fileSystem },
}: Pick<Services, 'platform'>): Promise<StorageUsage> {
  const byteCounts = { recordings: 0, photos: 0, plans: 0, temporary: 0 };
  let totalByteCount = 0;
  for (const directory of [MEDIA_DIRECTORY, TEMPORARY_DIRECTORY]) {
    for (const { path, byteCount } of await fileSystem.listFiles(directory)) {
      byteCounts[classifyPath(path)] += byteCount;
      totalByteCount += byteCount;
    }
  }
  return { byteCounts, totalByteCount, freeByteCount: await fileSystem.getFreeByteCount() };
}
