import type { Platform } from '../../platform/Platform';
import { type DatabaseOpenErrorCode, getDatabaseErrorCode } from '../../services/openDatabase';
import { RecoveryScreen, type RecoveryReason } from './RecoveryScreen';

const REASONS_BY_ERROR_CODE: Readonly<Record<DatabaseOpenErrorCode, RecoveryReason>> = {
  newerVersion: 'updateRequired',
  noMigrationPath: 'updateRequired',
  databaseMissing: 'databaseMissing',
  databaseCorrupt: 'databaseCorrupt',
  failed: 'databaseFailed',
};

interface DatabaseErrorScreenProps {
  platform: Platform;
  error: unknown;
  onRetry: () => void;
}

export function DatabaseErrorScreen({ platform, error, onRetry }: DatabaseErrorScreenProps) {
  return (
    <RecoveryScreen
      platform={platform}
      reason={REASONS_BY_ERROR_CODE[getDatabaseErrorCode(error)]}
      onRetry={onRetry}
    />
  );
}
