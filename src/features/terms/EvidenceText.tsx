import { useTranslation } from 'react-i18next';

import { splitQuote, splitQuoteClause } from '../../domain/terms/termQuote';
import type { TermEvidence } from '../../domain/terms/visitTerm';
import { Text } from '../../ui';

interface EvidenceTextProps {
  evidence: TermEvidence;
  scope: 'clause' | 'sentence';
}

/** The original text, with the term's words emphasized. */
export function EvidenceText({ evidence, scope }: EvidenceTextProps) {
  const { t } = useTranslation();
  const [prefix, words, suffix] =
    scope === 'clause' ? splitQuoteClause(evidence) : splitQuote(evidence);
  return (
    <Text variant="footnote" color="textSecondary" language={evidence.language}>
      {evidence.sourceKind === 'notes' && t('terms.fromNotes')}
      {prefix}
      <Text variant="footnote" weight="semibold" language={evidence.language}>
        {words}
      </Text>
      {suffix}
    </Text>
  );
}
