import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Language, LANGUAGES } from '../../domain/language/language';
import { filterPhrases } from '../../domain/phrase/filterPhrases';
import type { Phrase } from '../../domain/phrase/phrase';
import { Chip, ChipRow, EmptyState, Screen, SCREEN_MARGIN, SearchField, spacing } from '../../ui';
import { SearchResultList } from '../search';
import { AddPhraseBar } from './AddPhraseBar';
import { PhraseRow } from './PhraseRow';

interface PhraseSearchProps {
  phrases: readonly Phrase[];
  /** The target language of a new phrase while no language filter is selected. */
  defaultLanguage: Language;
}

export function PhraseSearch({ phrases, defaultLanguage }: PhraseSearchProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [selectedLanguage, setSelectedLanguage] = useState<Language | null>(null);
  const languages = LANGUAGES.filter((language) =>
    phrases.some(({ targetLanguage }) => targetLanguage === language),
  );
  // Deleting a language's last phrase also removes its filter.
  const filterLanguage = languages.find((language) => language === selectedLanguage) ?? null;

  return (
    <Screen
      footer={<AddPhraseBar targetLanguage={filterLanguage ?? defaultLanguage} text={query} />}
    >
      <View style={styles.searchField}>
        <SearchField
          label={t('phrases.search.label')}
          clearLabel={t('phrases.search.clear')}
          onChangeText={setQuery}
        />
      </View>
      {languages.length > 1 && (
        <ChipRow>
          {[null, ...languages].map((language) => (
            <Chip
              key={language ?? 'all'}
              label={t(language ? `common.languages.${language}` : 'phrases.allLanguages')}
              isSelected={language === filterLanguage}
              onPress={() => setSelectedLanguage(language)}
            />
          ))}
        </ChipRow>
      )}
      <SearchResultList
        searchKey={`${filterLanguage}:${query}`}
        data={filterPhrases(phrases, query, filterLanguage)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PhraseRow phrase={item} />}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('phrases.search.emptyTitle')}
            message={t('phrases.search.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: SCREEN_MARGIN, marginVertical: spacing.xs },
  list: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm, paddingBottom: spacing.sm },
});
