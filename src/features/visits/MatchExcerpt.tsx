import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { detectScriptLanguage } from '../../domain/language/detectScriptLanguage';
import type { SearchableText } from '../../domain/search/visitSearch';
import { Card, spacing, Text } from '../../ui';
import { HighlightedText } from '../search';

interface MatchExcerptProps {
  excerpt: SearchableText;
  terms: readonly string[];
}

export function MatchExcerpt({ excerpt: { source, text }, terms }: MatchExcerptProps) {
  const { t } = useTranslation();
  return (
    <Card variant="inset" style={styles.card}>
      <Text variant="caption" color="textSecondary">
        {t(`visits.sources.${source}`)}
      </Text>
      <HighlightedText
        text={text}
        terms={terms}
        language={detectScriptLanguage(text)}
        variant="footnote"
        numberOfLines={3}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xxs, paddingVertical: spacing.sm } });
