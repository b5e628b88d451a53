import type { Exhibitor } from '../../domain/exhibitor/exhibitor';
import type { I18n } from '../../i18n';

export function describeOrder(t: I18n['t'], targets: readonly Exhibitor[]): string {
  if (targets.length === 0) return t('floorPlan.order.empty');
  const hasPositions = targets.some(({ position }) => position !== null);
  return t(hasPositions ? 'floorPlan.order.byDistance' : 'floorPlan.order.byBoothCode');
}
