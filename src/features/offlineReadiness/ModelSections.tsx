import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getModelKey, type LanguageModel } from '../../domain/language/languageModel';
import { ListGroup, SectionHeader } from '../../ui';
import { ModelRow } from '../languageModels';

const MODEL_KINDS = ['speech', 'translation'] as const;

export function ModelSections({ models }: { models: readonly LanguageModel[] }) {
  const { t } = useTranslation();

  function getTitle(model: LanguageModel): string {
    if (model.kind === 'speech') return t(`common.languages.${model.language}`);
    return t('offlineReadiness.direction', {
      from: t(`common.languages.${model.from}`),
      to: t(`common.languages.${model.to}`),
    });
  }

  return MODEL_KINDS.map((kind) => {
    const sectionModels = models.filter((model) => model.kind === kind);
    if (sectionModels.length === 0) return null;
    return (
      <View key={kind}>
        <SectionHeader title={t(`languageModels.kinds.${kind}`)} />
        <ListGroup>
          {sectionModels.map((model) => (
            <ModelRow key={getModelKey(model)} title={getTitle(model)} models={[model]} />
          ))}
        </ListGroup>
      </View>
    );
  });
}
