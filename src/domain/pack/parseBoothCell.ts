import { buildIdentityKey } from '../show/identityKey';

interface BoothLocation {
  readonly hall: string | null;
  readonly booth: string;
}

const HALL_ID = '(?:[a-z]{0,2}\\d{1,2}(?:\\.\\d)?[a-z]?(?:/\\d{1,2}(?=[, ]|$))?|[a-z])';
const LATIN_HALL = `(?:halle?|pavill?ion|pavillon)(?:[ :]+(?:no[.: ]+)?|(?=\\d))${HALL_ID}(?![a-z\\d])`;
const NAMED_HALL = '(?:north|south|east|west|central) hall(?: \\d(?![a-z\\d]))?';
const CJK_HALL = `(?:[東东西南北제]?${HALL_ID} ?(?:[号號]?[馆館]|ホール|전시장|홀|관)|ホール ?${HALL_ID}(?![a-z\\d]))`;
const HALL = `(?:${LATIN_HALL}|${NAMED_HALL}|${CJK_HALL})`;
const SEPARATOR = '[ ,，、/|:：·–-]';
const BOOTH_WORD =
  '(?:(?:booth|stand|stall)s?\\b(?: ?(?:number|no|nr)\\b| ?n°)?|부스 ?(?:번호)?|展位号?|小間(?:番号)?|ブース)';
const BOOTH_LABEL = `${BOOTH_WORD}[ .:：#]*`;

/** Matches text that is only the name of a hall, such as `Hall 4.1` or `3号馆`. */
export const HALL_NAME = new RegExp(`^${HALL}$`, 'i');

const LEADING_BOOTH_LABEL = new RegExp(`^${BOOTH_LABEL}`, 'i');
const HALL_LAST_PATTERN = new RegExp(`^(.+?)(?:${SEPARATOR}{1,3}\\(?|\\()(${HALL})\\)?$`, 'i');

/** Each pattern captures the hall, then the booth. */
const HALL_FIRST_PATTERNS = [
  new RegExp(`^([^,;\\d]+), ?${BOOTH_LABEL}(.+)$`, 'i'),
  new RegExp(`^(${HALL})${SEPARATOR}*(.*)$`, 'i'),
  /^\[([^\]]+)\] ?(.+)$/,
];

function splitLocation(text: string): BoothLocation {
  for (const pattern of HALL_FIRST_PATTERNS) {
    const [, hall, booth = ''] = pattern.exec(text) ?? [];
    if (hall) return { hall: hall.trim(), booth };
  }
  const [, booth = text, hall = null] = HALL_LAST_PATTERN.exec(text) ?? [];
  return { hall, booth };
}

/** True for `17` and `Hall 17`: one name's words are a part of the other's. */
function isSameHall(firstName: string, secondName: string): boolean {
  const firstKey = ` ${buildIdentityKey(firstName)} `;
  const secondKey = ` ${buildIdentityKey(secondName)} `;
  return firstKey.includes(secondKey) || secondKey.includes(firstKey);
}

/**
 * Separates the hall from a cell such as `Hall 17, Stand F60`. `rowHall`, the value of the hall
 * column, has priority, and a cell that names a different hall is kept whole.
 */
export function parseBoothCell(cell: string | null, rowHall: string | null): BoothLocation {
  if (cell === null) return { hall: rowHall, booth: '' };
  const { hall, booth } = splitLocation(cell);
  if (hall && rowHall && !isSameHall(hall, rowHall)) return { hall: rowHall, booth: cell };
  return { hall: rowHall ?? hall, booth: booth.replace(LEADING_BOOTH_LABEL, '') };
}
