import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { saveSummaryText } from '../../database/summaryEdits';
import { updateVisit } from '../../database/visits';
import type { Visit } from '../../domain/visit/visit';
import { useAction, useServices } from '../../hooks';
import { Badge, Card, RatingInput, spacing } from '../../ui';
import { GeneratedTextInput } from './GeneratedTextInput';

export function SummaryCard({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const { database, platform } = useServices();
  const saveText = useAction((text: string) => saveSummaryText(database, visit.id, text));
  const saveRating = useAction((rating: number | null) => {
    platform.haptics.playEffect('selection');
    return updateVisit(database, visit.id, { rating });
  });

  return (
    <Card style={styles.card}>
      <GeneratedTextInput
        label={t('visitReview.summary')}
        placeholder={t('visitReview.summaryPlaceholder')}
        text={visit.summary?.text ?? ''}
        onChangeText={saveText}
      />
      <View style={styles.footer}>
        <RatingInput
          label={t('visitReview.rating')}
          value={visit.rating}
          getStarLabel={(count) => t('visitReview.starCount', { count })}
          onChange={saveRating}
        />
        {visit.summary?.source === 'device' && (
          <Badge icon={ShieldCheck} label={t('visitReview.madeOnDevice')} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
