// The package's default entry is a UMD module, whose dynamic requires fail on Hermes.
import { findNodeAtLocation, parseTree, visit } from 'jsonc-parser/lib/esm/main.js';

import { type ShowDetails, showDetailsSchema } from '../show/showDetails';
import { isJsonObject, readJsonSheets } from '../table/readJsonSheets';
import type { Table } from '../table/table';
import { buildPackContent } from './buildPackContent';
import { normalizeShowDate } from './normalizeShowDate';
import type { Pack, ParseOptions } from './pack';
import {
  getSourcePosition,
  PackError,
  type PackPath,
  runWithErrorPositions,
  type SourcePosition,
} from './PackError';
import { type PackDocument, packDocumentSchema, parsePackValue } from './packSchema';

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    // Hermes reports no position, so a slower parser finds the first syntax error.
    const throwAtOffset = (offset: number): never => {
      throw new PackError('invalidJson', { position: getSourcePosition(text, offset) }, { cause });
    };
    visit(text, { onError: (_code, offset) => throwAtOffset(offset) }, { disallowComments: true });
    throw cause;
  }
}

/** Returns the position of the value at `path`, or of its nearest ancestor when it is absent. */
function locateJsonPath(text: string, path: PackPath): SourcePosition | undefined {
  let node = parseTree(text);
  if (!node) return undefined;
  for (const key of path) {
    const childNode = findNodeAtLocation(node, [key]);
    if (!childNode) break;
    node = childNode;
  }
  return getSourcePosition(text, node.offset);
}

function validateShow(show: PackDocument['show']): ShowDetails {
  const result = showDetailsSchema.safeParse({
    ...show,
    startDate: normalizeShowDate(show?.startDate, 'startDate'),
    endDate: normalizeShowDate(show?.endDate, 'endDate'),
    counterpartLanguage: null,
  });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = String(issue?.path[0]);
  const details = { path: ['show', field], subject: field };
  if (field === 'name') throw new PackError('missingShowName', details);
  throw new PackError(issue?.code === 'custom' ? 'reversedDates' : 'invalidDate', details);
}

/** A pack describes its show or its halls; any other JSON value can only be an exhibitor list. */
function isPackDocument(value: unknown): boolean {
  if (!isJsonObject(value)) return false;
  return (
    typeof value.show === 'object' ||
    (Array.isArray(value.halls) && value.halls.every(isJsonObject))
  );
}

export async function parseJsonFile(text: string, options: ParseOptions): Promise<Pack | Table> {
  const value = parseJson(text);
  if (!isPackDocument(value)) {
    const sheets = readJsonSheets(value);
    if (sheets.length === 0) throw new PackError('notAPack');
    return { sheets, encoding: null };
  }
  return runWithErrorPositions(
    async () => {
      const { version, show, halls, exhibitors } = parsePackValue(packDocumentSchema, value, []);
      return {
        version,
        show: validateShow(show),
        ...(await buildPackContent(halls ?? [], exhibitors ?? [], options)),
      };
    },
    (path) => locateJsonPath(text, path),
  );
}
