import type { PermissionKind, Permissions, PermissionStatus } from '../../src/platform/Permissions';

/** Every permission starts granted. */
export class FakePermissions implements Permissions {
  /** The user's response to the system prompt of an `undetermined` permission. */
  promptResponse: 'granted' | 'denied' = 'granted';
  settingsOpenCount = 0;
  private readonly statuses = new Map<PermissionKind, PermissionStatus>();

  setStatus(kind: PermissionKind, status: PermissionStatus): void {
    this.statuses.set(kind, status);
  }

  async getStatus(kind: PermissionKind): Promise<PermissionStatus> {
    return this.statuses.get(kind) ?? 'granted';
  }

  async requestPermission(kind: PermissionKind): Promise<PermissionStatus> {
    if (this.statuses.get(kind) === 'undetermined') this.setStatus(kind, this.promptResponse);
    return this.getStatus(kind);
  }

  async openSystemSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }
}
