import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { saveSummaryText } from '../../database/summaryEdits';
import { updateVisit } from '../../database/visits';
import type { Visit } from '../../domain/visit/visit';
import { useAction, useServices } from '../../hooks';
import { Card, Icon, RatingInput, spacing, Text } from '../../ui';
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
      {visit.summary?.source === 'device' && (
        <View style={styles.source}>
          <Icon icon={ShieldCheck} size={14} color="textSecondary" />
          <Text variant="caption" color="textSecondary" style={styles.sourceLabel}>
            {t('visitReview.madeOnDevice')}
          </Text>
        </View>
      )}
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
  source: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.sm },
  sourceLabel: { flex: 1 },
});
