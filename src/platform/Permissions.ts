export type PermissionKind = 'microphone' | 'camera' | 'speech';

/** `denied` means that only the system settings can grant the permission. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permissions {
  getStatus(kind: PermissionKind): Promise<PermissionStatus>;
  /** Shows the system prompt when the status is `undetermined`. */
  requestPermission(kind: PermissionKind): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}
