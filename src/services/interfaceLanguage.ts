import { updateSettings } from '../database/settings';
import { selectInterfaceLanguage } from '../domain/language/language';
import type { Settings } from '../domain/settings/settings';
import type { Services } from './Services';

export async function applyInterfaceLanguage(
  { i18n, platform }: Pick<Services, 'i18n' | 'platform'>,
  language: Settings['interfaceLanguage'],
): Promise<void> {
  await i18n.changeLanguage(language ?? selectInterfaceLanguage(platform.device.getLanguageTags()));
}

export async function saveInterfaceLanguage(
  services: Pick<Services, 'database' | 'i18n' | 'platform'>,
  interfaceLanguage: Settings['interfaceLanguage'],
): Promise<void> {
  await updateSettings(services.database, { interfaceLanguage });
  await applyInterfaceLanguage(services, interfaceLanguage);
}
