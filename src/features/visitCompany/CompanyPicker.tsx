import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { observeCompanySuggestions } from '../../database/visitCompany';
import { MAX_QUERY_LENGTH, type SearchResult } from '../../domain/search/search';
import type { VisitRecord } from '../../domain/visit/visitRecord';
import { useQuery } from '../../hooks';
import {
  createThemedStyles,
  Divider,
  EmptyState,
  ListRow,
  Screen,
  SCREEN_MARGIN,
  SearchField,
  spacing,
} from '../../ui';
import { ExhibitorRow, ExhibitorSkeleton } from '../exhibitors';
import { SearchResultList, usePagedRequest } from '../search';
import { CurrentCompany } from './CurrentCompany';
import { ListHeading } from './ListHeading';
import { useSaveCompany } from './useSaveCompany';

const INITIAL_LIMIT = 40;

function ResultHeading({ result: { exhibitors, request, terms } }: { result: SearchResult }) {
  const { t } = useTranslation();
  if (exhibitors.length === 0) {
    return terms.length > 0 && <ListHeading title={t('visitCompany.noMatches')} />;
  }
  const listName = request.filter === 'targets' ? 'targets' : 'exhibitors';
  return <ListHeading title={t(`visitCompany.${listName}`)} />;
}

/** One field both searches the show's exhibitors and takes the name of an unlisted company. */
export function CompanyPicker({ record }: { record: VisitRecord }) {
  const { id: visitId, showId, companyName } = record.visit;
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const saveCompany = useSaveCompany(visitId, () => {
    if (navigation.isFocused()) navigation.goBack();
  });
  const { request, updateRequest, loadNextPage } = usePagedRequest({
    showId,
    query: companyName,
    limit: INITIAL_LIMIT,
  });
  const result = useQuery(observeCompanySuggestions, request);
  const name = request.query.trim();

  const header = (
    <>
      {name === '' ? (
        <CurrentCompany record={record} onRemove={() => saveCompany({ name: '' })} />
      ) : (
        <>
          <ListRow
            icon={Pencil}
            title={t('visitCompany.useName', { name })}
            subtitle={t('visitCompany.useNameHint')}
            onPress={() => saveCompany({ name })}
          />
          <Divider />
        </>
      )}
      {result && <ResultHeading result={result} />}
    </>
  );
  const emptyState =
    result?.request.query.trim() === '' ? (
      <EmptyState
        icon={Pencil}
        title={t('visitCompany.empty.title')}
        message={t('visitCompany.empty.message')}
      />
    ) : null;

  return (
    <Screen style={styles.screen}>
      <View style={styles.search}>
        <SearchField
          autoFocus
          label={t('visitCompany.search.label')}
          clearLabel={t('visitCompany.search.clear')}
          autoCapitalize="words"
          defaultValue={companyName}
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={(query) => updateRequest({ query })}
        />
      </View>
      <SearchResultList
        searchKey={result?.request.query ?? ''}
        data={result?.exhibitors ?? []}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ExhibitorRow
            exhibitor={item}
            terms={result?.terms}
            onSelect={({ id }) => saveCompany({ exhibitorId: id })}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header}
        ListEmptyComponent={result ? emptyState : <ExhibitorSkeleton rowCount={6} />}
        onEndReached={() => {
          if (result?.exhibitors.length === request.limit) loadNextPage(result.request);
        }}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.surface },
  search: {
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    backgroundColor: colors.background,
  },
}));
