export { BackupReminder } from './BackupReminder';
export { BackupScreen } from './BackupScreen';
export { BackupSection } from './BackupSection';
export { RestoreScreen } from './RestoreScreen';
export { ShowBackupRow } from './ShowBackupRow';
export { useShowBackupStatus } from './useShowBackupStatus';
