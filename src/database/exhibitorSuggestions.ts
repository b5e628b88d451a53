import type { Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';

import type { ContactFields } from '../domain/contact/contact';
import { suggestExhibitors } from '../domain/contact/suggestExhibitors';
import type { Exhibitor } from '../domain/exhibitor/exhibitor';
import { getShowExhibitors } from './exhibitors';
import { observeQuery } from './queries';
import { exhibitorsTable } from './tables';

const MAX_SUGGESTION_COUNT = 3;

/** Emits the show's exhibitors that match the company name or web domain of any of `contacts`. */
export function observeSuggestedExhibitors(
  database: Database,
  showId: string,
  contacts: readonly ContactFields[],
): Observable<Exhibitor[]> {
  return observeQuery(database, [exhibitorsTable], async () => {
    const exhibitors = contacts.length > 0 ? await getShowExhibitors(database, showId) : [];
    const matches = contacts.flatMap((contact) => suggestExhibitors(contact, exhibitors));
    return [...new Set(matches)].slice(0, MAX_SUGGESTION_COUNT);
  });
}
