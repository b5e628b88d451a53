import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Pack, PackExhibitor } from '../../domain/pack/pack';
import { PackError } from '../../domain/pack/PackError';
import { joinDetails } from '../../i18n';
import { describePackError } from '../../i18n/describePackError';
import { Badge, Banner, BoothBadge, ListGroup, ListRow, spacing, Text } from '../../ui';

const PREVIEW_ROW_COUNT = 3;

function PreviewRow({ exhibitor }: { exhibitor: PackExhibitor }) {
  const { name, localName, hallName, boothCode, categories, country } = exhibitor;
  const details = joinDetails([localName, categories[0], country]);
  return (
    <ListRow
      accessible
      title={name}
      leading={<BoothBadge hall={hallName} booth={boothCode} />}
      style={styles.row}
    >
      {details ? (
        <Text variant="footnote" color="textSecondary" numberOfLines={1}>
          {details}
        </Text>
      ) : null}
    </ListRow>
  );
}

function PackCounts({ pack }: { pack: Pack }) {
  const { t } = useTranslation();
  const badges = [
    { name: 'halls', count: pack.halls.length, tone: 'neutral' },
    { name: 'duplicates', count: pack.duplicateRowCount, tone: 'neutral' },
    { name: 'skipped', count: pack.skippedRowCount, tone: 'warning' },
  ] as const;

  return (
    <View style={styles.counts}>
      <Text role="heading" variant="title" style={styles.total}>
        {t('shows.counts.exhibitors', { count: pack.exhibitors.length })}
      </Text>
      {badges
        .filter(({ count }) => count > 0)
        .map(({ name, count, tone }) => (
          <Badge key={name} tone={tone} label={t(`packImport.preview.${name}`, { count })} />
        ))}
    </View>
  );
}

/** The counts and first rows that the current settings give, or the reason that they give none. */
export function DraftSummary({ fileName, result }: { fileName: string; result: Pack | PackError }) {
  const { t } = useTranslation();
  const isInvalid = result instanceof PackError;

  return (
    <>
      <View style={styles.heading}>
        <Text variant="footnote" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
          {fileName}
        </Text>
        {!isInvalid && <PackCounts pack={result} />}
      </View>
      {isInvalid ? (
        <Banner
          tone="warning"
          title={t('packImport.preview.invalid')}
          message={describePackError(t, result)}
        />
      ) : (
        <ListGroup>
          {result.exhibitors.slice(0, PREVIEW_ROW_COUNT).map((exhibitor, index) => (
            <PreviewRow key={index} exhibitor={exhibitor} />
          ))}
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xxs, paddingHorizontal: spacing.xs },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
  },
  total: { width: '100%' },
  row: { paddingVertical: spacing.sm },
});
