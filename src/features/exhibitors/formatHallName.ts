import type { I18n } from '../../i18n';

/** A bare code such as `3`, `B`, `W2` or `5.1H`, which needs the word for hall beside it. */
const HALL_CODE = /^[A-Z]?[\d.]*[A-Z]?$/i;

export function formatHallName(t: I18n['t'], name: string): string {
  return HALL_CODE.test(name) ? t('exhibitors.halls.label', { code: name }) : name;
}
