import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { saveSummaryText } from '../../database/summaryEdits';
import { updateVisit } from '../../database/visits';
import type { VisitRecord } from '../../domain/visit/visitRecord';
import { useAction, useServices } from '../../hooks';
import { Card, RatingInput, spacing } from '../../ui';
import { GeneratedTextInput } from './GeneratedTextInput';
import { SummarySource } from './SummarySource';

export function SummaryCard({ record }: { record: VisitRecord }) {
  const { visit } = record;
  const { t } = useTranslation();
  const { database, platform } = useServices();
  const saveText = useAction((text: string) => saveSummaryText(database, visit.id, text));
  const saveRating = useAction((rating: number | null) => {
    platform.haptics.playEffect('selection');
    return updateVisit(database, visit.id, { rating });
  });

  return (
    <Card style={styles.card}>
      <SummarySource record={record} />
      <GeneratedTextInput
        label={t('visitReview.summary')}
        placeholder={t('visitReview.summaryPlaceholder')}
        text={visit.summary?.text ?? ''}
        onChangeText={saveText}
      />
      <RatingInput
        label={t('visitReview.rating')}
        value={visit.rating}
        getStarLabel={(count) => t('visitReview.starCount', { count })}
        onChange={saveRating}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
});
