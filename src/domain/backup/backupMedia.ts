import { getPlanDirectory, getVisitDirectory, MEDIA_DIRECTORY } from '../media/mediaPaths';
import { BackupError } from './BackupError';
import type { BackupRecords } from './backupRecords';

/** No dot, separator or percent sign, so no path or file URI can traverse to a parent directory. */
const SEGMENT = '[\\w-]{1,64}';
const MEDIA_FILE_PATH = new RegExp(`^${MEDIA_DIRECTORY}(/${SEGMENT}){3,4}\\.\\w{1,8}$`);
const PLAN_DIRECTORY_PATH = new RegExp(`^${getPlanDirectory(SEGMENT)}$`);

type MediaRecords = Pick<BackupRecords, 'halls' | 'clips' | 'photos' | 'turns'>;

function assertSafePath(path: string, isSafe: boolean): void {
  if (!isSafe) throw new BackupError('unsafePath', `Path ${path} is outside its media directory`);
}

export function assertMediaFilePath(path: string): void {
  assertSafePath(path, MEDIA_FILE_PATH.test(path));
}

function assertVisitFilePath(visitId: string | null, path: string | null): void {
  if (path === null) return;
  assertMediaFilePath(path);
  assertSafePath(path, visitId !== null && path.startsWith(`${getVisitDirectory(visitId)}/`));
}

/** Deleting a row deletes its paths, so each must be inside the directory of the row's owner. */
export function assertRecordPaths({ halls, clips, photos, turns }: MediaRecords): void {
  for (const { planImagePath: path } of halls) {
    if (path !== null) assertSafePath(path, PLAN_DIRECTORY_PATH.test(path));
  }
  for (const { visitId, audioPath } of [...clips, ...turns])
    assertVisitFilePath(visitId, audioPath);
  for (const { visitId, path, thumbnailPath } of photos) {
    assertVisitFilePath(visitId, path);
    assertVisitFilePath(visitId, thumbnailPath);
  }
}

export function listAudioPaths({ clips, turns }: MediaRecords): string[] {
  return [...clips, ...turns].flatMap(({ audioPath }) => audioPath ?? []);
}

/** Returns a predicate that is true for the file paths that `records` reference. */
export function createMediaFilter(
  records: MediaRecords,
  { includesAudio } = { includesAudio: true },
): (path: string) => boolean {
  const planDirectories = new Set(records.halls.map(({ planImagePath }) => planImagePath));
  const filePaths = new Set([
    ...records.photos.flatMap(({ path, thumbnailPath }) => [path, thumbnailPath]),
    ...(includesAudio ? listAudioPaths(records) : []),
  ]);
  return (path) => filePaths.has(path) || planDirectories.has(path.slice(0, path.lastIndexOf('/')));
}
