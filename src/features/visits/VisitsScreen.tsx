import { FlashList } from '@shopify/flash-list';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { observeShowVisitRecords } from '../../database/visitRecords';
import type { VisitRecord } from '../../domain/visit/visitRecord';
import { useQuery } from '../../hooks';
import { formatDate, useInterfaceLanguage } from '../../i18n';
import type { ScreenProps } from '../../routes';
import {
  EmptyState,
  radii,
  Screen,
  SCREEN_MARGIN,
  ScrollScreen,
  SectionHeader,
  Skeleton,
  spacing,
  Text,
} from '../../ui';
import { ActiveVisitBar } from '../activeVisit';
import { buildVisitListItems } from './buildVisitListItems';
import { VisitCard } from './VisitCard';

function VisitListSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible aria-label={t('common.loading')} style={styles.skeleton}>
      <Skeleton width={120} height={20} />
      <Skeleton height={156} radius={radii.card} />
      <Skeleton height={156} radius={radii.card} />
    </View>
  );
}

function VisitList({ records }: { records: readonly VisitRecord[] }) {
  const { t } = useTranslation();
  const language = useInterfaceLanguage();
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      data={buildVisitListItems(records)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      contentContainerStyle={{
        paddingHorizontal: SCREEN_MARGIN,
        paddingBottom: insets.bottom + spacing.sm,
      }}
      renderItem={({ item }) =>
        item.type === 'visit' ? (
          <VisitCard record={item.record} />
        ) : (
          <SectionHeader
            title={formatDate(item.date, language, 'monthDayWeekday')}
            trailing={
              <Text variant="footnote" color="textSecondary">
                {t('visits.visitCount', { count: item.visitCount })}
              </Text>
            }
          />
        )
      }
    />
  );
}

export function VisitsScreen({ navigation, route }: ScreenProps<'Visits'>) {
  const { showId } = route.params;
  const { t } = useTranslation();
  const records = useQuery(observeShowVisitRecords, showId);

  useLayoutEffect(() => navigation.setOptions({ title: t('visits.title') }), [navigation, t]);

  if (records?.length === 0) {
    return (
      <ScrollScreen footer={<ActiveVisitBar />}>
        <EmptyState
          icon={ClipboardList}
          title={t('visits.empty.title')}
          message={t('visits.empty.message')}
          action={{
            label: t('visits.empty.action'),
            onPress: () => navigation.navigate('Exhibitors', { showId }),
          }}
        />
      </ScrollScreen>
    );
  }
  return (
    <Screen footer={<ActiveVisitBar />}>
      {records ? <VisitList records={records} /> : <VisitListSkeleton />}
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.sm, padding: SCREEN_MARGIN } });
