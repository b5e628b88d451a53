import { useFocusEffect } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  createTemplate,
  deleteUnchangedTemplate,
  moveTemplate,
  observeCustomTemplates,
} from '../../database/templates';
import { getLocalizedText } from '../../domain/language/language';
import { BUILT_IN_TEMPLATES } from '../../domain/template/builtInTemplates';
import type { CustomTemplate, Template } from '../../domain/template/template';
import { useAction, useExclusiveAction, useQuery, useServices } from '../../hooks';
import { useInterfaceLanguage } from '../../i18n';
import type { ScreenProps } from '../../routes';
import {
  Banner,
  BottomBar,
  Button,
  ListGroup,
  ListRow,
  radii,
  ScrollScreen,
  SectionHeader,
  Skeleton,
} from '../../ui';
import { describeTemplate } from './describeTemplate';
import { ReorderableSection } from './ReorderableSection';

export function TemplatesScreen({ navigation }: ScreenProps<'Templates'>) {
  const { t } = useTranslation();
  const { database } = useServices();
  const language = useInterfaceLanguage();
  const customTemplates = useQuery(observeCustomTemplates);
  const newTemplateRef = useRef<CustomTemplate | null>(null);

  useLayoutEffect(() => navigation.setOptions({ title: t('templates.title') }), [navigation, t]);

  // Leaving the editor without an edit must not leave an empty template in the list.
  const discardNewTemplate = useAction(async () => {
    const template = newTemplateRef.current;
    newTemplateRef.current = null;
    if (template) await deleteUnchangedTemplate(database, template);
  });
  useFocusEffect(discardNewTemplate);

  const [addTemplate] = useExclusiveAction(async () => {
    // A second tap can arrive during the transition to the editor.
    if (!navigation.isFocused()) return;
    const template = await createTemplate(database, {
      title: { [language]: t('templates.untitled') },
      industry: null,
      questions: [],
      checkpoints: [],
    });
    newTemplateRef.current = template;
    navigation.navigate('TemplateEditor', { templateId: template.id });
  });

  function renderTemplate(template: Template) {
    return (
      <ListRow
        key={template.id}
        {...describeTemplate(template, language, t)}
        iconTone={template.isBuiltIn ? 'neutral' : 'accent'}
        onPress={() => navigation.navigate('TemplateEditor', { templateId: template.id })}
      />
    );
  }

  function renderCustomTemplates() {
    if (!customTemplates) return <Skeleton height={88} radius={radii.card} />;
    if (customTemplates.length === 0) {
      return (
        <Banner title={t('templates.list.emptyTitle')} message={t('templates.list.emptyMessage')} />
      );
    }
    return (
      <ReorderableSection
        title={t('templates.list.custom')}
        items={customTemplates}
        getLabel={({ title }) => getLocalizedText(title, language)}
        renderItem={renderTemplate}
        onMove={(id, offset) => moveTemplate(database, id, offset)}
      />
    );
  }

  return (
    <ScrollScreen
      footer={
        <BottomBar>
          <Button icon={Plus} label={t('templates.list.create')} onPress={addTemplate} />
        </BottomBar>
      }
    >
      {renderCustomTemplates()}
      <View>
        <SectionHeader title={t('templates.list.builtIn')} />
        <ListGroup>{BUILT_IN_TEMPLATES.map(renderTemplate)}</ListGroup>
      </View>
    </ScrollScreen>
  );
}
