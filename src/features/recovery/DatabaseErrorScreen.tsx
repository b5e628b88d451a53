import type { Platform } from '../../platform/Platform';
import { DatabaseOpenError, type DatabaseOpenErrorCode } from '../../services/openDatabase';
import { RecoveryScreen, type RecoveryReason } from './RecoveryScreen';

const REASONS_BY_ERROR_CODE: Readonly<Record<DatabaseOpenErrorCode, RecoveryReason>> = {
  newerVersion: 'updateRequired',
  noMigrationPath: 'updateRequired',
  databaseMissing: 'databaseMissing',
  failed: 'databaseFailed',
};

interface DatabaseErrorScreenProps {
  platform: Platform;
  error: unknown;
  onRetry: () => void;
}

export function DatabaseErrorScreen({ platform, error, onRetry }: DatabaseErrorScreenProps) {
  const errorCode = error instanceof DatabaseOpenError ? error.code : 'failed';
  return (
    <RecoveryScreen
      platform={platform}
      reason={REASONS_BY_ERROR_CODE[errorCode]}
      onRetry={onRetry}
    />
  );
}
