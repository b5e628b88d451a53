import { Q, type Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';

import type { Photo } from '../domain/photo/photo';
import {
  type Contact,
  type ContactDetails,
  EMPTY_CONTACT_DETAILS,
} from '../domain/visit/visitContact';
import { generateId } from './generateId';
import { prepareDelete } from './operations';
import { getEntities, getEntity, observeQuery } from './queries';
import { contactsTable, photosTable } from './tables';
import { insertVisitChild } from './visits';
import { updateEntity, writeOperations } from './writers';

type NewContact = Pick<Contact, 'visitId' | 'source' | 'isConfirmed' | 'createdAt'> &
  Partial<Omit<Contact, 'id'>>;

export interface ContactWithPhoto {
  readonly contact: Contact;
  readonly photo: Photo | null;
}

export function buildNewContact(fields: NewContact): Contact {
  return { ...EMPTY_CONTACT_DETAILS, photoId: null, qrPayload: null, ...fields, id: generateId() };
}

/** Oldest first. */
export function getVisitContacts(database: Database, visitId: string): Promise<Contact[]> {
  return getEntities(database, contactsTable, Q.where('visit_id', visitId), Q.sortBy('created_at'));
}

export function observeVisitContacts(database: Database, visitId: string): Observable<Contact[]> {
  return observeQuery(database, [contactsTable], () => getVisitContacts(database, visitId));
}

export function observeContactWithPhoto(
  database: Database,
  id: string,
): Observable<ContactWithPhoto | null> {
  return observeQuery(database, [contactsTable, photosTable], async () => {
    const contact = await getEntity(database, contactsTable, id);
    if (!contact) return null;
    const { photoId } = contact;
    return { contact, photo: photoId ? await getEntity(database, photosTable, photoId) : null };
  });
}

export function createContact(database: Database, fields: NewContact): Promise<Contact> {
  return insertVisitChild(database, contactsTable, buildNewContact(fields));
}

export function confirmContact(
  database: Database,
  id: string,
  changes: Partial<ContactDetails> = {},
): Promise<void> {
  return updateEntity(database, contactsTable, id, { ...changes, isConfirmed: true });
}

/** Keeps the contact's photo, which is not read again. */
export function deleteContact(database: Database, id: string): Promise<void> {
  return writeOperations(database, [prepareDelete(contactsTable, id)]);
}
