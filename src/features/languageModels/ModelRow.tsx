import AudioLines from 'lucide-react-native/icons/audio-lines';
import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';

import type { LanguageModel } from '../../domain/language/languageModel';
import { StatusRow } from '../../ui';
import { useModelDownload } from './useModelDownload';

const MODEL_ICONS = { speech: AudioLines, translation: Languages };

const ROW_STATUSES = {
  installed: 'ready',
  checking: 'pending',
  downloading: 'pending',
  missing: 'actionRequired',
  unsupported: 'unavailable',
} as const;

interface ModelRowProps {
  title: string;
  /** Models of one kind, which are downloaded together. */
  models: readonly [LanguageModel, ...LanguageModel[]];
}

export function ModelRow({ title, models }: ModelRowProps) {
  const { t } = useTranslation();
  const { status = 'checking', downloadModels } = useModelDownload(models);
  const [{ kind }] = models;
  return (
    <StatusRow
      icon={MODEL_ICONS[kind]}
      title={title}
      subtitle={t(`languageModels.statuses.${status}`)}
      status={ROW_STATUSES[status]}
      action={{
        label: t('languageModels.download'),
        'aria-label': t(`languageModels.downloadLabels.${kind}`, { title }),
        onPress: downloadModels,
      }}
    />
  );
}
