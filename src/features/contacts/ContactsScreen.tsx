import IdCard from 'lucide-react-native/icons/id-card';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { observeShow } from '../../database/shows';
import { observeShowVisitRecords } from '../../database/visitRecords';
import { useQuery } from '../../hooks';
import { getCompanyName } from '../../i18n';
import type { ScreenProps } from '../../routes';
import {
  ListGroup,
  radii,
  Screen,
  SCREEN_MARGIN,
  ScrollScreen,
  SectionHeader,
  Skeleton,
  spacing,
} from '../../ui';
import { VisitsEmptyState } from '../visits';
import { ContactRow } from './ContactRow';
import { ExportBar } from './ExportBar';

/** A show's contacts, grouped by visit, newest visit first. */
export function ContactsScreen({ navigation, route }: ScreenProps<'Contacts'>) {
  const { showId } = route.params;
  const { t } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const show = useQuery(observeShow, showId);
  const records = useQuery(observeShowVisitRecords, showId);

  useLayoutEffect(() => navigation.setOptions({ title: t('contacts.title') }), [navigation, t]);

  if (!show || !records) {
    return (
      <ScrollScreen aria-busy>
        <Skeleton width="60%" height={24} />
        <Skeleton height={140} radius={radii.card} />
      </ScrollScreen>
    );
  }

  return (
    <Screen footer={<ExportBar showName={show.name} records={records} />}>
      <FlatList
        data={records.filter(({ contacts }) => contacts.length > 0).reverse()}
        keyExtractor={({ visit }) => visit.id}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        renderItem={({ item: record }) => (
          <View>
            <SectionHeader title={getCompanyName(record, t)} />
            <ListGroup>
              {record.contacts.map((contact) => (
                <ContactRow key={contact.id} contact={contact} record={record} />
              ))}
            </ListGroup>
          </View>
        )}
        ListEmptyComponent={<VisitsEmptyState showId={showId} listName="contacts" icon={IdCard} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
});
