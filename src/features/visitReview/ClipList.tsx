import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Clip } from '../../domain/clip/clip';
import { getLocalizedText } from '../../domain/language/language';
import { useInterfaceLanguage } from '../../i18n';
import { Card, SectionHeader, spacing, Text } from '../../ui';
import { ClipCard } from '../clips';

export function ClipList({ clips }: { clips: readonly Clip[] }) {
  const { t } = useTranslation();
  const language = useInterfaceLanguage();
  if (clips.length === 0) return null;
  return (
    <View>
      <SectionHeader title={t('visitReview.clips')} />
      <View style={styles.stack}>
        {clips.map((clip) => (
          <Card key={clip.id} style={styles.stack}>
            <Text variant="headline">
              {clip.question
                ? getLocalizedText(clip.question.text, language)
                : t(`visitReview.clipKinds.${clip.kind}`)}
            </Text>
            <ClipCard clip={clip} isEditable />
          </Card>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.md } });
