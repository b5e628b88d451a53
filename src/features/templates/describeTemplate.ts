import Battery from 'lucide-react-native/icons/battery-charging';
import Bot from 'lucide-react-native/icons/bot';
import Box from 'lucide-react-native/icons/box';
import Cable from 'lucide-react-native/icons/cable';
import CircuitBoard from 'lucide-react-native/icons/circuit-board';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Cpu from 'lucide-react-native/icons/cpu';
import Drill from 'lucide-react-native/icons/drill';
import Fan from 'lucide-react-native/icons/fan';
import Radar from 'lucide-react-native/icons/radar';

import { getLocalizedText, type Language } from '../../domain/language/language';
import type { Industry, Template } from '../../domain/template/template';
import { removeBlankCheckpoints } from '../../domain/template/templateEdits';
import type { I18n } from '../../i18n';
import type { IconComponent } from '../../ui';

export const INDUSTRY_ICONS: Readonly<Record<Industry, IconComponent>> = {
  robots: Bot,
  motors: Fan,
  connectors: Cable,
  pcbs: CircuitBoard,
  sensors: Radar,
  batteries: Battery,
  machining: Drill,
  moulding: Box,
  semiconductors: Cpu,
  general: ClipboardList,
};

/** Returns the template's title, its item counts as `subtitle`, and its industry's icon. */
export function describeTemplate(template: Template, language: Language, t: I18n['t']) {
  const checkpointCount = removeBlankCheckpoints(template.checkpoints).length;
  return {
    title: getLocalizedText(template.title, language),
    subtitle: [
      t('templates.questionCount', { count: template.questions.length }),
      t('templates.checkpointCount', { count: checkpointCount }),
    ].join(' · '),
    icon: INDUSTRY_ICONS[template.industry ?? 'general'],
  };
}
