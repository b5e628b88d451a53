import { StackActions, useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { createTemplate, deleteTemplate } from '../../database/templates';
import type { Template } from '../../domain/template/template';
import { useDeleteConfirmation, useExclusiveAction, useServices } from '../../hooks';
import { useInterfaceLanguage } from '../../i18n';
import { useOptionPicker } from '../optionPicker';
import { describeTemplate } from './describeTemplate';

export function useTemplateActions(template: Template) {
  const { t } = useTranslation();
  const confirmDeletion = useDeleteConfirmation();
  const { database, platform } = useServices();
  const navigation = useNavigation();
  const pickOption = useOptionPicker();
  const language = useInterfaceLanguage();
  const { title, subtitle } = describeTemplate(template, language, t);

  const [duplicateTemplate] = useExclusiveAction(async () => {
    const copyTitle = { [language]: t('templates.copyTitle', { title }) };
    const { id } = await createTemplate(database, { ...template, title: copyTitle });
    platform.toaster.showToast(t('templates.editor.duplicated'), 'success');
    navigation.dispatch(StackActions.replace('TemplateEditor', { templateId: id }));
  });

  async function confirmAndDeleteTemplate() {
    const isConfirmed = await confirmDeletion({
      title: t('templates.editor.deleteTitle', { title }),
      message: t('templates.editor.deleteMessage', { contents: subtitle }),
    });
    if (!isConfirmed) return;
    await deleteTemplate(database, template.id);
    navigation.goBack();
  }

  const [openMenu] = useExclusiveAction(async () => {
    const action = await pickOption({
      title,
      options: [
        { value: 'duplicate', label: t('templates.editor.duplicate'), icon: Copy },
        { value: 'delete', label: t('templates.editor.delete'), icon: Trash, isDestructive: true },
      ],
    });
    if (action === 'duplicate') duplicateTemplate();
    if (action === 'delete') await confirmAndDeleteTemplate();
  });

  return { duplicateTemplate, openMenu };
}
