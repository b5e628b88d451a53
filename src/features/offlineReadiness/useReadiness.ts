import type { Show } from '../../domain/show/show';
import { useModelStatuses } from '../languageModels';
import { usePermission } from '../permissions';
import { summarizeReadiness } from './summarizeReadiness';
import { useFreeByteCount } from './useFreeByteCount';
import { useShowModels } from './useShowLanguage';

/** Checks what `show` needs in order to work offline. Undefined until every check completes. */
export function useReadiness(show: Show) {
  const models = useShowModels(show);
  const modelStatuses = useModelStatuses(models);
  const freeByteCount = useFreeByteCount();
  const permissions = [
    { kind: 'microphone', ...usePermission('microphone') },
    { kind: 'speech', ...usePermission('speech') },
    { kind: 'camera', ...usePermission('camera') },
  ] as const;
  const permissionStatuses = permissions.map(({ status }) => status);

  if (models.length === 0 || !modelStatuses || freeByteCount === undefined) return undefined;
  if (!permissionStatuses.every((status) => status !== null)) return undefined;
  return {
    models,
    hasMissingModel: modelStatuses.includes('missing'),
    permissions,
    freeByteCount,
    summary: summarizeReadiness({ modelStatuses, permissionStatuses, freeByteCount }),
  };
}
