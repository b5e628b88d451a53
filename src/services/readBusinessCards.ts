import { concatMap } from 'rxjs';

import { getUnreadCards, observeUnreadCards, saveCardSuggestion } from '../database/businessCards';
import { getVisit } from '../database/visits';
import { type ContactFields, EMPTY_CONTACT_FIELDS } from '../domain/contact/contact';
import { parseBusinessCard } from '../domain/contact/parseBusinessCard';
import type { Language } from '../domain/language/language';
import type { Photo } from '../domain/photo/photo';
import type { Platform } from '../platform/Platform';
import type { Services } from './Services';

type Dependencies = Pick<Services, 'database' | 'platform'>;

/** Resolves with empty fields when recognition fails, so that the user can retry or type them. */
async function recognizeCard(
  platform: Platform,
  photo: Photo,
  language: Language,
): Promise<ContactFields> {
  try {
    return parseBusinessCard(await platform.textRecognizer.recognizeText(photo.path, language));
  } catch (error) {
    platform.logger.logError(`Failed to recognize the text of photo ${photo.id}`, error);
    return EMPTY_CONTACT_FIELDS;
  }
}

async function readUnreadCards({ database, platform }: Dependencies): Promise<void> {
  for (const photo of await getUnreadCards(database)) {
    const visit = await getVisit(database, photo.visitId);
    if (!visit) continue;
    const fields = await recognizeCard(platform, photo, visit.counterpartLanguage);
    await saveCardSuggestion(database, photo.id, fields);
  }
}

/**
 * Saves a suggested contact for each unread card photo, one at a time, for the app's lifetime.
 * After a failed write, the photo stays unread until the unread photos change or the next launch.
 */
export function watchBusinessCards(dependencies: Dependencies): void {
  const { database, platform } = dependencies;
  const logError = (error: unknown) =>
    platform.logger.logError('Failed to process unread business cards', error);
  observeUnreadCards(database)
    .pipe(concatMap(() => readUnreadCards(dependencies).catch(logError)))
    .subscribe({ error: logError });
}
