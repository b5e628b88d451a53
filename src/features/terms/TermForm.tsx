import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TERM_KINDS, type TermKind } from '../../domain/terms/term';
import { buildTermPrompt } from '../../domain/terms/termPrompts';
import { getDefaultUnit, TERM_DIMENSIONS } from '../../domain/terms/termUnits';
import type { Term, TermContent } from '../../domain/terms/visitTerm';
import type { Visit } from '../../domain/visit/visit';
import { useCloseSheet, useExclusiveAction } from '../../hooks';
import { Button, Field, SheetLayout, spacing, Text } from '../../ui';
import { ChoiceField } from './ChoiceField';
import { EvidenceText } from './EvidenceText';
import { TermTextField } from './TermTextField';
import { useTermActions } from './useTermActions';
import { useTermForm } from './useTermForm';
import { ValueFields } from './ValueFields';

interface TermFormProps {
  visit: Visit;
  /** Omit it to add a term of `initialKind`. */
  initialTerm?: Term;
  initialKind?: TermKind;
  defaultCurrency: string;
}

function buildEmptyContent(kind: TermKind, currency: string): TermContent {
  const unit = getDefaultUnit(kind, currency);
  return { value: { kind, min: null, max: null, unit, code: null }, product: '' };
}

export function TermForm({
  visit,
  initialTerm,
  initialKind = 'unitPrice',
  defaultCurrency,
}: TermFormProps) {
  const { t } = useTranslation();
  // A snapshot, because regeneration can delete the row while the form is open.
  const [term] = useState(initialTerm);
  const { control, formState, handleSubmit, setValue } = useTermForm(
    term ?? buildEmptyContent(initialKind, defaultCurrency),
  );
  const [kind, unit] = useWatch({ control, name: ['kind', 'unit'] });
  const { saveContent, confirmDeletion } = useTermActions(visit.id);
  const [submitForm, isSubmitting] = useExclusiveAction(() =>
    handleSubmit((content) => saveContent(content, term))(),
  );
  const [requestDeletion] = useExclusiveAction(confirmDeletion);
  const closeSheet = useCloseSheet(formState.isDirty);

  function changeKind(nextKind: TermKind) {
    if (TERM_DIMENSIONS[nextKind] !== TERM_DIMENSIONS[kind]) {
      setValue('unit', getDefaultUnit(nextKind, defaultCurrency));
    }
    setValue('kind', nextKind, { shouldDirty: term !== undefined });
  }

  return (
    <SheetLayout
      title={t(term ? 'terms.form.editTitle' : 'terms.add')}
      closeLabel={t('common.close')}
      onClose={closeSheet}
      footer={
        <View style={styles.actions}>
          {term && (
            <Button
              variant="neutral"
              label={t('common.delete')}
              onPress={() => requestDeletion(term)}
            />
          )}
          <Button
            label={t('common.save')}
            isLoading={isSubmitting}
            onPress={submitForm}
            style={styles.saveButton}
          />
        </View>
      }
    >
      {term?.evidence && (
        <Field label={t('terms.originalWords')}>
          <EvidenceText evidence={term.evidence} scope="sentence" />
        </Field>
      )}
      <ChoiceField
        label={t('terms.form.kind')}
        options={TERM_KINDS}
        value={kind}
        getLabel={(option) => t(`terms.kinds.${option}`)}
        onChange={changeKind}
      />
      {visit.status === 'active' && (
        <Text variant="title" color="accent" language={visit.counterpartLanguage}>
          {buildTermPrompt(kind, unit, visit.counterpartLanguage)}
        </Text>
      )}
      <ValueFields control={control} kind={kind} autoFocus={!term} />
      <TermTextField control={control} name="product" />
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  saveButton: { flex: 1 },
});
