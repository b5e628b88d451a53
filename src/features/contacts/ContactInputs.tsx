import Plus from 'lucide-react-native/icons/plus';
import type { ComponentProps } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ContactFormValues } from '../../domain/visit/contactForm';
import type { ContactSource } from '../../domain/visit/visitContact';
import { Button, spacing, TextField } from '../../ui';

type FieldName = keyof ContactFormValues;
type ListName = 'phones' | 'emails';
type InputPath = Exclude<FieldName, ListName> | `${ListName}.${number}.value`;
type TextFieldProps = ComponentProps<typeof TextField>;

const FIELD_NAMES: readonly FieldName[] = [
  'name',
  'localName',
  'title',
  'company',
  'localCompany',
  'phones',
  'emails',
  'website',
  'wechatId',
  'wechatNickname',
  'note',
];

const FIRST_FIELD_NAMES: Partial<Record<ContactSource, FieldName>> = {
  qrWechat: 'wechatNickname',
  qrText: 'note',
};

const INPUT_PROPS: Partial<Record<FieldName, Partial<TextFieldProps>>> = {
  phones: { keyboardType: 'phone-pad' },
  emails: { keyboardType: 'email-address', autoCapitalize: 'none' },
  website: { keyboardType: 'url', autoCapitalize: 'none' },
  wechatId: { autoCapitalize: 'none' },
  note: { multiline: true, autoCapitalize: 'sentences' },
};

function ContactInput({ path, error, ...textFieldProps }: TextFieldProps & { path: InputPath }) {
  const {
    field: { ref: inputRef, value, onChange },
    fieldState,
  } = useController<ContactFormValues, InputPath>({ name: path });
  return (
    <TextField
      ref={inputRef}
      defaultValue={value}
      onChangeText={onChange}
      error={fieldState.invalid ? error : undefined}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      {...textFieldProps}
    />
  );
}

function ContactInputList({ name }: { name: ListName }) {
  const { t } = useTranslation();
  const { fields, append } = useFieldArray<ContactFormValues>({ name });
  const label = t(`contacts.fields.${name}`);
  return (
    <View>
      <View style={styles.list}>
        {fields.map(({ id }, index) => (
          <ContactInput
            key={id}
            path={`${name}.${index}.value`}
            label={index === 0 ? label : `${label} ${index + 1}`}
            error={t(`contacts.form.invalid.${name}`)}
            {...INPUT_PROPS[name]}
          />
        ))}
      </View>
      <Button
        variant="plain"
        size="small"
        icon={Plus}
        label={t(`contacts.form.add.${name}`)}
        onPress={() => append({ value: '' })}
        style={styles.addButton}
      />
    </View>
  );
}

/** The inputs of the enclosing contact form, starting with the main field of `source`. */
export function ContactInputs({ source }: { source: ContactSource }) {
  const { t } = useTranslation();
  const fieldNames = new Set([FIRST_FIELD_NAMES[source] ?? 'name', ...FIELD_NAMES]);
  return [...fieldNames].map((name) =>
    name === 'phones' || name === 'emails' ? (
      <ContactInputList key={name} name={name} />
    ) : (
      <ContactInput
        key={name}
        path={name}
        label={t(`contacts.fields.${name}`)}
        {...INPUT_PROPS[name]}
      />
    ),
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  addButton: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
