import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { useLayoutEffect } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ContactWithPhoto } from '../../database/contacts';
import { hasContactDetails } from '../../domain/visit/visitContact';
import { Banner, BottomBar, Button, IconButton, ScrollScreen, spacing, useTheme } from '../../ui';
import { CardPicture } from './CardPicture';
import { DeleteContactButton, WechatBanner } from './ContactActions';
import { ContactInputs } from './ContactInputs';
import { useContactForm } from './useContactForm';

export function ContactForm({
  visitId,
  contact,
  photo,
}: { visitId: string } & Partial<ContactWithPhoto>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { form, isSaving, saveAndClose, saveAndShare, closeForm } = useContactForm(
    visitId,
    contact,
  );
  const hasDetails = contact !== undefined && hasContactDetails(contact);
  const isSuggestion = hasDetails && !contact.isConfirmed;
  const shareableId = hasDetails && contact.isConfirmed ? contact.id : null;

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () =>
        shareableId && (
          <IconButton
            icon={Share}
            label={t('contacts.share')}
            onPress={() => saveAndShare(shareableId)}
          />
        ),
    });
  }, [navigation, t, shareableId, saveAndShare]);

  const footer = (
    <BottomBar>
      {form.formState.errors.root && <Banner tone="danger" message={t('contacts.form.empty')} />}
      <Button
        label={t(isSuggestion ? 'contacts.form.confirm' : 'common.save')}
        isLoading={isSaving}
        onPress={saveAndClose}
      />
    </BottomBar>
  );

  return (
    <ScrollScreen
      header={photo && <CardPicture photo={photo} />}
      footer={footer}
      style={{ backgroundColor: colors.surface }}
      contentContainerStyle={{ paddingTop: spacing.lg }}
    >
      {photo && contact?.source === 'qrWechat' && <WechatBanner photo={photo} />}
      <FormProvider {...form}>
        <ContactInputs source={contact?.source ?? 'manual'} />
      </FormProvider>
      {contact && <DeleteContactButton contact={contact} onDeleted={closeForm} />}
    </ScrollScreen>
  );
}
