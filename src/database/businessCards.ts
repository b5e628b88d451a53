import { Q, type Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';

import type { ContactFields } from '../domain/contact/contact';
import { isUnreadCard, type Photo, type PhotoKind } from '../domain/photo/photo';
import type { Contact } from '../domain/visit/visitContact';
import { buildNewContact, getVisitContacts, prepareContactMerge } from './contacts';
import { type Operation, prepareCreate, prepareDelete, prepareUpdate } from './operations';
import { getEntities, observeQuery } from './queries';
import { contactsTable, photosTable } from './tables';
import { writeForEntity } from './writers';

function getPhotoContacts(database: Database, photoId: string) {
  return getEntities(database, contactsTable, Q.where('photo_id', photoId));
}

/** Oldest first. */
export function getUnreadCards(database: Database): Promise<Photo[]> {
  return getEntities(
    database,
    photosTable,
    Q.where('kind', 'card'),
    Q.where('is_card_read', false),
    Q.sortBy('taken_at'),
  );
}

export function observeUnreadCards(database: Database): Observable<Photo[]> {
  return observeQuery(database, [photosTable], () => getUnreadCards(database));
}

/** Does nothing when the photo was deleted or retagged during recognition. */
export function saveCardSuggestion(
  database: Database,
  photoId: string,
  fields: ContactFields,
): Promise<void> {
  return writeForEntity(database, photosTable, photoId, async (photo) => {
    if (!isUnreadCard(photo)) return [];
    const suggestion = buildNewContact({
      ...fields,
      visitId: photo.visitId,
      photoId,
      source: 'card',
      isConfirmed: false,
      createdAt: photo.takenAt,
    });
    const { merged, deletions } = await prepareContactMerge(database, suggestion);
    return [
      ...deletions,
      prepareCreate(contactsTable, merged),
      prepareUpdate(photosTable, { ...photo, isCardRead: true }),
    ];
  });
}

/** A suggestion can include the card's other side, so cards without a contact are read again. */
async function prepareSuggestionDeletion(
  database: Database,
  { id, visitId, source }: Contact,
): Promise<Operation[]> {
  if (source !== 'card') return [prepareDelete(contactsTable, id)];
  const contacts = await getVisitContacts(database, visitId);
  const cards = await getEntities(
    database,
    photosTable,
    Q.where('visit_id', visitId),
    Q.where('kind', 'card'),
  );
  return [
    prepareDelete(contactsTable, id),
    ...cards
      .filter((card) => !contacts.some(({ photoId }) => photoId === card.id))
      .map((card) => prepareUpdate(photosTable, { ...card, isCardRead: false })),
  ];
}

/** Updates `photo` and discards its unconfirmed suggestion, so that a card is read again. */
async function prepareCardReset(database: Database, photo: Photo): Promise<Operation[]> {
  const contacts = await getPhotoContacts(database, photo.id);
  const contact = contacts.find(({ source }) => source === 'card');
  if (contact?.isConfirmed) return [prepareUpdate(photosTable, photo)];
  return [
    prepareUpdate(photosTable, { ...photo, isCardRead: false }),
    ...(contact ? await prepareSuggestionDeletion(database, contact) : []),
  ];
}

export function retryCardReading(database: Database, photoId: string): Promise<void> {
  return writeForEntity(database, photosTable, photoId, (photo) =>
    prepareCardReset(database, photo),
  );
}

export function setPhotoKind(database: Database, photoId: string, kind: PhotoKind): Promise<void> {
  return writeForEntity(database, photosTable, photoId, (photo) =>
    photo.kind === kind ? [] : prepareCardReset(database, { ...photo, kind }),
  );
}

/** For a photo's deletion: deletes its suggestions and detaches its confirmed contacts. */
export async function preparePhotoDetachment(
  database: Database,
  photoId: string,
): Promise<Operation[]> {
  const operations = (await getPhotoContacts(database, photoId)).map(async (contact) =>
    contact.isConfirmed
      ? [prepareUpdate(contactsTable, { ...contact, photoId: null })]
      : prepareSuggestionDeletion(database, contact),
  );
  return (await Promise.all(operations)).flat();
}
