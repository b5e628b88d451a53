import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TermKind } from '../../domain/terms/term';
import { TERM_DIMENSIONS } from '../../domain/terms/termUnits';
import { fontFamilies, spacing, textVariants } from '../../ui';
import { ChoiceField } from './ChoiceField';
import { TermTextField } from './TermTextField';
import { UnitField } from './UnitField';
import type { TermFormControl } from './useTermForm';

const AMOUNT_FIELDS = ['min', 'max'] as const;
const TAX_BASES = [null, 'included', 'excluded'] as const;

interface ValueFieldsProps {
  control: TermFormControl;
  kind: TermKind;
  autoFocus: boolean;
}

function TaxBasisField({ control }: { control: TermFormControl }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'taxBasis' }).field;
  return (
    <ChoiceField
      label={t('terms.form.taxBasis')}
      options={TAX_BASES}
      value={value}
      getLabel={(basis) => t(basis ? `terms.form.taxBases.${basis}` : 'terms.form.notStated')}
      onChange={onChange}
    />
  );
}

export function ValueFields({ control, kind, autoFocus }: ValueFieldsProps) {
  const dimension = TERM_DIMENSIONS[kind];
  if (dimension === 'code') {
    return (
      <TermTextField
        control={control}
        name="code"
        autoFocus={autoFocus}
        autoCapitalize="characters"
        autoCorrect={false}
        style={styles.valueInput}
      />
    );
  }
  return (
    <>
      <View style={styles.row}>
        {AMOUNT_FIELDS.map((name) => (
          <View key={name} style={styles.column}>
            <TermTextField
              control={control}
              name={name}
              autoFocus={autoFocus && name === 'min'}
              inputMode="decimal"
              style={styles.valueInput}
            />
          </View>
        ))}
      </View>
      <UnitField key={dimension} control={control} dimension={dimension} />
      {dimension === 'money' && <TaxBasisField control={control} />}
      {kind === 'unitPrice' && (
        <TermTextField control={control} name="quantityBreak" inputMode="numeric" />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
  valueInput: {
    fontFamily: fontFamilies.semibold,
    fontSize: textVariants.title.fontSize,
    lineHeight: textVariants.title.lineHeight,
  },
});
