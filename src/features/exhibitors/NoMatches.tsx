import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { observeExhibitorSearch } from '../../database/exhibitorSearch';
import type { SearchRequest } from '../../domain/search/search';
import { useQuery } from '../../hooks';
import { Divider, EmptyState, ListRow, spacing } from '../../ui';

interface NoMatchesProps {
  request: SearchRequest;
  onClearFilters: () => void;
}

/** The action is the first row, so that the open keyboard does not cover it. */
export function NoMatches({ request, onClearFilters }: NoMatchesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = request.query.trim();
  const unfilteredResult = useQuery(observeExhibitorSearch, { ...request, hallId: null, limit: 1 });
  if (!unfilteredResult) return null;
  const unfilteredCount = unfilteredResult.counts.all;

  function openForm() {
    Keyboard.dismiss();
    navigation.navigate('ExhibitorForm', { showId: request.showId, name: query });
  }

  return (
    <View>
      {unfilteredCount > 0 ? (
        <ListRow
          icon={Search}
          title={t('exhibitors.noResults.showAllMatches')}
          onPress={onClearFilters}
        />
      ) : (
        <ListRow icon={Plus} title={t('exhibitors.noResults.add', { query })} onPress={openForm} />
      )}
      <Divider />
      <EmptyState
        icon={Search}
        title={t('exhibitors.noResults.title', { query })}
        message={
          unfilteredCount > 0
            ? t('exhibitors.noResults.otherMatches', { count: unfilteredCount })
            : t('exhibitors.noResults.message')
        }
        style={styles.emptyState}
      />
    </View>
  );
}

const styles = StyleSheet.create({ emptyState: { marginTop: spacing.xl } });
