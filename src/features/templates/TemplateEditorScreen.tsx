import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { observeTemplate } from '../../database/templates';
import { getLocalizedText } from '../../domain/language/language';
import type { Template } from '../../domain/template/template';
import { useQuery } from '../../hooks';
import { useInterfaceLanguage } from '../../i18n';
import type { ScreenProps } from '../../routes';
import { BottomBar, Button, EmptyState, IconButton, radii, ScrollScreen, Skeleton } from '../../ui';
import { CheckpointSection } from './CheckpointSection';
import { QuestionSection } from './QuestionSection';
import { TemplateFields } from './TemplateFields';
import { useTemplateActions } from './useTemplateActions';

function TemplateEditor({ template }: { template: Template }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useInterfaceLanguage();
  const { duplicateTemplate, openMenu } = useTemplateActions(template);
  const { isBuiltIn } = template;
  const title = isBuiltIn
    ? getLocalizedText(template.title, language)
    : t('templates.editor.title');

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerRight: isBuiltIn
        ? undefined
        : () => <IconButton icon={Ellipsis} label={t('common.more')} onPress={openMenu} />,
    });
  }, [navigation, t, title, isBuiltIn, openMenu]);

  const footer = isBuiltIn && (
    <BottomBar>
      <Button
        icon={Copy}
        label={t('templates.editor.duplicateToEdit')}
        onPress={duplicateTemplate}
      />
    </BottomBar>
  );
  return (
    <ScrollScreen footer={footer}>
      {!isBuiltIn && <TemplateFields template={template} />}
      <QuestionSection template={template} />
      <CheckpointSection template={template} />
    </ScrollScreen>
  );
}

/** Edits a custom template. A built-in template is read-only and can be duplicated. */
export function TemplateEditorScreen({ navigation, route }: ScreenProps<'TemplateEditor'>) {
  const { t } = useTranslation();
  const template = useQuery(observeTemplate, route.params.templateId);

  if (template) return <TemplateEditor key={template.id} template={template} />;
  return (
    <ScrollScreen aria-busy={template === undefined}>
      {template === undefined ? (
        <Skeleton height={420} radius={radii.card} />
      ) : (
        <EmptyState
          icon={ClipboardList}
          title={t('templates.editor.missingTitle')}
          message={t('templates.editor.missingMessage')}
          action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
        />
      )}
    </ScrollScreen>
  );
}
