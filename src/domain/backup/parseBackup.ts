import { z } from 'zod';

import { BACKUP_VERSION, type BackupManifest } from './backup';
import { BackupError } from './BackupError';
import { assertRecordPaths } from './backupMedia';
import { type BackupRecords, collectIds } from './backupRecords';
import { recordsSchema, timestampSchema } from './recordsSchema';

const versionSchema = z.object({ version: z.int().positive() });
const manifestSchema = versionSchema.extend({
  createdAt: timestampSchema,
  includesAudio: z.boolean(),
});

function parseJson<Result>(schema: z.ZodType<Result>, json: string): Result {
  try {
    return schema.parse(JSON.parse(json));
  } catch (error) {
    const location = error instanceof z.ZodError ? error.issues[0]?.path.join('.') : 'its syntax';
    throw new BackupError('corruptArchive', `A JSON entry is invalid in ${location}`);
  }
}

/** Reads `version` first, because a newer version may change every other field. */
export function parseManifest(json: string): BackupManifest {
  const { version } = parseJson(versionSchema, json);
  if (version > BACKUP_VERSION) {
    throw new BackupError(
      'newerVersion',
      `version must be at most ${BACKUP_VERSION}, received ${version}`,
    );
  }
  return parseJson(manifestSchema, json);
}

function assertReferences<Field extends string>(
  children: readonly Readonly<Record<NoInfer<Field>, string | null>>[],
  field: Field,
  parents: readonly { readonly id: string }[],
): void {
  const parentIds = collectIds(parents);
  for (const child of children) {
    const parentId: string | null = child[field];
    if (parentId !== null && !parentIds.has(parentId)) {
      throw new BackupError('corruptArchive', `${field} ${parentId} is not in the archive`);
    }
  }
}

/** Validates field types, unique ids, references and media paths. */
export function parseRecords(json: string): BackupRecords {
  const records = parseJson(recordsSchema, json);
  for (const [key, entities] of Object.entries(records)) {
    if (collectIds(entities).size < entities.length) {
      throw new BackupError('corruptArchive', `Two ${key} have the same id`);
    }
  }
  const { shows, halls, exhibitors, visits, clips, photos, contacts, followUps, terms, turns } =
    records;
  assertReferences([...halls, ...exhibitors, ...visits], 'showId', shows);
  assertReferences(exhibitors, 'hallId', halls);
  assertReferences(visits, 'exhibitorId', exhibitors);
  assertReferences(contacts, 'photoId', photos);
  assertReferences([clips, photos, contacts, followUps, terms, turns].flat(), 'visitId', visits);
  assertRecordPaths(records);
  return records;
}
