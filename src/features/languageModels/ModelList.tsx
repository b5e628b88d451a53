import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LANGUAGES } from '../../domain/language/language';
import { useInterfaceLanguage } from '../../i18n';
import { ListGroup, SectionHeader } from '../../ui';
import { ModelRow } from './ModelRow';

/** Lists every speech model, and translation between the interface language and each other one. */
export function ModelList() {
  const { t } = useTranslation();
  const userLanguage = useInterfaceLanguage();
  return (
    <>
      <View>
        <SectionHeader title={t('languageModels.kinds.speech')} />
        <ListGroup>
          {LANGUAGES.map((language) => (
            <ModelRow
              key={language}
              title={t(`common.languages.${language}`)}
              models={[{ kind: 'speech', language }]}
            />
          ))}
        </ListGroup>
      </View>
      <View>
        <SectionHeader
          title={t('languageModels.translationWith', {
            language: t(`common.languages.${userLanguage}`),
          })}
        />
        <ListGroup>
          {LANGUAGES.filter((language) => language !== userLanguage).map((language) => (
            <ModelRow
              key={language}
              title={t(`common.languages.${language}`)}
              models={[
                { kind: 'translation', from: language, to: userLanguage },
                { kind: 'translation', from: userLanguage, to: language },
              ]}
            />
          ))}
        </ListGroup>
      </View>
    </>
  );
}
