import ListPlus from 'lucide-react-native/icons/list-plus';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { observePhrases } from '../../database/phrases';
import { observeSettings } from '../../database/settings';
import { observeShow } from '../../database/shows';
import { selectTargetLanguage } from '../../domain/phrase/phrase';
import { useQuery } from '../../hooks';
import { useInterfaceLanguage } from '../../i18n';
import type { ScreenProps } from '../../routes';
import { IconButton, radii, ScrollScreen, Skeleton } from '../../ui';
import { AddPhraseBar } from './AddPhraseBar';
import { PhraseSearch } from './PhraseSearch';
import { PhrasesEmptyState } from './PhrasesEmptyState';
import { useStarterPhrases } from './useStarterPhrases';

export function PhrasesScreen({ navigation, route }: ScreenProps<'Phrases'>) {
  const { t } = useTranslation();
  const interfaceLanguage = useInterfaceLanguage();
  const phrases = useQuery(observePhrases);
  const show = useQuery(observeShow, route.params.showId);
  const settings = useQuery(observeSettings);
  const { pickStarterLanguage } = useStarterPhrases();

  useLayoutEffect(() => {
    navigation.setOptions({
      title: t('phrases.title'),
      headerRight: () => (
        <IconButton
          icon={ListPlus}
          label={t('phrases.starters.title')}
          onPress={pickStarterLanguage}
        />
      ),
    });
  }, [navigation, t, pickStarterLanguage]);

  if (!phrases || !settings || show === undefined) {
    return (
      <ScrollScreen aria-busy>
        <Skeleton height={44} radius={radii.button} />
        <Skeleton height={76} radius={radii.card} />
        <Skeleton height={76} radius={radii.card} />
      </ScrollScreen>
    );
  }

  const targetLanguage = selectTargetLanguage(
    interfaceLanguage,
    show?.counterpartLanguage ?? settings.defaultCounterpartLanguage,
  );
  if (phrases.length > 0)
    return <PhraseSearch phrases={phrases} defaultLanguage={targetLanguage} />;
  return (
    <ScrollScreen footer={<AddPhraseBar targetLanguage={targetLanguage} />}>
      <PhrasesEmptyState targetLanguage={targetLanguage} />
    </ScrollScreen>
  );
}
