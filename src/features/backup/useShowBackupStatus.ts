import { useIsFocused } from '@react-navigation/native';
import { NEVER } from 'rxjs';

import type { Database } from '../../database/createDatabase';
import { observeShowBackupStatus } from '../../database/showBackupStatus';
import type { ShowBackupStatus } from '../../domain/show/backupReminder';
import { useQuery } from '../../hooks';

function observeStatus(database: Database, showId: string, isFocused: boolean) {
  return isFocused ? observeShowBackupStatus(database, showId) : NEVER;
}

/** Updates only while the screen is focused, because the query hashes every record of the show. */
export function useShowBackupStatus(showId: string): ShowBackupStatus | undefined {
  return useQuery(observeStatus, showId, useIsFocused());
}
