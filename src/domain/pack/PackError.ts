export type PackErrorCode =
  | 'fileTooLarge'
  | 'unsupportedFormat'
  | 'unsupportedEncoding'
  | 'unreadableWorkbook'
  | 'invalidJson'
  | 'invalidQuotes'
  | 'tooManyCells'
  | 'tooManyRows'
  | 'missingNameColumn'
  | 'notAPack'
  | 'missingShowName'
  | 'invalidDate'
  | 'ambiguousDate'
  | 'reversedDates'
  | 'invalidValue'
  | 'duplicateHall'
  | 'planTooLarge'
  | 'planResolutionTooHigh'
  | 'invalidPlan'
  | 'noExhibitors';

/** Both numbers start at 1. For an invalid table cell, `column` counts cells, not characters. */
export interface SourcePosition {
  readonly line: number;
  readonly column: number;
}

/** Keys and indexes from the top level of a pack, such as `['exhibitors', 4, 'x']`. */
export type PackPath = readonly (string | number)[];

export interface PackErrorDetails {
  readonly path?: PackPath;
  readonly position?: SourcePosition;
  /** The name of the invalid field or hall. */
  readonly subject?: string;
}

/** A problem in the file's content, which the user can correct. */
export class PackError extends Error {
  constructor(
    readonly code: PackErrorCode,
    readonly details: PackErrorDetails = {},
    options?: ErrorOptions,
  ) {
    super(`Pack validation failed with code ${code}`, options);
    this.name = 'PackError';
  }
}

export function getSourcePosition(text: string, offset: number): SourcePosition {
  const lines = text.slice(0, offset).split(/\r\n|\r|\n/);
  return { line: lines.length, column: (lines.at(-1)?.length ?? 0) + 1 };
}

/** Runs `validateValues`, adding the source position to a PackError that has a path. */
export async function runWithErrorPositions<Result>(
  validateValues: () => Promise<Result>,
  locatePath: (path: PackPath) => SourcePosition | undefined,
): Promise<Result> {
  try {
    return await validateValues();
  } catch (error) {
    if (!(error instanceof PackError) || !error.details.path) throw error;
    throw new PackError(error.code, { ...error.details, position: locatePath(error.details.path) });
  }
}
