import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { confirmTerms } from '../../database/terms';
import { sortTermsByKind, type Term } from '../../domain/terms/visitTerm';
import type { VisitRecord } from '../../domain/visit/visitRecord';
import { useExclusiveAction, useServices } from '../../hooks';
import { refreshSummary } from '../../services/refreshSummary';
import { Badge, Button, ListGroup, ListRow, SectionHeader, spacing, Text } from '../../ui';
import { TermPlayButton } from './TermPlayButton';
import { TermRow } from './TermRow';

function ConfirmationRow({ visitId, termIds }: { visitId: string; termIds: readonly string[] }) {
  const { t } = useTranslation();
  const services = useServices();
  const [confirmAll] = useExclusiveAction(async () => {
    await confirmTerms(services.database, visitId, termIds);
    services.platform.haptics.playEffect('success');
    await refreshSummary(services, visitId);
  });
  return (
    <View style={styles.confirmation}>
      <Text variant="footnote" color="textSecondary">
        {t('terms.confirmHint')}
      </Text>
      <Button
        variant="secondary"
        size="small"
        icon={Check}
        label={t('terms.confirm', { count: termIds.length })}
        onPress={confirmAll}
      />
    </View>
  );
}

export function TermsSection({ record: { visit, clips, turns, terms } }: { record: VisitRecord }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selectedTermId, setSelectedTermId] = useState<string | null>(null);
  const unconfirmedIds = terms.filter(({ isConfirmed }) => !isConfirmed).map(({ id }) => id);
  const hasTerms = terms.length > 0;

  function openForm() {
    navigation.navigate('TermForm', { visitId: visit.id });
  }

  function renderPlayButton(term: Term) {
    const source = [...clips, ...turns].find(({ id }) => id === term.evidence?.sourceId);
    if (!source?.audioPath) return null;
    return (
      <TermPlayButton
        term={term}
        audio={{ id: source.id, audioPath: source.audioPath }}
        isSelected={term.id === selectedTermId}
        onSelect={() => setSelectedTermId(term.id)}
      />
    );
  }

  const addAction = { label: t('common.add'), 'aria-label': t('terms.add'), onPress: openForm };
  return (
    <View>
      <SectionHeader
        title={t('terms.title')}
        trailing={
          hasTerms &&
          unconfirmedIds.length === 0 && (
            <Badge tone="success" icon={Check} label={t('terms.confirmed')} />
          )
        }
        action={hasTerms ? addAction : undefined}
      />
      <ListGroup>
        {!hasTerms && (
          <ListRow
            icon={Calculator}
            title={t('terms.add')}
            subtitle={t(visit.status === 'active' ? 'terms.addDescription' : 'terms.addAfterVisit')}
            onPress={openForm}
          />
        )}
        {sortTermsByKind(terms).map((term) => (
          <TermRow key={term.id} term={term} trailing={renderPlayButton(term)} />
        ))}
        {unconfirmedIds.length > 0 && (
          <ConfirmationRow visitId={visit.id} termIds={unconfirmedIds} />
        )}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({ confirmation: { gap: spacing.sm, padding: spacing.lg } });
