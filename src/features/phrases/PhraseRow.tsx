import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Phrase } from '../../domain/phrase/phrase';
import { Card, IconButton, Pressable, spacing, Text } from '../../ui';
import { usePhraseActions } from './usePhraseActions';

export function PhraseRow({ phrase }: { phrase: Phrase }) {
  const { t } = useTranslation();
  const { openPhrase, openMenu } = usePhraseActions();
  return (
    <Card style={styles.card}>
      <Pressable
        onPress={() => openPhrase(phrase)}
        onLongPress={() => openMenu(phrase)}
        style={styles.texts}
      >
        <Text variant="headline" language={phrase.language} numberOfLines={3}>
          {phrase.text}
        </Text>
        <Text color="textSecondary" language={phrase.targetLanguage} numberOfLines={3}>
          {phrase.translation}
        </Text>
      </Pressable>
      <IconButton
        icon={Ellipsis}
        color="textSecondary"
        label={t('phrases.rowMenu', { text: phrase.text })}
        onPress={() => openMenu(phrase)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    marginBottom: spacing.sm,
    padding: 0,
    paddingRight: spacing.xs,
  },
  texts: { flex: 1, gap: spacing.xs, paddingVertical: spacing.md, paddingLeft: spacing.lg },
});
