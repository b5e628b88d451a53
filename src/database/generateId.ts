import randomId from '@nozbe/watermelondb/utils/common/randomId';

/** Returns a random alphanumeric id, usable as a row id and as a file name. */
export function generateId(): string {
  return randomId();
}
