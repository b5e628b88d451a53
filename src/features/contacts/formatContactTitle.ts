import type { TFunction } from 'i18next';

import { type Contact, getContactLabel } from '../../domain/visit/visitContact';

/** Returns the name in both scripts, another identifying text, or the name of the source. */
export function formatContactTitle(contact: Contact, t: TFunction): string {
  const { name, localName, source } = contact;
  if (name && localName) return `${name} ${localName}`;
  return getContactLabel(contact) || t(`contacts.sources.${source}`);
}
