import type { ModelStatus } from '../../domain/language/modelStatus';
import type { PermissionStatus } from '../../platform/Permissions';

/** Covers the models, four hours of 16 kHz audio (460 MB) and a few hundred photos. */
export const RECOMMENDED_FREE_BYTE_COUNT = 1_000_000_000;

interface ReadinessChecks {
  readonly modelStatuses: readonly ModelStatus[];
  readonly permissionStatuses: readonly PermissionStatus[];
  /** Null when it could not be read. */
  readonly freeByteCount: number | null;
}

export interface ReadinessSummary {
  /** `limited` means that nothing is left to fix, but the device does not support every model. */
  readonly status: 'actionRequired' | 'downloading' | 'limited' | 'ready';
  readonly requiredActionCount: number;
}

export function hasEnoughFreeSpace(freeByteCount: number | null): boolean {
  return freeByteCount !== null && freeByteCount >= RECOMMENDED_FREE_BYTE_COUNT;
}

export function summarizeReadiness({
  modelStatuses,
  permissionStatuses,
  freeByteCount,
}: ReadinessChecks): ReadinessSummary {
  const requiredActionCount =
    modelStatuses.filter((status) => status === 'missing').length +
    permissionStatuses.filter((status) => status !== 'granted').length +
    (hasEnoughFreeSpace(freeByteCount) ? 0 : 1);
  if (requiredActionCount > 0) return { status: 'actionRequired', requiredActionCount };
  if (modelStatuses.includes('downloading')) return { status: 'downloading', requiredActionCount };
  return {
    status: modelStatuses.includes('unsupported') ? 'limited' : 'ready',
    requiredActionCount,
  };
}
