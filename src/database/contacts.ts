import { Q, type Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';

import { mergeContactDetails } from '../domain/contact/mergeContactDetails';
import type { Photo } from '../domain/photo/photo';
import {
  type Contact,
  type ContactDetails,
  EMPTY_CONTACT_DETAILS,
} from '../domain/visit/visitContact';
import { generateId } from './generateId';
import { type Operation, prepareDelete, prepareUpdate } from './operations';
import { getEntities, getEntity, observeQuery } from './queries';
import { contactsTable, photosTable } from './tables';
import { insertVisitChild } from './visits';
import { writeForEntity, writeOperations } from './writers';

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

/**
 * Merges the visit's other contacts for the same person into `contact`, and prepares their deletion.
 * Only contacts with equal `isConfirmed` merge, so that unchecked text never becomes confirmed.
 */
export async function prepareContactMerge(
  database: Database,
  contact: Contact,
): Promise<{ merged: Contact; deletions: Operation[] }> {
  let merged = contact;
  const deletions: Operation[] = [];
  for (const other of await getVisitContacts(database, contact.visitId)) {
    if (other.id === contact.id || other.isConfirmed !== contact.isConfirmed) continue;
    // A WeChat contact must keep its own photo, which holds the code.
    if (other.source === 'qrWechat' || contact.source === 'qrWechat') continue;
    const details = mergeContactDetails(merged, other);
    if (!details) continue;
    const { photoId, source } = other.photoId ? other : merged;
    const qrPayload = merged.qrPayload ?? other.qrPayload;
    merged = { ...merged, ...details, photoId, source, qrPayload };
    deletions.push(prepareDelete(contactsTable, other.id));
  }
  return { merged, deletions };
}

export function confirmContact(
  database: Database,
  id: string,
  changes: Partial<ContactDetails> = {},
): Promise<void> {
  return writeForEntity(database, contactsTable, id, async (contact) => {
    const confirmed = { ...contact, ...changes, isConfirmed: true };
    const { merged, deletions } = await prepareContactMerge(database, confirmed);
    return [...deletions, prepareUpdate(contactsTable, merged)];
  });
}

/** Keeps the contact's photo, which is not read again. */
export function deleteContact(database: Database, id: string): Promise<void> {
  return writeOperations(database, [prepareDelete(contactsTable, id)]);
}
